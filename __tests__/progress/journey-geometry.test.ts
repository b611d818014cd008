import { buildJourneyPath, calculateJourneyGeometry } from '@/lib/progress/journey-geometry';

test('each row starts below the end of the row before', () => {
  const { centers } = calculateJourneyGeometry(350);

  expect([5, 10, 15, 20, 25].map((index) => centers[index].x - centers[index - 1].x)).toEqual([
    0, 0, 0, 0, 0,
  ]);
});

test('cells are a touch target apart on a 320-point phone', () => {
  const { centers } = calculateJourneyGeometry(280);

  expect(centers[1].x - centers[0].x).toBeGreaterThanOrEqual(44);
});

test('the path runs straight along a row and curves between rows', () => {
  const path = buildJourneyPath(calculateJourneyGeometry(350), 7);

  expect(path.match(/[A-Z]/g)?.join('')).toBe('MLLLLAL');
});
