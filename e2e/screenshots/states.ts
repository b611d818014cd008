import type { Page } from '@playwright/test';
import { fastForwardUntil, pickBackupFile } from '@/e2e/support/actions';

/** A string or pattern is the name of a control to tap. */
export type Action = string | RegExp | ((page: Page) => Promise<unknown>);

export type ScreenState = {
  scenario: string;
  actions?: Action[];
  /** Text to scroll to the top before the capture. */
  scrollTo?: string;
  /** `keyboard` takes a keyboard's height from the window. */
  layout?: 'landscape' | 'keyboard';
};

const START_DAY = [/^Continue Day/, 'Start'];
const REDOWNLOAD = ['Profile', /^Re-download videos/, 'Re-download'];
const ENABLE_REMINDERS = ['Profile', 'Remind me to practise'];
const WEEKDAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];

const waitForText =
  (text: string | RegExp): Action =>
  (page) =>
    page.getByText(text).first().waitFor();
const typeText =
  (text: string): Action =>
  (page) =>
    page.getByRole('textbox').fill(text);
const playUntil =
  (heading: string | RegExp): Action =>
  (page) =>
    fastForwardUntil(page, heading);
const FINISH_DAY = [...START_DAY, playUntil(/complete$/)];

const restoreFile =
  (path: string): Action =>
  (page) =>
    pickBackupFile(page, path);

export const SCREEN_STATES: Record<string, ScreenState> = {
  'launch-unreadable': { scenario: 'unreadable-data' },
  'launch-error': { scenario: 'render-error' },
  'launch-corrupt': { scenario: 'corrupt-data' },
  'save-failure': { scenario: 'save-failure', actions: ['Profile', 'Voice guidance'] },

  'setup-form': { scenario: 'fresh', actions: [waitForText('MB')] },
  'setup-invalid': { scenario: 'fresh', actions: [typeText('7'), /^Download/], scrollTo: 'Weight' },
  'setup-keyboard': {
    scenario: 'fresh',
    actions: [typeText('70')],
    scrollTo: 'Weight',
    layout: 'keyboard',
  },
  'setup-offline': { scenario: 'offline' },
  'setup-retry-failed': { scenario: 'offline', actions: ['Retry'] },
  'setup-downloading': {
    scenario: 'download-stall',
    actions: [/^Download/, waitForText(/[4-9]\d%/)],
  },
  'setup-timeout': { scenario: 'download-stall', actions: [/^Download/, waitForText('Retry')] },
  'setup-error': { scenario: 'download-error', actions: [/^Download/, waitForText('Retry')] },
  'setup-disk-full': { scenario: 'disk-full', actions: [/^Download/, waitForText('Retry')] },

  'home-first-day': { scenario: 'ready' },
  'home-mid-cycle': { scenario: 'mid-cycle' },
  'home-in-progress': { scenario: 'in-progress' },
  'home-locked-day': {
    scenario: 'mid-cycle',
    actions: [
      /^Day 9,/,
      (page) => page.getByText('Finish Day').hover(),
      (page) => page.mouse.down(),
    ],
    scrollTo: 'Your journey',
  },
  'home-second-cycle': { scenario: 'day-30', actions: [...FINISH_DAY, 'Start new cycle'] },

  'day-pending': { scenario: 'mid-cycle', actions: [/^Continue Day/] },
  'day-resume': { scenario: 'in-progress', actions: [/^Continue Day/] },
  'day-completed': { scenario: 'mid-cycle', actions: [/^Day 2,/, 'Gentle'] },
  'pose-library': { scenario: 'ready', actions: ['Pose library'] },
  'pose-library-empty': { scenario: 'ready', actions: ['Pose library', 'Core', typeText('lotus')] },
  'pose-guide': { scenario: 'ready', actions: ['Pose library', typeText('down'), 'Downward Dog'] },

  'player-pose': { scenario: 'mid-cycle', actions: [...START_DAY, playUntil('Warrior II')] },
  'player-rest': {
    scenario: 'mid-cycle',
    actions: [...START_DAY, 'Skip step', 'Add 15 seconds', 'Add 15 seconds'],
  },
  'player-breathing': { scenario: 'ready', actions: [...START_DAY, playUntil('Belly Breathing')] },
  'player-paused-muted': { scenario: 'mid-cycle', actions: [...START_DAY, 'Mute voice', 'Pause'] },
  'player-interrupted': {
    scenario: 'mid-cycle',
    actions: [
      ...START_DAY,
      waitForText(/^Day 8 · /),
      (page) => page.dispatchEvent('html', 'visibilitychange'),
    ],
  },
  'player-last-step': { scenario: 'ready', actions: [...START_DAY, playUntil('Final Relaxation')] },
  'player-no-video': { scenario: 'missing-video', actions: START_DAY },
  'player-no-speech': { scenario: 'no-speech', actions: START_DAY },
  'player-exit': { scenario: 'mid-cycle', actions: [...START_DAY, 'Exit session'] },
  'player-landscape': {
    scenario: 'mid-cycle',
    actions: [...START_DAY, playUntil('Warrior II')],
    layout: 'landscape',
  },

  'completion-first': { scenario: 'ready', actions: FINISH_DAY },
  'completion-plain': { scenario: 'mid-cycle', actions: FINISH_DAY },
  'completion-day-30': { scenario: 'day-30', actions: FINISH_DAY },

  'reports-empty': { scenario: 'ready', actions: ['Reports'] },
  'reports-week': { scenario: 'mid-cycle', actions: ['Reports'] },
  'reports-sessions': { scenario: 'mid-cycle', actions: ['Reports'], scrollTo: 'Best streak' },
  'reports-filtered': {
    scenario: 'long-history',
    actions: ['Reports', 'Previous week', /^Tuesday/],
  },
  'reports-decrease': { scenario: 'after-break', actions: ['Reports', 'Previous week'] },
  'reports-first-week': {
    scenario: 'after-break',
    actions: ['Reports', 'Previous week', 'Previous week'],
  },

  'profile-totals': { scenario: 'mid-cycle', actions: ['Profile'] },
  'profile-long-history': { scenario: 'long-history', actions: ['Profile'] },
  'profile-achievement': { scenario: 'mid-cycle', actions: ['Profile', /^7-day streak/] },
  'profile-sound': { scenario: 'ready', actions: ENABLE_REMINDERS, scrollTo: 'Voice and sound' },
  'profile-weight': { scenario: 'ready', actions: ['Profile', /^Weight/, typeText('700'), 'Save'] },
  'profile-units': { scenario: 'ready', actions: ['Profile', /^Units/] },
  'profile-time': { scenario: 'ready', actions: [...ENABLE_REMINDERS, /^Time/] },
  'profile-no-weekday': {
    scenario: 'ready',
    actions: [...ENABLE_REMINDERS, ...WEEKDAYS],
    scrollTo: 'Reminders',
  },
  'profile-denied': {
    scenario: 'permission-denied',
    actions: ENABLE_REMINDERS,
    scrollTo: 'Reminders',
  },
  'profile-redownload': { scenario: 'ready', actions: ['Profile', /^Re-download videos/] },
  'profile-redownload-running': {
    scenario: 'redownload-stall',
    actions: [...REDOWNLOAD, waitForText(/[4-9]\d%/)],
    scrollTo: 'Your data',
  },
  'profile-redownload-failed': {
    scenario: 'redownload-error',
    actions: [...REDOWNLOAD, waitForText('Retry')],
    scrollTo: 'Your data',
  },
  'profile-redownload-finished': {
    scenario: 'missing-video',
    actions: [...REDOWNLOAD, waitForText('Up to date')],
    scrollTo: 'Your data',
  },
  'profile-reset': { scenario: 'mid-cycle', actions: ['Profile', 'Reset progress'] },
  'profile-restore': {
    scenario: 'ready',
    actions: [restoreFile('__tests__/fixtures/backup-v1.json')],
  },
  'profile-restore-refused': { scenario: 'ready', actions: [restoreFile('package.json')] },
};
