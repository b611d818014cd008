import { type ReactNode, useState } from 'react';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { useRuntime } from '@/hooks/use-runtime';

/** Tells the user, once, that this launch found a damaged stored value. */
export function QuarantineSheet(): ReactNode {
  const [isOpen, setIsOpen] = useState(useRuntime().hasQuarantinedData);
  if (!isOpen) return null;
  return (
    <Sheet
      title="Some saved data was damaged"
      message="Unfurl has set the damaged part aside and kept everything else. If anything is missing, you can restore a backup in Profile."
      onDismiss={() => setIsOpen(false)}
    >
      <Button label="OK" onPress={() => setIsOpen(false)} />
    </Sheet>
  );
}
