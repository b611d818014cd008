import '@/__tests__/support/synchronous-digest';
import type { FakeServices } from '@/dev/fakes/services';
import { createMemoryStorage } from '@/dev/fakes/storage';
import { loadStoredData } from '@/lib/storage/load-stored-data';

beforeEach(() => {
  jest.useFakeTimers();
});

/** Returns the services of the next process: nothing that the killed one still does is stored. */
export function simulateKill(services: FakeServices): FakeServices {
  return { ...services, storage: createMemoryStorage(Object.fromEntries(services.storage.values)) };
}

export function readStoredData({ storage, clock }: FakeServices) {
  return loadStoredData(storage, clock.getNow());
}

export function listSpokenTexts({ speaker }: FakeServices) {
  return speaker.utterances.map((utterance) => utterance.text);
}
