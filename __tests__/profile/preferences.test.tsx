import { fireEvent, screen } from '@testing-library/react-native';
import {
  completeNextDay,
  enterText,
  getControl,
  launchApp,
  pickOption,
  runAndSettle,
  tapControls,
} from '@/__tests__/support/app';
import { createProgram } from '@/__tests__/support/builders';
import { readStoredData } from '@/__tests__/support/services';
import { TODAY } from '@/dev/fakes/services';
import { listPrecedingDates } from '@/dev/sample-history';

async function saveWeight(text: string) {
  await tapControls('Profile', /^Weight/);
  await enterText(/^Weight in/, text);
  await tapControls('Save');
}

test('a weight of "65,5" gives 131 calories for 2400 s', async () => {
  const services = await launchApp({ program: createProgram(...Array(8).fill(300)) });
  await saveWeight('65,5');
  await tapControls('Home');

  await completeNextDay(services);
  await tapControls('Profile');

  expect(screen.getByLabelText('Calories: 131')).toBeOnTheScreen();
});

test('an invalid weight gets a message and changes nothing', async () => {
  const services = await launchApp({ settings: { weightKg: 70 } });

  await saveWeight('700');

  expect(screen.getByText('Enter a weight between 20 and 300 kg')).toBeOnTheScreen();
  expect((await readStoredData(services)).settings!.weightKg).toBe(70);
});

test('an empty weight makes the calories an estimate', async () => {
  await launchApp({ settings: { weightKg: 70 } });

  await saveWeight('');

  expect(screen.getByText('Calories · estimate')).toBeOnTheScreen();
});

test('a new weight leaves the calories of past sessions alone', async () => {
  await completeNextDay(await launchApp({ program: createProgram(300, 300) }));

  await saveWeight('120');

  expect(screen.getByLabelText('Calories: 30')).toBeOnTheScreen();
});

test('imperial units show the weight in pounds', async () => {
  await launchApp({ settings: { weightKg: 70 } });
  await tapControls('Profile', /^Units/);

  await pickOption('Unit system', 1);
  await tapControls('Done');

  expect(getControl('Weight, 154.3 lb')).toBeOnTheScreen();
});

test('saving an unedited weight in pounds does not change it', async () => {
  const services = await launchApp({ settings: { weightKg: 70, units: 'imperial' } });

  await tapControls('Profile', /^Weight/, 'Save');

  expect((await readStoredData(services)).settings!.weightKg).toBe(70);
});

test('"Hear a sample" uses the rate set on the slider', async () => {
  const services = await launchApp();
  await tapControls('Profile');
  await runAndSettle(() =>
    fireEvent(screen.getByLabelText('Speech rate'), 'valueChange', Math.fround(0.7)),
  );

  await tapControls('Hear a sample');

  expect(services.speaker.utterances).toMatchObject([{ rate: 0.7 }]);
});

test('a locked achievement shows its rule and its progress', async () => {
  await launchApp({ sessionDates: listPrecedingDates(TODAY, 4) });

  await tapControls('Profile', '7-day streak, locked, 4 of 7');

  expect(screen.getByText('Practise seven days in a row.')).toBeOnTheScreen();
  expect(screen.getByText('4 of 7 so far')).toBeOnTheScreen();
});

test('an unlocked achievement shows its date', async () => {
  await completeNextDay(await launchApp({ now: '2027-01-13T11:00:00Z' }));

  await tapControls('Profile', /^First session, unlocked/);

  expect(screen.getByText(/^Unlocked on 1\d January 2027$/)).toBeOnTheScreen();
});
