import type { ReactElement } from 'react';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTheme } from '@/theme/useTheme';

import { Bar } from '../ui/Bar';
import { Dialog } from '../ui/Dialog';
import { Column } from '../ui/Flex';
import { Text } from '../ui/Text';
import type { FileTask } from './useFileTask';

function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactElement {
  const { colors } = useTheme();
  const percentage = Math.round(fraction * 100);
  return (
    <Column
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      gap="sm"
    >
      <Text variant="figure" align="right">
        {percentage}%
      </Text>
      <Bar segments={[{ fraction, color: colors.primaryEnd }]} height={8} />
    </Column>
  );
}

export function FileTaskDialog({ task }: { task: FileTask }): ReactElement | null {
  const { stage, isVisible, cancelTask } = task;
  // A screen reader announces a dialog when it opens, but not when its stage changes.
  useAnnouncement(isVisible ? stage?.title : undefined);
  if (stage === null) return null;

  const commonProps = { isVisible, title: stage.title, onCancel: cancelTask };
  switch (stage.kind) {
    case 'progress':
      return (
        <Dialog {...commonProps} message="Keep the app open until it finishes.">
          <ProgressBar label={stage.title} fraction={stage.fraction} />
        </Dialog>
      );
    case 'question': {
      const { confirmTitle: title, onConfirm: onPress, isDestructive } = stage;
      return (
        <Dialog
          {...commonProps}
          message={stage.message}
          confirm={{ title, onPress, isDestructive }}
        >
          {stage.details}
        </Dialog>
      );
    }
    case 'failure':
      return <Dialog {...commonProps} message={stage.message} cancelTitle="OK" />;
  }
}
