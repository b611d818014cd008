import { createFakeReminderScheduler } from '@/dev/fakes/reminder-scheduler';
import { listPrecedingDates, type SampleHistory } from '@/dev/sample-history';
import type { AppServices } from '@/lib/app/services';
import { EXERCISES } from '@/lib/program/catalogue';
import { bundledProgram } from '@/lib/program/program';
import type { Day } from '@/lib/program/types';
import { addCalendarDays, type LocalDate } from '@/lib/time/local-date';

export type Scenario = {
  /** Absent for a first launch. */
  history?: SampleHistory;
  isMediaMissing?: boolean;
  corruptKey?: string;
  replaceServices?: (services: AppServices) => Partial<AppServices>;
};

const SUCCESSFUL_REQUEST_COUNT = 80;

function throwFault(): never {
  throw new Error('Simulated fault');
}

const rejectWithFault = async (): Promise<never> => throwFault();

/** Lets about half of the pack download, then answers every request with `createResponse`. */
function failMidDownload(createResponse: () => Promise<Response>): Scenario['replaceServices'] {
  let requestCount = 0;
  return ({ api }) => ({
    api: {
      ...api,
      fetch: (request) =>
        ++requestCount > SUCCESSFUL_REQUEST_COUNT ? createResponse() : fetch(request),
    },
  });
}

/** Returns Day 1 with a first step that needs more room than any real one. */
function createLongestStepDay(): Day {
  const findLongest = (texts: string[]): string => texts.sort((a, b) => b.length - a.length)[0];
  const day = bundledProgram.getDay(1, 'standard');
  Object.assign(day.steps[0], {
    name: findLongest(EXERCISES.map((exercise) => exercise.name)),
    instruction: findLongest(EXERCISES.map((exercise) => exercise.instruction)),
    side: 'right',
    durationSec: 300,
  });
  return day;
}

export function createScenarios(today: LocalDate): Record<string, Scenario> {
  const sessionDates = [-9, -8, -6, -4, -3, -2, -1].map((offset) => addCalendarDays(today, offset));
  const history = { sessionDates };
  const stallDownload = failMidDownload(() => new Promise(() => {}));
  const refuseDownload = failMidDownload(async () => new Response(null, { status: 500 }));

  return {
    fresh: {},
    ready: { history: {} },
    'mid-cycle': { history },
    'in-progress': { history: { sessionDates, resumeStepIndex: 4 } },
    'after-break': { history: { sessionDates: [addCalendarDays(today, -14)] } },
    'day-30': { history: { sessionDates: listPrecedingDates(today, 29) } },
    'long-history': { history: { sessionDates: listPrecedingDates(today, 3650) } },
    'longest-step': {
      history: {},
      replaceServices: () => ({ program: { getDay: createLongestStepDay } }),
    },

    offline: { replaceServices: ({ api }) => ({ api: { ...api, fetch: rejectWithFault } }) },
    'download-stall': { replaceServices: stallDownload },
    'download-error': { replaceServices: refuseDownload },
    'disk-full': {
      replaceServices: ({ mediaFiles }) => ({
        mediaFiles: { ...mediaFiles, getAvailableBytes: async () => 0 },
      }),
    },
    'missing-video': { history, isMediaMissing: true },
    'redownload-stall': { history, isMediaMissing: true, replaceServices: stallDownload },
    'redownload-error': { history, isMediaMissing: true, replaceServices: refuseDownload },
    'no-speech': {
      history,
      replaceServices: ({ speaker }) => ({
        speaker: { ...speaker, speak: () => {}, isAvailable: async () => false },
      }),
    },
    'permission-denied': {
      history,
      replaceServices: () => ({ reminderScheduler: createFakeReminderScheduler('denied') }),
    },
    'unreadable-data': {
      history,
      replaceServices: ({ storage }) => ({ storage: { ...storage, multiGet: rejectWithFault } }),
    },
    'save-failure': {
      history,
      replaceServices: ({ storage }) => ({ storage: { ...storage, setItem: rejectWithFault } }),
    },
    'corrupt-data': { history, corruptKey: 'progress' },
    'render-error': { history, replaceServices: () => ({ program: { getDay: throwFault } }) },
  };
}
