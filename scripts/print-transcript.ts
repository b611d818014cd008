/** Plays a day through the Player's store and prints what the voice says, with times. */
import { z } from 'zod';
import { startHeadlessVisit } from '@/dev/headless-visit';
import { formatTimer } from '@/lib/format';
import { DAY_COUNT } from '@/lib/program/types';
import { settingsSchema } from '@/lib/settings/schema';

const USAGE =
  'Usage: npm run program:transcript -- <day 1-30> [gentle|standard|strong] [rate 0.5-1.5]';

const argumentsSchema = z.tuple([
  z.int().min(1).max(DAY_COUNT),
  settingsSchema.shape.intensity,
  settingsSchema.shape.speechRate,
]);

async function printTranscript([dayIndex, intensity, speechRate]: z.infer<
  typeof argumentsSchema
>): Promise<void> {
  const { services, store } = await startHeadlessVisit(
    { settings: { intensity, speechRate } },
    dayIndex,
  );
  while (!store.getState().result) services.clock.advance(1000);
  for (const { startMs, text, wasCutOff } of services.speaker.utterances) {
    console.log(
      `${formatTimer(startMs / 1000).padStart(5)}  ${text}${wasCutOff ? ' [cut off]' : ''}`,
    );
  }
}

const [day, intensity = 'standard', rate = '1'] = process.argv.slice(2);
const parsedArguments = argumentsSchema.safeParse([Number(day), intensity, Number(rate)]);
if (parsedArguments.success) {
  void printTranscript(parsedArguments.data);
} else {
  console.error(USAGE);
  process.exitCode = 2;
}
