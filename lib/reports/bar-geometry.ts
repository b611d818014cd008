const AXIS_LABEL_WIDTH = 26;
const VALUE_LABEL_HEIGHT = 22;
export const DAY_LABEL_HEIGHT = 26;
const MAX_BAR_WIDTH = 28;
const GRID_INTERVAL_COUNT = 3;
const GRID_STEP = 10;

export type Bar = { value: number; width: number; height: number };

/** Positions are SVG coordinates, with y increasing downwards. */
export type BarGeometry = {
  plotLeft: number;
  bars: Bar[];
  gridLines: { value: number; y: number }[];
};

/** Lays out one bar per value on a scale from zero to a multiple of 30. */
export function calculateBarGeometry(values: number[], width: number, height: number): BarGeometry {
  const scaleUnit = GRID_INTERVAL_COUNT * GRID_STEP;
  const scaleMaximum = Math.ceil(Math.max(1, ...values) / scaleUnit) * scaleUnit;
  const baselineY = height - DAY_LABEL_HEIGHT;
  const heightPerUnit = (baselineY - VALUE_LABEL_HEIGHT) / scaleMaximum;
  const columnWidth = (width - AXIS_LABEL_WIDTH) / values.length;

  return {
    plotLeft: AXIS_LABEL_WIDTH,
    bars: values.map((value) => ({
      value,
      width: Math.min(MAX_BAR_WIDTH, columnWidth * 0.7),
      height: value * heightPerUnit,
    })),
    gridLines: Array.from({ length: GRID_INTERVAL_COUNT + 1 }, (_, index) => {
      const value = (scaleMaximum / GRID_INTERVAL_COUNT) * index;
      return { value, y: baselineY - value * heightPerUnit };
    }),
  };
}
