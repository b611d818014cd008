import { expect } from '@playwright/test';
import { applyFontScale, tapControls } from '@/e2e/support/actions';
import { test } from '@/e2e/support/fixtures';

test.use({ viewport: { width: 320, height: 568 } });

test('the longest name, its side, 5:00 and Pause fit a small phone at font scale 2', async ({
  page,
  openScenario,
}) => {
  await openScenario('longest-step');
  await tapControls(page, 'Continue Day 1', 'Start');
  const name = page.getByRole('heading');
  const parts = [
    name,
    page.getByText('Right side', { exact: true }).last(),
    page.getByRole('timer'),
    page.getByRole('button', { name: 'Pause' }),
  ];
  await page.getByRole('timer').waitFor();

  await applyFontScale(page, 2);

  for (const part of parts) await expect(part).toBeInViewport({ ratio: 1 });
  const [nameBox, sideBox, timerBox, pauseBox] = await Promise.all(
    parts.map((part) => part.evaluate((element) => element.getBoundingClientRect())),
  );
  expect(await name.evaluate((element) => element.scrollWidth - element.clientWidth)).toBe(0);
  expect(nameBox.bottom).toBeLessThanOrEqual(sideBox.top);
  expect(Math.max(nameBox.right, sideBox.right)).toBeLessThanOrEqual(timerBox.left);
  expect(Math.max(sideBox.bottom, timerBox.bottom)).toBeLessThanOrEqual(pauseBox.top);
});
