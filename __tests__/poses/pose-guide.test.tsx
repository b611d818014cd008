import { screen } from '@testing-library/react-native';
import {
  enterText,
  getControl,
  getVideoPlayer,
  launchApp,
  returnToForeground,
  tapControls,
} from '@/__tests__/support/app';
import { getExercise } from '@/lib/program/catalogue';

test('a step in Day Detail opens its guide', async () => {
  await launchApp();
  const { sanskritName, howTo, easierOption, caution } = getExercise('mountain');

  await tapControls('Continue Day 1', /^Mountain/);

  for (const text of [sanskritName!, ...howTo, easierOption, caution]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  expect(getVideoPlayer()).toMatchObject({
    playing: true,
    uri: expect.stringContaining('mountain_entry'),
  });
});

test("a guide's video can be paused", async () => {
  await launchApp();

  await tapControls('Pose library', 'Easy Seat', 'Pause video');

  expect(getVideoPlayer().playing).toBe(false);
});

test("a guide's video plays again after the system paused it in the background", async () => {
  await launchApp();
  await tapControls('Pose library', 'Easy Seat');
  getVideoPlayer().pause();

  await returnToForeground();

  expect(getVideoPlayer().playing).toBe(true);
});

test('a guide without its clip says how to get it', async () => {
  (await launchApp()).mediaFiles.files.clear();

  await tapControls('Pose library', 'Easy Seat');

  expect(screen.getByText(/re-download in Profile/)).toBeOnTheScreen();
});

test('only an exercise that no earlier day has is marked "New today"', async () => {
  await launchApp({ sessionDates: ['2027-01-12'] });

  await tapControls('Continue Day 2');

  expect(getControl(/^Sphinx/)).toHaveTextContent(/New today/);
  expect(getControl(/^Cat-Cow/)).not.toHaveTextContent(/New today/);
});

test.each([
  ['ADHO mukha', 'Downward Dog'],
  ['Tādāsana', 'Mountain'],
  ['childs', /^Child.s Pose/],
])('searching the library for %j finds %s', async (query, expectedName) => {
  await launchApp();
  await tapControls('Pose library');

  await enterText('Search poses', query);

  expect(getControl(expectedName)).toBeOnTheScreen();
  expect(screen.queryByText('Easy Seat')).toBeNull();
});

test('a body area filters the library', async () => {
  await launchApp();

  await tapControls('Pose library', 'Hamstrings');

  expect(getControl('Standing Forward Fold')).toBeOnTheScreen();
  expect(screen.queryByText('Neck Release')).toBeNull();
});

test('a search with no results offers to show all poses', async () => {
  await launchApp();
  await tapControls('Pose library');
  await enterText('Search poses', 'headstand');
  expect(screen.getByText('No poses found')).toBeOnTheScreen();

  await tapControls('Show all poses');

  expect(getControl('Easy Seat')).toBeOnTheScreen();
});
