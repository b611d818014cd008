import { mkdir, rename, rm } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import { OUTPUT_DIRECTORY } from './paths.ts';

/** Runs `writeFile` on a temporary path and renames the result, so readers never see a partial file. */
export async function writeAtomically(
  path: string,
  writeFile: (temporaryPath: string) => Promise<unknown>,
): Promise<void> {
  const temporaryPath = join(OUTPUT_DIRECTORY, `${process.pid}-${basename(path)}`);
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await mkdir(dirname(path), { recursive: true });
  try {
    await writeFile(temporaryPath);
    await rename(temporaryPath, path);
  } finally {
    await rm(temporaryPath, { force: true });
  }
}
