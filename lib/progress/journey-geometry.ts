import { DAY_COUNT } from '@/lib/program/types';

const COLUMN_COUNT = 5;
/** Horizontal room at each edge for the curve that joins two rows. */
const TURN_WIDTH = 18;
const MAX_CELL_SIZE = 48;
const MIN_CELL_GAP = 10;
const STAGE_LABEL_HEIGHT = 40;

export type Point = { x: number; y: number };

export type JourneyGeometry = {
  width: number;
  height: number;
  cellSize: number;
  /** The centre of each day's cell. Rows alternate in direction, so the path is continuous. */
  centers: Point[];
  stageLabels: { top: number; height: number }[];
};

export function calculateJourneyGeometry(width: number): JourneyGeometry {
  const rowWidth = width - 2 * TURN_WIDTH;
  const fittingCellSize = (rowWidth - (COLUMN_COUNT - 1) * MIN_CELL_GAP) / COLUMN_COUNT;
  const cellSize = Math.min(MAX_CELL_SIZE, Math.floor(fittingCellSize));
  const columnSpacing = (rowWidth - cellSize) / (COLUMN_COUNT - 1);
  const rowHeight = STAGE_LABEL_HEIGHT + cellSize;
  const rowCount = DAY_COUNT / COLUMN_COUNT;

  const centers = Array.from({ length: DAY_COUNT }, (_, index) => {
    const row = Math.floor(index / COLUMN_COUNT);
    const offset = index % COLUMN_COUNT;
    const column = row % 2 === 0 ? offset : COLUMN_COUNT - 1 - offset;
    return {
      x: TURN_WIDTH + cellSize / 2 + column * columnSpacing,
      y: row * rowHeight + STAGE_LABEL_HEIGHT + cellSize / 2,
    };
  });
  const stageLabels = Array.from({ length: rowCount }, (_, row) => ({
    top: row * rowHeight,
    height: STAGE_LABEL_HEIGHT,
  }));
  return { width, height: rowCount * rowHeight, cellSize, centers, stageLabels };
}

/** Returns the SVG path through the first `dayCount` cells. */
export function buildJourneyPath(geometry: JourneyGeometry, dayCount: number): string {
  const { centers, cellSize, width } = geometry;
  const segments = centers.slice(0, dayCount).map(({ x, y }, index) => {
    if (index === 0) return `M ${x} ${y}`;
    const previous = centers[index - 1];
    if (previous.y === y) return `L ${x} ${y}`;
    const radiusX = cellSize / 2 + TURN_WIDTH - 2;
    const sweepFlag = x > width / 2 ? 1 : 0;
    return `A ${radiusX} ${(y - previous.y) / 2} 0 0 ${sweepFlag} ${x} ${y}`;
  });
  return segments.join(' ');
}
