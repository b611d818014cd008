import { parseArgs } from 'node:util';
import { checkExercises } from './commands/check.ts';
import { writeContactSheet } from './commands/contact-sheet.ts';
import { inspectExercises } from './commands/inspect.ts';
import { renderExercises } from './commands/render.ts';
import { writeSheets } from './commands/sheet.ts';
import { verifyPack } from './commands/verify.ts';
import { EXERCISES } from './poses/registry.ts';

const USAGE = `Usage:
  check [id...]
  inspect [id...] [--time seconds,...]
  sheet [id...] [--time seconds,...]
  render [id...] [--force]
  verify
  contact-sheet`;

function exitWithUsage(message: string): never {
  console.error(`${message}\n\n${USAGE}`);
  process.exit(2);
}

const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: { time: { type: 'string' }, force: { type: 'boolean', default: false } },
});
const [command, ...selectedIds] = positionals;

const unknownId = selectedIds.find((id) => !Object.hasOwn(EXERCISES, id));
if (unknownId !== undefined) exitWithUsage(`Unknown exercise id "${unknownId}"`);
const ids = selectedIds.length > 0 ? selectedIds : Object.keys(EXERCISES);

const times = options.time?.split(',').map(Number);
if (times?.some((time) => !Number.isFinite(time) || time < 0)) {
  exitWithUsage(`--time must list non-negative numbers, received "${options.time}"`);
}

if (command === 'check') checkExercises(ids);
else if (command === 'inspect') inspectExercises(ids, times);
else if (command === 'sheet') await writeSheets(ids, times);
else if (command === 'render') await renderExercises(ids, options.force);
else if (command === 'verify') verifyPack();
else if (command === 'contact-sheet') await writeContactSheet();
else exitWithUsage(`Unknown command "${command}"`);
