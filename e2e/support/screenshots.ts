import { LANGUAGES } from '../../apps/mobile/src/domain/language';
import { createLocalization } from '../../apps/mobile/src/i18n';
import { openApp, test } from './app';

const REGULAR_PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 44, bottom: 20 } };
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };
const LARGE_TEXT_SCALE = 2;

/** One page load serves every capture of a device, because loading takes most of the time. */
const DEVICES = [
  ...LANGUAGES.map((language) => ({
    name: language,
    language,
    ...REGULAR_PHONE,
    captures: [
      { variant: `${language}-light`, colorScheme: 'light' },
      { variant: `${language}-dark`, colorScheme: 'dark' },
      // Enlarging cannot be undone, so it comes last.
      ...(language === 'en'
        ? [{ variant: 'en-large', colorScheme: 'light', hasLargeText: true }]
        : []),
    ],
  })),
  ...['bn', 'tr'].map((language) => ({
    name: `${language}-small`,
    language,
    ...SMALL_PHONE,
    captures: [{ variant: `${language}-small`, colorScheme: 'light' }],
  })),
];

/** A browser has no system font scale, so this applies one, within the limit of each `Text`. */
function enlargeText(systemScale) {
  for (const element of document.querySelectorAll('[style*="font-size"]')) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    let fiber = element[fiberKey];
    while (fiber && !('maxFontSizeMultiplier' in (fiber.memoizedProps ?? {}))) {
      fiber = typeof fiber.return?.type === 'string' ? null : fiber.return;
    }
    const { maxFontSizeMultiplier = systemScale, allowFontScaling = true } =
      fiber?.memoizedProps ?? {};
    const scale = allowFontScaling ? Math.min(systemScale, maxFontSizeMultiplier) : 1;
    const { style } = element;
    style.fontSize = `${parseFloat(style.fontSize) * scale}px`;
    if (style.lineHeight) style.lineHeight = `${parseFloat(style.lineHeight) * scale}px`;
  }
}

/** Waits for deferred renders and fonts. */
async function waitUntilRendered(page) {
  await page.evaluate(() => new Promise((resolve) => requestAnimationFrame(resolve)));
  await page.evaluate(() => new Promise((resolve) => requestIdleCallback(resolve)));
  await page.evaluate(() => document.fonts.ready);
}

/**
 * Captures each state in every variant, as `screenshots/<feature>/<name>.<variant>.png`.
 * A state is `{ name, path, scenario?, prepare?({ page, t, language }) }`; `scenario` may be an
 * async function of `{ page, language }`.
 */
export function defineScreenshots(feature, states) {
  for (const { name, path, scenario, prepare } of states) {
    for (const { language, viewport, insets, captures, ...device } of DEVICES) {
      test(`${feature}/${name}.${device.name}`, async ({ page }) => {
        await page.setViewportSize(viewport);
        await page.emulateMedia({ reducedMotion: 'reduce' });
        const session = await page.context().newCDPSession(page);
        await session.send('Emulation.setSafeAreaInsetsOverride', { insets });

        const stateScenario =
          typeof scenario === 'function' ? await scenario({ page, language }) : scenario;
        await openApp(page, path, { language, theme: 'system', ...stateScenario });
        await prepare?.({ page, language, t: createLocalization(language, false).t });

        for (const { variant, colorScheme, hasLargeText } of captures) {
          await page.emulateMedia({ colorScheme });
          await waitUntilRendered(page);
          if (hasLargeText) await page.evaluate(enlargeText, LARGE_TEXT_SCALE);
          await page.screenshot({
            path: `screenshots/${feature}/${name}.${variant}.png`,
            animations: 'disabled',
          });
        }
      });
    }
  }
}

/** Returns a `prepare` that presses the first button named by the translation `key`. */
export const pressButton =
  (key) =>
  ({ page, t }) =>
    page
      .getByRole('button', { name: t(key) })
      .first()
      .click();
