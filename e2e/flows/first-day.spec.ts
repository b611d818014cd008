import { expect, type Page } from '@playwright/test';
import { fastForwardUntil, tapControls } from '@/e2e/support/actions';
import { test } from '@/e2e/support/fixtures';

async function expectVideoToAdvance(page: Page) {
  const getVideoTime = () =>
    page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime);
  const initialTime = await getVideoTime();
  await expect.poll(getVideoTime).not.toBe(initialTime);
}

test('a new user sets up, completes Day 1 and repeats it with the server stopped', async ({
  page,
  privateServer,
  openScenario,
}) => {
  await page.clock.install();
  await openScenario('fresh', privateServer);

  await test.step('set up', async () => {
    await page.getByLabel('Weight in kg').fill('70');
    await tapControls(page, /^Download sessions · \d/);
    await expect(page.getByRole('button', { name: /^Day \d+, pending/ })).toHaveCount(30);
  });

  await test.step('complete Day 1', async () => {
    await tapControls(page, 'Continue Day 1', 'Start');
    await expectVideoToAdvance(page);
    await fastForwardUntil(page, 'Day 1 complete');
    await expect(page.getByText('First session')).toBeVisible();
    await tapControls(page, 'Done');
  });

  await test.step('repeat it offline after a restart', async () => {
    await privateServer.stop();
    await page.reload();
    await tapControls(page, 'Day 1, completed', 'Start again');
    await expectVideoToAdvance(page);
    await fastForwardUntil(page, 'Day 1 complete');
    await tapControls(page, 'Done', 'Profile');
    await expect(page.getByLabel('Practice time: 20 min')).toBeVisible();
  });
});
