import { screen } from '@testing-library/react-native';
import { getControl, launchApp, tapControls } from '@/__tests__/support/app';
import { createProgram } from '@/__tests__/support/builders';

const REDOWNLOAD = ['Profile', /^Re-download videos/, 'Re-download'];

async function launchWithoutChairClip() {
  const services = await launchApp({ program: createProgram(30, { videoKey: 'chair_hold' }) });
  const paths = await services.mediaFiles.listPaths();
  await services.mediaFiles.deleteFile(paths.find((path) => path.includes('chair_hold'))!);
  return services;
}

test('a re-download fetches only the missing clip', async () => {
  const { api } = await launchWithoutChairClip();

  await tapControls(...REDOWNLOAD);

  expect(api.requests.map(({ path }) => path)).toEqual([
    '/media/manifest',
    '/media/chair_hold.mp4',
  ]);
  expect(getControl('Re-download videos, Up to date')).toBeOnTheScreen();
});

test('a running re-download shows its progress', async () => {
  const { api } = await launchWithoutChairClip();
  api.setFault('stall');

  await tapControls(...REDOWNLOAD);

  expect(screen.getByRole('progressbar', { name: 'Download' })).toBeOnTheScreen();
});

test('a failed re-download gives the cause, and Retry finishes it', async () => {
  const { api } = await launchWithoutChairClip();
  api.setFault('500');
  await tapControls(...REDOWNLOAD);
  expect(screen.getByText(/error 500/)).toBeOnTheScreen();

  api.setFault(null);
  await tapControls('Retry');

  expect(screen.getByText('Up to date')).toBeOnTheScreen();
});
