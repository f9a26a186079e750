import type { ReactElement } from 'react';

import { Dialog } from '@/components/ui/Dialog';

interface DiscardDialogProps {
  onKeepEditing: () => void;
  onDiscard: () => void;
}

export function DiscardDialog({ onKeepEditing, onDiscard }: DiscardDialogProps): ReactElement {
  return (
    <Dialog
      isVisible
      title="Discard your changes?"
      message="What you entered here hasn't been saved."
      cancelTitle="Keep editing"
      onCancel={onKeepEditing}
      confirm={{ title: 'Discard', isDestructive: true, onPress: onDiscard }}
    />
  );
}
