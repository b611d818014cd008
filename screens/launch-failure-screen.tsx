import type { ReactNode } from 'react';
import { MessageBlock } from '@/components/ui/message-block';
import { Screen } from '@/components/ui/screen';

type Props = { onRetry: () => void };

export function LaunchFailureScreen({ onRetry }: Props): ReactNode {
  return (
    <Screen isCentered>
      <MessageBlock
        icon="file-tray-outline"
        title="Your progress couldn’t be opened"
        message="Nothing has been erased. If this keeps happening, free up some space and restart your phone."
        action={{ label: 'Try again', onPress: onRetry }}
      />
    </Screen>
  );
}
