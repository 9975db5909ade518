// Draws the demo products' images, which the development server embeds.
// Run `npx tsx scripts/product-images/generate.ts` after changing a drawing.
import path from 'node:path';
import { chromium } from '@playwright/test';
import playwrightConfig from '../../playwright.config';
import { drawBottle, drawGiftSet, drawRollOn } from './attar';
import {
  drawCap,
  drawCompass,
  drawDates,
  drawHoneyJar,
  drawMiswak,
  drawOilBottle,
} from './essentials';
import {
  drawBookStand,
  drawIncenseBurner,
  drawLantern,
  drawPrayerMat,
  drawWallPanel,
} from './premium';
import { DEFINITIONS, drawBox, drawLine, drawRosette, placeShape, repeatShape } from './primitives';
import { drawBeads, drawFingerCounter, drawHandCounter, drawSmartRing } from './tasbih';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../server/dev/shopdemo/images');
const IMAGE_SIZE_PX = 800;
const JPEG_QUALITY = 80;

const PEACH = ['#F6E6DA', '#8C4A3A'] as const;
const MINT = ['#E2F0EA', '#0B6B55'] as const;
const SAND = ['#FAF0D9', '#8A6A2F'] as const;
const SKY = ['#E1ECF2', '#2F5D7C'] as const;
const LILAC = ['#ECE6F2', '#54437A'] as const;

/** The drawing, and its light and dark background colours, by SKU. */
const PRODUCTS: Record<string, [string, readonly [string, string]]> = {
  'attar-oud': [drawBottle('square', '#7C2B25'), PEACH],
  'attar-musk': [drawBottle('teardrop', '#2D7C78'), SKY],
  'attar-rose': [drawBottle('round', '#C2506E'), PEACH],
  'attar-amber': [drawBottle('faceted', '#B8681A'), SAND],
  'attar-jasmine': [drawRollOn('#7FA85A'), MINT],
  'attar-set': [drawGiftSet(), LILAC],
  'tasbih-finger': [drawFingerCounter('#23453B'), MINT],
  'tasbih-finger-rose': [drawFingerCounter('#C9808A'), PEACH],
  'tasbih-ring': [drawSmartRing('#39434F'), SKY],
  'tasbih-ring-gold': [drawSmartRing('#C79A45'), LILAC],
  'tasbih-roller': [drawHandCounter('#24366B'), SAND],
  'premium-beads': [drawBeads('#8A5428', '#0B6B55'), SAND],
  'premium-mat': [drawPrayerMat('#0C4A3C', '#16806A'), MINT],
  'premium-lantern': [drawLantern(), LILAC],
  'premium-stand': [drawBookStand(), PEACH],
  'premium-panel': [drawWallPanel(), SKY],
  'premium-burner': [drawIncenseBurner(), SAND],
  'daily-miswak': [drawMiswak(), MINT],
  'daily-cap': [drawCap(), SKY],
  'daily-dates': [drawDates(), PEACH],
  'daily-honey': [drawHoneyJar(), SAND],
  'daily-oil': [drawOilBottle(), LILAC],
  'daily-compass': [drawCompass(), MINT],
  'daily-mat': [drawPrayerMat('#6E2430', '#A33B47'), SKY],
};

function drawNiche(drawing: string, lightColor: string, darkColor: string): string {
  const arch = 'M38 178V84q0-22 20-28 4-24 42-42 38 18 42 42 20 6 20 28v94Z';
  const pattern = repeatShape(36, (index) =>
    drawRosette((index % 6) * 40, Math.floor(index / 6) * 40, 20, '#FFFFFF1F'),
  );
  return (
    drawBox(0, 0, 200, 200, 0, darkColor) +
    pattern +
    `<path d="${arch}" fill="${lightColor}"/>` +
    drawLine(arch, '#E5C37A', 1.6) +
    drawBox(0, 176, 200, 24, 0, '#EFE6D4') +
    placeShape(drawing, 'translate(28 50) scale(.72)')
  );
}

async function generateImages(): Promise<void> {
  const browser = await chromium.launch(playwrightConfig.use?.launchOptions);
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE_PX, height: IMAGE_SIZE_PX } });
  for (const [sku, [drawing, [lightColor, darkColor]]] of Object.entries(PRODUCTS)) {
    const scenes = [
      drawBox(0, 0, 200, 200, 0, lightColor) + placeShape(drawing, 'translate(8 9) scale(.92)'),
      drawNiche(drawing, lightColor, darkColor),
    ];
    for (const [index, scene] of scenes.entries()) {
      await page.setContent(
        `<body style="margin:0"><svg display="block" viewBox="0 0 200 200">${DEFINITIONS}${scene}</svg>`,
      );
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, `${sku}-${index + 1}.jpg`),
        quality: JPEG_QUALITY,
      });
    }
  }
  await browser.close();
}

void generateImages();
