/** Writes screenshots/<state>/<variant>.png for every state, and checks its controls. */
import { expect, type Page } from '@playwright/test';
import { SCREEN_STATES } from '@/e2e/screenshots/states';
import { applyFontScale, tapControls } from '@/e2e/support/actions';
import { test } from '@/e2e/support/fixtures';

const NO_INSETS = { top: 0, bottom: 0, left: 0, right: 0 };
const PHONES = [
  { width: 430, height: 932, top: 59, bottom: 34 },
  { width: 390, height: 844, top: 47, bottom: 34 },
  { width: 320, height: 568, top: 20, bottom: 0 },
];
const KEYBOARD_HEIGHT = 290;
const HEADING_COLORS = { dark: 'rgb(241, 245, 249)', light: 'rgb(15, 23, 42)' };
const ANIMATION_WAIT_MS = 1200;

function getWindow({ width, height, top, bottom }: (typeof PHONES)[number], layout?: string) {
  if (layout === 'landscape') {
    const insets = bottom > 0 ? { top: 0, bottom: 21, left: top, right: top } : NO_INSETS;
    return { viewport: { width: height, height: width }, insets };
  }
  if (layout === 'keyboard') {
    return { viewport: { width, height: height - KEYBOARD_HEIGHT }, insets: { ...NO_INSETS, top } };
  }
  return { viewport: { width, height }, insets: { ...NO_INSETS, top, bottom } };
}

/** Runs in the page. Returns the visible controls that have no name or are under 44 points. */
function listInaccessibleControls() {
  return [
    ...document.querySelectorAll<HTMLElement>(
      'button, input, select, [role=button], [role=switch], [role=radio], [role=checkbox], [role=tab], [role=slider]',
    ),
  ]
    .filter((control) => control.checkVisibility())
    .map((control) => ({
      name: control.ariaLabel ?? control.innerText,
      size: Math.min(control.offsetWidth, control.offsetHeight),
    }))
    .filter(({ name, size }) => name === '' || size < 44);
}

/** react-native-web misses a change that coincides with a render, so this repeats it if needed. */
async function setColorScheme(page: Page, colorScheme: 'dark' | 'light') {
  const heading = page.getByRole('heading').first();
  await expect(async () => {
    await page.emulateMedia({ colorScheme: colorScheme === 'dark' ? 'light' : 'dark' });
    await page.waitForTimeout(100);
    await page.emulateMedia({ colorScheme });
    await expect(heading).toHaveCSS('color', HEADING_COLORS[colorScheme], { timeout: 2000 });
  }).toPass();
}

test.use({ deviceScaleFactor: 2 });

for (const [name, { scenario, actions = [], scrollTo, layout }] of Object.entries(SCREEN_STATES)) {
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
      await page.waitForTimeout(400);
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
      const { viewport, insets } = getWindow(phone, layout);
      await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
      await page.setViewportSize(viewport);
      for (const colorScheme of ['dark', 'light'] as const) {
        await setColorScheme(page, colorScheme);
        await captureVariant(`${phone.width}-${colorScheme}`);
      }
      // The chart's seven columns cannot be 44 points wide on the smallest phone.
      if (phone.width > 320 || !name.startsWith('reports')) {
        expect.soft(await page.evaluate(listInaccessibleControls)).toEqual([]);
      }
    }
    await applyFontScale(page, 2);
    await captureVariant('320-large-text');
  });
}
