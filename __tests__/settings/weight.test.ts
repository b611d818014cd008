import { weightFormSchema } from '@/lib/settings/weight';

function getErrorMessage(weight: string, units: string) {
  return weightFormSchema.safeParse({ weight, units }).error?.issues[0].message;
}

test.each([
  ['70', 70],
  ['65,5', 65.5],
  [' 70 ', 70],
  ['70.', 70],
  ['70 kg', 70],
  ['70KG', 70],
  ['７０', 70],
  ['20', 20],
  ['300', 300],
  ['', null],
  ['  ', null],
])('%j means %j kg', (weight, expectedKg) => {
  expect(weightFormSchema.parse({ weight, units: 'metric' }).weightKg).toBe(expectedKg);
});

test.each([
  ['154 lb', 'metric', 69.85],
  ['70 kg', 'imperial', 70],
])('the unit typed in %j overrides %s units', (weight, units, expectedKg) => {
  expect(weightFormSchema.parse({ weight, units }).weightKg).toBeCloseTo(expectedKg);
});

test.each(['seventy', '-70', '7e1', '0x46', '70.5.1', '7 0', '70,000', '11 st', '.'])(
  '%j is not a weight',
  (weight) => {
    expect(getErrorMessage(weight, 'metric')).toBe('Enter a number, such as 65.5');
  },
);

test.each(['19.9', '300.1', '0'])('%j kg is out of range', (weight) => {
  expect(getErrorMessage(weight, 'metric')).toBe('Enter a weight between 20 and 300 kg');
});

test('the range is given in pounds for imperial units', () => {
  expect(getErrorMessage('40', 'imperial')).toBe('Enter a weight between 45 and 661 lb');
});
