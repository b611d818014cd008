/** Still-image output. */
import sharp, { type Sharp } from 'sharp';
import { FRAME_HEIGHT, FRAME_WIDTH } from '../rendering/camera.ts';

const LABEL_HEIGHT = 26;
const TILE_GAP = 4;

export type Tile = { image: Sharp; label: string };

export function createImage(pixels: Buffer): Sharp {
  return sharp(pixels, { raw: { width: FRAME_WIDTH, height: FRAME_HEIGHT, channels: 3 } });
}

/** Arranges `tiles` in rows of `columnCount`, each with its label underneath. */
export async function composeGrid(
  tiles: Tile[],
  columnCount: number,
  tileWidth: number,
): Promise<Sharp> {
  const tileHeight = (tileWidth * FRAME_HEIGHT) / FRAME_WIDTH;
  const layers = await Promise.all(
    tiles.map(async ({ image, label }, index) => {
      const left = (index % columnCount) * (tileWidth + TILE_GAP);
      const top = Math.floor(index / columnCount) * (tileHeight + LABEL_HEIGHT);
      const caption = `<svg width="${tileWidth}" height="${LABEL_HEIGHT}">
        <text x="50%" y="17" text-anchor="middle" font-family="sans-serif" font-size="15">${label}</text>
      </svg>`;
      return [
        { input: await image.resize(tileWidth).png().toBuffer(), left, top },
        { input: Buffer.from(caption), left, top: top + tileHeight },
      ];
    }),
  );
  const width = columnCount * (tileWidth + TILE_GAP) - TILE_GAP;
  const height = Math.ceil(tiles.length / columnCount) * (tileHeight + LABEL_HEIGHT);
  return sharp({ create: { width, height, channels: 3, background: 'white' } }).composite(
    layers.flat(),
  );
}
