import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { excludeToday, toInstant, type Occurrences } from '@/lib/reminders/occurrences';
import type { ReminderScheduler } from '@/lib/reminders/scheduler';
import type { Clock } from '@/lib/time/clock';
import { getLocalDateTime, type LocalDateTime } from '@/lib/time/local-date';
import { parseTimeOfDay } from '@/lib/time/time-of-day';

const { CALENDAR, DATE, WEEKLY } = Notifications.SchedulableTriggerInputTypes;

const CHANNEL_ID = 'practice-reminders';
const CONTENT = {
  title: 'Time for yoga',
  body: 'Roll out your mat. Today’s session is ready when you are.',
  sound: true,
};

type Trigger = Notifications.SchedulableNotificationTriggerInput;

function createWeeklyTrigger(isoWeekday: number, time: string): Trigger {
  // expo-notifications numbers weekdays from Sunday, which is 1.
  return {
    type: WEEKLY,
    channelId: CHANNEL_ID,
    weekday: (isoWeekday % 7) + 1,
    ...parseTimeOfDay(time),
  };
}

/** Only iOS has the calendar trigger, which follows the phone into another time zone. */
function createOneShotTrigger({ date, time }: LocalDateTime, timeZone: string): Trigger {
  if (Platform.OS === 'android') {
    return { type: DATE, channelId: CHANNEL_ID, date: toInstant({ date, time }, timeZone) };
  }
  const [year, month, day] = date.split('-').map(Number);
  return { type: CALENDAR, year, month, day, ...parseTimeOfDay(time) };
}

async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Practice reminders',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

function scheduleNotification(identifier: string, trigger: Trigger): Promise<string> {
  return Notifications.scheduleNotificationAsync({ identifier, content: CONTENT, trigger });
}

export function createReminderScheduler(
  clock: Pick<Clock, 'getNow' | 'getTimeZone'>,
): ReminderScheduler {
  let latestSchedule: { days: number[]; time: string } | null = null;

  async function replaceNotifications(occurrences: Occurrences, time: string): Promise<void> {
    const timeZone = clock.getTimeZone();
    await createChannel();
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Promise.all([
      ...occurrences.weekdays.map((weekday) =>
        scheduleNotification(`weekday-${weekday}`, createWeeklyTrigger(weekday, time)),
      ),
      ...occurrences.dates.map((date) =>
        scheduleNotification(`date-${date}`, createOneShotTrigger({ date, time }, timeZone)),
      ),
    ]);
  }

  return {
    // Both read `status`, because Android 13 can report `granted: true` with notifications off.
    async requestPermission() {
      await createChannel();
      const { status } = await Notifications.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true },
      });
      return status === 'granted' ? 'granted' : 'denied';
    },
    async getPermissionStatus() {
      const { status } = await Notifications.getPermissionsAsync();
      return status;
    },
    async schedule(days, time) {
      latestSchedule = { days, time };
      await replaceNotifications({ weekdays: days, dates: [] }, time);
    },
    async cancelAll() {
      latestSchedule = null;
      await Notifications.cancelAllScheduledNotificationsAsync();
    },
    async skipToday() {
      if (!latestSchedule) return;
      const { days, time } = latestSchedule;
      const now = getLocalDateTime(clock.getNow(), clock.getTimeZone());
      // Also needed after `time`: replacing a trigger cancels an alarm that Android has delayed.
      await replaceNotifications(excludeToday(days, time, now), time);
    },
    subscribeToOpen(onOpen) {
      const subscription = Notifications.addNotificationResponseReceivedListener(() => onOpen());
      return () => subscription.remove();
    },
  };
}
