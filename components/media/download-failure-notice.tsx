import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/notice';
import { useAnnouncement } from '@/hooks/use-announcement';
import { describeDownloadFailure, type DownloadFailure } from '@/lib/media/failure';

type Props = { failure: DownloadFailure };

export function DownloadFailureNotice({ failure }: Props): ReactNode {
  const message = describeDownloadFailure(failure);
  useAnnouncement(message);
  return (
    <Notice
      message={message}
      icon={failure.kind === 'offline' ? 'cloud-offline-outline' : 'warning-outline'}
    />
  );
}
