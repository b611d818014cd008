import { listDays } from '@/lib/program/list-days';
import { bundledProgram, PROGRAM_VERSION } from '@/lib/program/program';

const days = listDays(bundledProgram, 'standard').map(({ index, title, level, steps }) => ({
  index,
  title,
  level,
  steps: steps.map(({ id, kind, name, instruction, durationSec, videoKey, met }) => ({
    id,
    kind,
    name,
    instruction,
    durationSec,
    videoKey,
    met,
  })),
}));

process.stdout.write(`${JSON.stringify({ version: PROGRAM_VERSION, days }, null, 2)}\n`);
