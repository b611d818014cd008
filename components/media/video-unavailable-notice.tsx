import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/notice';

export function VideoUnavailableNotice(): ReactNode {
  return (
    <Notice icon="videocam-off-outline" message="Video unavailable – re-download in Profile" />
  );
}
