/** Writes screenshots/<state>/<variant>.png for every state. */
import { expect } from '@playwright/test';
import { SCREEN_STATES } from '@/e2e/screenshots/states';
import { applyFontScale, tapControls } from '@/e2e/support/actions';
import { test } from '@/e2e/support/fixtures';

const NO_INSETS = { top: 0, bottom: 0, left: 0, right: 0 };
const PHONES = [
  { width: 430, height: 932, top: 59, bottom: 34 },
  { width: 390, height: 844, top: 47, bottom: 34 },
  { width: 320, height: 568, top: 20, bottom: 0 },
];
const ANIMATION_WAIT_MS = 1200;

function getLayout({ width, height, top, bottom }: (typeof PHONES)[number], isLandscape = false) {
  if (!isLandscape) return { viewport: { width, height }, insets: { ...NO_INSETS, top, bottom } };
  const insets = bottom > 0 ? { top: 0, bottom: 21, left: top, right: top } : NO_INSETS;
  return { viewport: { width: height, height: width }, insets };
}

test.use({ deviceScaleFactor: 2 });

for (const [name, { scenario, actions = [], scrollTo, isLandscape }] of Object.entries(
  SCREEN_STATES,
)) {
  test(name, async ({ page, openScenario }) => {
    const devTools = await page.context().newCDPSession(page);

    async function captureVariant(variant: string) {
      if (scrollTo) {
        await page
          .getByText(scrollTo, { exact: true })
          .last()
          .evaluate((element) => {
            element.style.scrollMarginTop = '24px';
            element.scrollIntoView();
          });
      }
      await page.waitForTimeout(200);
      await page.screenshot({ path: `screenshots/${name}/${variant}.png` });
    }

    await page.clock.install();
    await openScenario(scenario);
    await expect(page.getByRole('heading').first()).toBeVisible();
    for (const action of actions) {
      await (typeof action === 'function' ? action(page) : tapControls(page, action));
    }
    await page.waitForTimeout(ANIMATION_WAIT_MS);

    for (const phone of PHONES) {
      const { viewport, insets } = getLayout(phone, isLandscape);
      await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
      await page.setViewportSize(viewport);
      for (const colorScheme of ['dark', 'light'] as const) {
        await page.emulateMedia({ colorScheme });
        await captureVariant(`${phone.width}-${colorScheme}`);
      }
    }
    await applyFontScale(page, 2);
    await captureVariant('320-large-text');
  });
}
