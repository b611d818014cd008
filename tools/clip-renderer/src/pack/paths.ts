/** Names and locations of the generated files. */
import { join } from 'node:path';
import { type Clip, isSided } from '../motion/clips.ts';
import type { Exercise } from '../motion/exercise-format.ts';

export const TOOL_DIRECTORY = join(import.meta.dirname, '../..');
const REPOSITORY_DIRECTORY = join(TOOL_DIRECTORY, '../..');
export const OUTPUT_DIRECTORY = join(TOOL_DIRECTORY, 'output');
export const VIDEO_DIRECTORY = join(REPOSITORY_DIRECTORY, 'server/media');
export const POSTER_DIRECTORY = join(REPOSITORY_DIRECTORY, 'assets/posters');
export const POSTER_MODULE_PATH = join(REPOSITORY_DIRECTORY, 'constants/posters.ts');
export const CONTACT_SHEET_PATH = join(REPOSITORY_DIRECTORY, 'docs/images/contact-sheet.jpg');

export type Variant = { posterKey: string; isFlipped: boolean };

export function listVariants(id: string, exercise: Exercise): Variant[] {
  if (!isSided(exercise)) return [{ posterKey: id, isFlipped: false }];
  return [
    { posterKey: `${id}_left`, isFlipped: false },
    { posterKey: `${id}_right`, isFlipped: true },
  ];
}

export function getVideoPath({ posterKey }: Variant, { kind }: Clip): string {
  return join(VIDEO_DIRECTORY, `${posterKey}_${kind}.mp4`);
}

export function getPosterPath({ posterKey }: Variant): string {
  return join(POSTER_DIRECTORY, `${posterKey}.webp`);
}
