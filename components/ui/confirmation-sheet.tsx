import { type ReactNode, useRef } from 'react';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';

type Props = {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  /** Called at most once, however quickly the button is tapped. */
  onConfirm: () => void;
  /** Called after either answer. */
  onClose: () => void;
  children?: ReactNode;
};

export function ConfirmationSheet({
  title,
  message,
  confirmLabel,
  isDestructive,
  onConfirm,
  onClose,
  children,
}: Props): ReactNode {
  const isConfirmed = useRef(false);

  function handleConfirm(): void {
    if (isConfirmed.current) return;
    isConfirmed.current = true;
    onConfirm();
    onClose();
  }

  return (
    <Sheet title={title} message={message} onDismiss={onClose}>
      {children}
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'filled'}
        onPress={handleConfirm}
      />
      <Button label="Cancel" variant="plain" onPress={onClose} />
    </Sheet>
  );
}
