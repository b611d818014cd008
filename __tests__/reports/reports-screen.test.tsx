import { screen } from '@testing-library/react-native';
import { getControl, getFigure, renderApp, tapControls } from '@/__tests__/support/app';
import { createLog, createProgram } from '@/__tests__/support/builders';
import { createFakeServices } from '@/dev/fakes/services';
import { getExercise } from '@/lib/program/catalogue';
import { groupLogsByKey } from '@/lib/progress/logs';
import { serializeDocument } from '@/lib/storage/documents';

const LOGS = [
  createLog('2026-12-21'),
  createLog('2027-01-10', { activeSec: 3000, calories: 70 }),
  createLog('2027-01-11', { dayIndex: 2, activeSec: 620 }),
  createLog('2027-01-12', { dayIndex: 3, activeSec: 860 }),
  createLog('2027-01-13', { dayIndex: 4, activeSec: 80, calories: 10, completed: false }),
];

async function openReports(logs = LOGS) {
  const program = createProgram(
    { exerciseId: 'cobra', durationSec: 10 },
    { exerciseId: 'chair', durationSec: 90 },
  );
  const services = await createFakeServices({ program });
  for (const [key, monthLogs] of groupLogsByKey(logs))
    services.storage.values.set(key, serializeDocument(monthLogs));
  await renderApp(services);
  await tapControls('Reports');
}

test('each active day has a bar with its minutes', async () => {
  await openReports();

  expect(screen.getAllByTestId('chart-bar')).toHaveLength(3);
  expect(getControl('Tuesday, 14 minutes')).toHaveTextContent('14Tue');
});

test('sessions count completed logs, with the change against the week before', async () => {
  await openReports();

  expect(getFigure('sessions')).toHaveTextContent(/^2sessions/);
  expect(getFigure('sessions')).toContainElement(screen.getByLabelText('up 1'));
});

test("minutes are rounded from the week's summed seconds", async () => {
  await openReports();

  expect(getFigure('minutes')).toHaveTextContent(/^26minutes/);
  expect(getFigure('minutes')).toContainElement(screen.getByLabelText('down 24'));
});

test('an unchanged figure says so', async () => {
  await openReports();

  expect(getFigure('calories')).toHaveTextContent('70caloriesSame');
});

test.each([
  'Best streak: 3 days',
  'Days practised: 2 of 7',
  'Longest day: Tuesday, 14 min',
  `Most worked: ${getExercise('chair').bodyAreas[0]}`,
])('the insights include "%s"', async (expectedInsight) => {
  await openReports();

  expect(screen.getByLabelText(expectedInsight)).toBeOnTheScreen();
});

test('tapping a bar filters the sessions to its day until the filter is cleared', async () => {
  await openReports();

  await tapControls(/^Monday/);
  expect(screen.getByRole('listitem')).toHaveTextContent(/Day 2/);

  await tapControls('Show the whole week');
  expect(screen.getAllByRole('listitem')).toHaveLength(3);
});

test('the selector runs from the first logged week to the current week', async () => {
  await openReports();
  expect(getControl('Next week')).toBeDisabled();

  await tapControls('Previous week', 'Previous week', 'Previous week');

  expect(screen.getByText('21 – 27 December 2026')).toBeOnTheScreen();
  expect(getControl('Previous week')).toBeDisabled();
});

test('a past week with no sessions is described kindly', async () => {
  await openReports();

  await tapControls('Previous week', 'Previous week');

  expect(screen.getByText('28 Dec – 3 Jan')).toBeOnTheScreen();
  expect(screen.getByText('A week of rest')).toBeOnTheScreen();
});

test('the first week shows no change', async () => {
  await openReports([createLog('2027-01-11')]);

  expect(getFigure('minutes')).toHaveTextContent('10minutes');
});

test('the empty state leads to Day 1', async () => {
  await openReports([]);

  await tapControls('Go to Day 1');

  expect(getControl('Start')).toBeOnTheScreen();
});
