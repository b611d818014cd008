import { AppState, type AppStateStatus } from 'react-native';

const listeners = new Set<(appState: AppStateStatus) => void>();
let isScreenLocked = false;

/** Puts the app in the foreground and registers the native ScreenLock module. */
export function resetAppState() {
  listeners.clear();
  isScreenLocked = false;
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  globalThis.expo.modules.ScreenLock = { isScreenLocked: () => isScreenLocked };
}

export function removeScreenLockModule() {
  delete globalThis.expo.modules.ScreenLock;
}

export function setAppState(appState: AppStateStatus) {
  AppState.currentState = appState;
  listeners.forEach((listener) => listener(appState));
}

export function lockScreen() {
  isScreenLocked = true;
  setAppState('background');
}
