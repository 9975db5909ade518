import { LANGUAGES } from '../../apps/mobile/src/domain/language';
import { createLocalization } from '../../apps/mobile/src/i18n';
import { openApp, test } from './app';

const REGULAR_PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 44, bottom: 20 } };
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };
const LARGE_TEXT_SCALE = 2;

const VARIANTS = [
  ...LANGUAGES.flatMap((language) =>
    ['light', 'dark'].map((theme) => ({
      name: `${language}-${theme}`,
      language,
      theme,
      ...REGULAR_PHONE,
    })),
  ),
  { name: 'bn-small', language: 'bn', theme: 'light', ...SMALL_PHONE },
  { name: 'tr-small', language: 'tr', theme: 'light', ...SMALL_PHONE },
  { name: 'en-large', language: 'en', theme: 'light', hasLargeText: true, ...REGULAR_PHONE },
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

/**
 * Captures each state in every variant, as `screenshots/<feature>/<name>.<variant>.png`.
 * A state is `{ name, path, scenario?, prepare?({ page, t, language }) }`; `scenario` may be an
 * async function of `{ page, language }`.
 */
export function defineScreenshots(feature, states) {
  for (const { name, path, scenario, prepare } of states) {
    for (const { language, theme, viewport, insets, ...variant } of VARIANTS) {
      test(`${feature}/${name}.${variant.name}`, async ({ page }) => {
        await page.setViewportSize(viewport);
        await page.emulateMedia({ reducedMotion: 'reduce', colorScheme: theme });
        const session = await page.context().newCDPSession(page);
        await session.send('Emulation.setSafeAreaInsetsOverride', { insets });

        const stateScenario =
          typeof scenario === 'function' ? await scenario({ page, language }) : scenario;
        await openApp(page, path, { language, theme, ...stateScenario });
        await prepare?.({ page, language, t: createLocalization(language, false).t });
        // Deferred renders and fonts settle before the capture.
        await page.evaluate(() => new Promise((resolve) => requestIdleCallback(resolve)));
        await page.evaluate(() => document.fonts.ready);
        if (variant.hasLargeText) await page.evaluate(enlargeText, LARGE_TEXT_SCALE);
        await page.screenshot({
          path: `screenshots/${feature}/${name}.${variant.name}.png`,
          animations: 'disabled',
        });
      });
    }
  }
}
