import { calculateBarGeometry } from '@/lib/reports/bar-geometry';

test.each([
  [0, [0, 10, 20, 30]],
  [30, [0, 10, 20, 30]],
  [31, [0, 20, 40, 60]],
  [200, [0, 70, 140, 210]],
])('a maximum of %d minutes gives the grid %j', (maximum, expectedValues) => {
  const { gridLines } = calculateBarGeometry([0, maximum], 300, 200);

  expect(gridLines.map((line) => line.value)).toEqual(expectedValues);
});

test('a bar ends on the grid line of its value', () => {
  const { bars, gridLines } = calculateBarGeometry([20], 300, 200);

  expect(gridLines[0].y - bars[0].height).toBeCloseTo(gridLines[2].y);
});
