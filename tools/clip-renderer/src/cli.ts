import { parseArgs } from 'node:util';
import { writeSheet } from './commands/sheet.ts';
import { loadBody } from './figure/body.ts';
import { createFigure } from './figure/figure.ts';
import { createClips } from './motion/clips.ts';
import { EXERCISES } from './poses/registry.ts';
import { createValidator } from './validation/validation.ts';

const USAGE = 'Usage: cli.ts <check|inspect|sheet> [exercise id...] [--time seconds,...]';

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { time: { type: 'string' } },
});
const [command, ...selectedIds] = positionals;
const times = values.time?.split(',').map(Number);
if (times?.some((time) => !(time >= 0)))
  throw new Error(`--time must list non-negative numbers, received "${values.time}"`);
const ids = selectedIds.length > 0 ? selectedIds : Object.keys(EXERCISES);
for (const id of ids) if (!EXERCISES[id]) throw new Error(`Unknown exercise id "${id}"`);

if (command === 'check') {
  const { validateClip } = createValidator(loadBody());
  for (const id of ids) {
    const violations = createClips(EXERCISES[id]).flatMap((clip) =>
      validateClip(clip).map((message) => `${clip.kind}: ${message}`),
    );
    console.log([`${id}: ${violations.length > 0 ? 'FAIL' : 'ok'}`, ...violations].join('\n  '));
    if (violations.length > 0) process.exitCode = 1;
  }
} else if (command === 'inspect') {
  const { describeFrame } = createValidator(loadBody());
  for (const id of ids) {
    const [clip] = createClips(EXERCISES[id]);
    for (const time of times ?? [clip.peakTime])
      console.log(`${id} ${clip.kind} ${time} s\n${describeFrame(clip, time)}`);
  }
} else if (command === 'sheet') {
  const figure = createFigure(loadBody());
  for (const id of ids) await writeSheet(figure, id, EXERCISES[id], times);
} else {
  console.error(USAGE);
  process.exitCode = 2;
}
