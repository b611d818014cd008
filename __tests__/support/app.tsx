import { toast } from '@backpackapp-io/react-native-toast';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { resetAppState, setAppState } from '@/__tests__/support/app-state';
import type { MockVideoPlayer } from '@/__tests__/support/expo-video-mock';
import { simulateKill } from '@/__tests__/support/services';
import { App } from '@/app-root';
import { createFakeServices, type FakeOptions, type FakeServices } from '@/dev/fakes/services';

const CONTROL_ROLES = /^(button|tab|switch|radio|checkbox)$/;
const LONGER_THAN_ANY_DAY_SEC = 3600;

beforeEach(() => {
  jest.clearAllMocks();
  // The library keeps its toasts in module state.
  toast.remove();
  resetAppState();
});

/** Runs `action`, then lets promises, and timers due within `waitMs`, settle. */
export async function runAndSettle(action: () => unknown, waitMs = 0) {
  await act(async () => void action());
  await act(() => jest.advanceTimersByTimeAsync(waitMs));
}

export async function renderApp(services: FakeServices) {
  render(<App services={services} />);
  await waitForTimers(0);
  return services;
}

export function waitForTimers(waitMs: number) {
  return runAndSettle(() => {}, waitMs);
}

export async function launchApp(options?: FakeOptions) {
  return renderApp(await createFakeServices(options));
}

/** Kills the app and launches it again on what it had stored. */
export async function relaunchApp(services: FakeServices) {
  const nextServices = simulateKill(services);
  screen.unmount();
  return renderApp(nextServices);
}

export function getControl(name: string | RegExp) {
  return screen.getByRole(CONTROL_ROLES, { name });
}

export async function tapControls(...names: (string | RegExp)[]) {
  for (const name of names) await runAndSettle(() => fireEvent.press(getControl(name)));
}

/** Delivers both taps before React renders the result of the first. */
export async function doubleTapControl(name: string | RegExp) {
  const control = getControl(name);
  await runAndSettle(() => {
    fireEvent.press(control);
    fireEvent.press(control);
  });
}

export function enterText(label: string | RegExp, text: string) {
  return runAndSettle(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

export function pickOption(label: string, optionIndex: number) {
  return runAndSettle(() =>
    fireEvent(screen.getByLabelText(label), 'valueChange', null, optionIndex),
  );
}

export function returnToForeground() {
  return runAndSettle(() => setAppState('active'));
}

export function advanceSeconds({ clock }: FakeServices, seconds: number) {
  return runAndSettle(() => clock.advance(seconds * 1000));
}

export function startNextDay() {
  return tapControls(/^Continue Day/, /^(Start|Resume)$/);
}

/** Launches the app and starts the next day. */
export async function launchPlayer(options?: FakeOptions) {
  const services = await launchApp(options);
  await startNextDay();
  return services;
}

export function playToCompletion(services: FakeServices) {
  return advanceSeconds(services, LONGER_THAN_ANY_DAY_SEC);
}

/** Goes from Home through the next day and back to Home. */
export async function completeNextDay(services: FakeServices) {
  await startNextDay();
  await playToCompletion(services);
  await tapControls('Done');
}

export function getVideoPlayer(): MockVideoPlayer {
  return screen.getByTestId('video').props.player;
}

/** Returns a figure of Completion or Reports, such as "35 calories", by its label. */
export function getFigure(label: string | RegExp) {
  return screen.getByRole('summary', { name: label });
}
