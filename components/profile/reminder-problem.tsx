import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useReminderState } from '@/hooks/use-runtime';

const MESSAGES = {
  'permission-denied':
    'Notifications are off for Unfurl. Allow them in Settings, then turn reminders on again.',
  'scheduling-failed': 'Your reminders couldn’t be updated.',
};

export function ReminderProblem(): ReactNode {
  const { problem, reconcileReminders } = useReminderState();
  useAnnouncement(problem && MESSAGES[problem]);
  if (!problem) return null;
  return (
    <>
      <Notice icon="notifications-off-outline" message={MESSAGES[problem]} />
      {problem === 'permission-denied' ? (
        <Button variant="plain" label="Open Settings" onPress={() => Linking.openSettings()} />
      ) : (
        <Button variant="plain" label="Try again" onPress={reconcileReminders} />
      )}
    </>
  );
}
