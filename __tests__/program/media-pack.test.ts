import { readdirSync } from 'node:fs';
import path from 'node:path';
import { EXERCISES } from '@/lib/program/catalogue';
import { getGuideVideoKey, getPosterKey, listVideoKeys } from '@/lib/program/media-keys';
import { bundledProgram } from '@/lib/program/program';

const videoKeys = [...listVideoKeys(bundledProgram), ...EXERCISES.map(getGuideVideoKey)];

function listFileKeys(directory: string, extension: string) {
  return readdirSync(path.join(__dirname, '../..', directory))
    .filter((fileName) => fileName.endsWith(extension))
    .map((fileName) => path.basename(fileName, extension));
}

describe.each([
  { directory: 'server/media', extension: '.mp4', usedKeys: new Set(videoKeys) },
  {
    directory: 'assets/posters',
    extension: '.webp',
    usedKeys: new Set(videoKeys.map(getPosterKey)),
  },
])('$directory', ({ directory, extension, usedKeys }) => {
  test('has a file for every key that a step or the pose guide uses', () => {
    const fileKeys = listFileKeys(directory, extension);

    expect([...usedKeys].filter((key) => !fileKeys.includes(key))).toEqual([]);
  });

  test('has no unused file', () => {
    expect(listFileKeys(directory, extension).filter((key) => !usedKeys.has(key))).toEqual([]);
  });
});
