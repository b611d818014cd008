import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Settings } from '@/lib/settings/schema';
import { type SaveDocument, SETTINGS_KEY } from '@/lib/storage/documents';

export type SettingsState = {
  settings: Settings;
  updateSettings(changes: Partial<Settings>): void;
};

export type SettingsStore = StoreApi<SettingsState>;

export function createSettingsStore(
  initialSettings: Settings,
  saveDocument: SaveDocument,
): SettingsStore {
  return createStore<SettingsState>((set, get) => ({
    settings: initialSettings,
    updateSettings(changes) {
      const settings = { ...get().settings, ...changes };
      saveDocument(SETTINGS_KEY, settings);
      set({ settings });
    },
  }));
}
