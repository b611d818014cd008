import sharp from 'sharp';
import { writeAtomically } from '../pack/atomic-write.ts';
import { composeGrid } from '../pack/images.ts';
import { CONTACT_SHEET_PATH, getPosterPath, listVariants } from '../pack/paths.ts';
import { EXERCISES } from '../poses/registry.ts';

const COLUMN_COUNT = 7;
const TILE_WIDTH = 360;

/** Writes one image with the rendered poster of every exercise. */
export async function writeContactSheet(): Promise<void> {
  const tiles = Object.entries(EXERCISES).map(([id, exercise]) => {
    const [variant] = listVariants(id, exercise);
    return { image: sharp(getPosterPath(variant)), label: variant.posterKey };
  });
  const grid = await composeGrid(tiles, COLUMN_COUNT, TILE_WIDTH);
  await writeAtomically(CONTACT_SHEET_PATH, (path) =>
    grid.jpeg({ quality: 86, chromaSubsampling: '4:4:4', mozjpeg: true }).toFile(path),
  );
  console.log(CONTACT_SHEET_PATH);
}
