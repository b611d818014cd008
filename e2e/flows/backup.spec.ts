import { expect } from '@playwright/test';
import { pickBackupFile, tapControls } from '@/e2e/support/actions';
import { test } from '@/e2e/support/fixtures';

test('a saved backup file carries the journey to a new installation', async ({
  page,
  openScenario,
}) => {
  await openScenario('mid-cycle');
  const download = page.waitForEvent('download');
  await tapControls(page, 'Profile', 'Save a backup');
  const backupPath = await (await download).path();

  await openScenario('ready');
  await pickBackupFile(page, backupPath);
  await tapControls(page, 'Restore', 'Home');

  await expect(page.getByRole('button', { name: 'Continue Day 8' })).toBeVisible();
});
