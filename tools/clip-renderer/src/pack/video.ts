/** Encodes and probes MP4 files with ffmpeg. */
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { FRAME_HEIGHT, FRAME_WIDTH } from '../rendering/camera.ts';

export const FRAME_RATE = 24;
// The BT.709 tags do not select the conversion matrix, so the scale filter sets it too.
const COLOR_FILTER =
  'scale=out_color_matrix=bt709:out_range=tv:flags=accurate_rnd+full_chroma_int,format=yuv420p';
const ENCODER_ARGUMENTS = [
  `-y -v error -f rawvideo -pix_fmt rgb24 -s ${FRAME_WIDTH}x${FRAME_HEIGHT} -r ${FRAME_RATE} -i -`,
  '-an -c:v libx264 -preset slow -tune animation -crf 26 -bf 8 -g 360',
  '-profile:v high -level 3.1 -threads 1',
  '-colorspace bt709 -color_primaries bt709 -color_trc bt709 -color_range tv -movflags +faststart',
].flatMap((line) => line.split(' '));

export type VideoProbe = {
  streams: Record<string, string | number>[];
  format: { duration: string; size: string; tags: { comment?: string } };
};

/** Encodes packed RGB `frames`, storing `fingerprint` in the file's comment tag. */
export async function encodeVideo(
  path: string,
  frames: Buffer[],
  { isFlipped, fingerprint }: { isFlipped: boolean; fingerprint: string },
): Promise<void> {
  const filter = isFlipped ? `hflip,${COLOR_FILTER}` : COLOR_FILTER;
  const encoder = spawn(
    'ffmpeg',
    [...ENCODER_ARGUMENTS, '-vf', filter, '-metadata', `comment=${fingerprint}`, path],
    { stdio: ['pipe', 'inherit', 'inherit'] },
  );
  const [[exitCode]] = await Promise.all([
    once(encoder, 'close'),
    pipeline(Readable.from(frames), encoder.stdin),
  ]);
  if (exitCode !== 0) throw new Error(`ffmpeg exited with code ${exitCode} for ${path}`);
}

export function probeVideo(path: string): VideoProbe {
  const probeArguments = ['-v', 'error', '-show_streams', '-show_format', '-of', 'json', path];
  return JSON.parse(execFileSync('ffprobe', probeArguments, { encoding: 'utf8' }));
}
