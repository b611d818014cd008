/** Checks an encoded clip against the format that the app's players require. */
import { readFileSync } from 'node:fs';
import { computeFingerprint } from './fingerprint.ts';
import { FRAME_RATE, probeVideo } from './video.ts';
import { type Clip, listFrameTimes } from '../motion/clips.ts';
import { FRAME_HEIGHT, FRAME_WIDTH } from '../rendering/camera.ts';

/** Returns one message for each property of the file at `path` that differs from what `clip` requires. */
export function listFormatViolations(path: string, clip: Clip): string[] {
  const { streams, format } = probeVideo(path);
  const bytes = readFileSync(path);
  const actual: Record<string, unknown> = {
    ...streams[0],
    stream_count: streams.length,
    faststart: bytes.indexOf('moov') < bytes.indexOf('mdat'),
    fingerprint: format.tags.comment,
  };
  const expected = {
    codec_name: 'h264',
    width: FRAME_WIDTH,
    height: FRAME_HEIGHT,
    pix_fmt: 'yuv420p',
    color_space: 'bt709',
    color_primaries: 'bt709',
    color_transfer: 'bt709',
    avg_frame_rate: `${FRAME_RATE}/1`,
    nb_frames: String(listFrameTimes(clip, FRAME_RATE).length),
    stream_count: 1,
    faststart: true,
    fingerprint: computeFingerprint(clip),
  };
  return Object.entries(expected)
    .filter(([key, value]) => actual[key] !== value)
    .map(([key, value]) => `${key} is ${actual[key]}, expected ${value}`);
}
