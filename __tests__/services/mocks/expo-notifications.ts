/** Models the native behaviour of expo-notifications 57 that the adapter depends on. */
import type { NotificationRequestInput } from 'expo-notifications';
import { Platform } from 'react-native';

const IOS_PENDING_LIMIT = 64;

export const AndroidImportance = { DEFAULT: 5 };
export const SchedulableTriggerInputTypes = {
  CALENDAR: 'calendar',
  DATE: 'date',
  WEEKLY: 'weekly',
};

function createState() {
  return {
    permission: { status: 'granted', granted: true },
    channelIds: new Set<string>(),
    channelCountAtPrompt: 0,
    requests: new Map<string, NotificationRequestInput>(),
    responseListeners: new Set<() => void>(),
  };
}

export const notificationState = createState();

export function resetNotifications() {
  Object.assign(notificationState, createState());
}

export function listTriggers() {
  return [...notificationState.requests.values()].map((request) => request.trigger);
}

export async function getPermissionsAsync() {
  return notificationState.permission;
}

export async function requestPermissionsAsync() {
  notificationState.channelCountAtPrompt = notificationState.channelIds.size;
  return notificationState.permission;
}

export async function setNotificationChannelAsync(channelId: string) {
  notificationState.channelIds.add(channelId);
}

export async function scheduleNotificationAsync(request: Required<NotificationRequestInput>) {
  if (Platform.OS === 'android' && request.trigger.type === 'calendar') {
    throw new Error('Trigger of type: calendar is not supported on Android.');
  }
  // iOS drops requests over its limit without an error.
  if (Platform.OS === 'ios' && notificationState.requests.size === IOS_PENDING_LIMIT) return;
  notificationState.requests.set(request.identifier, request);
}

export async function cancelAllScheduledNotificationsAsync() {
  notificationState.requests.clear();
}

export function addNotificationResponseReceivedListener(listener: () => void) {
  notificationState.responseListeners.add(listener);
  return { remove: () => notificationState.responseListeners.delete(listener) };
}
