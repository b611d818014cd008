import { createFakeServices, type FakeOptions, type FakeServices } from '@/dev/fakes/services';
import { type AppRuntime, launchRuntime } from '@/lib/app/runtime';
import { createPlayerStore, type PlayerStore } from '@/lib/player/store';

export function startPlayerStore(runtime: AppRuntime, dayIndex: number): PlayerStore {
  const store = createPlayerStore(runtime, dayIndex);
  store.getState().startVisit();
  return store;
}

/** Starts a visit on fake services, without rendering anything. */
export async function startHeadlessVisit(
  options: FakeOptions,
  dayIndex = 1,
): Promise<{ services: FakeServices; runtime: AppRuntime; store: PlayerStore }> {
  const services = await createFakeServices(options);
  const runtime = await launchRuntime(services);
  return { services, runtime, store: startPlayerStore(runtime, dayIndex) };
}
