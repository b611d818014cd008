import type { Page } from '@playwright/test';

const CONTROL_ROLES = ['button', 'tab', 'switch', 'radio', 'checkbox'] as const;

/** Taps each control in turn, by its accessible name. */
export async function tapControls(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) {
    const locators = CONTROL_ROLES.map((role) => page.getByRole(role, { name, exact: true }));
    await locators
      .reduce((union, locator) => union.or(locator))
      .last()
      .click();
  }
}

export async function pickBackupFile(page: Page, path: string): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await tapControls(page, 'Profile', 'Restore from a backup');
  await (await chooser).setFiles(path);
}

/** Requires `page.clock.install()`. The Player treats a jump of over 10 s as a suspension. */
export async function fastForwardUntil(page: Page, heading: string | RegExp): Promise<void> {
  while (!(await page.getByRole('heading', { name: heading }).isVisible())) {
    await page.clock.fastForward(5000);
  }
}

/**
 * Enlarges the text on screen as a phone's font scale setting would. The browser has no such
 * setting, and a Text's `maxFontSizeMultiplier` never reaches the DOM, so it is read from React.
 */
export async function applyFontScale(page: Page, fontScale: number): Promise<void> {
  await page.evaluate((scale) => {
    const scaledTexts = [
      ...document.querySelectorAll<HTMLElement>('[dir="auto"], [dir="auto"] span'),
    ].map((element) => {
      let fiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1];
      while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) fiber = fiber.return;
      const factor = Math.min(scale, fiber?.memoizedProps.maxFontSizeMultiplier ?? 1);
      const { fontSize, lineHeight } = getComputedStyle(element);
      return {
        element,
        fontSize: parseFloat(fontSize) * factor,
        lineHeight: parseFloat(lineHeight) * factor,
      };
    });
    for (const { element, fontSize, lineHeight } of scaledTexts) {
      element.style.fontSize = `${fontSize}px`;
      element.style.lineHeight = `${lineHeight}px`;
    }
  }, fontScale);
}
