import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import type { IconName } from '@/components/ui/Icon';
import { ListRow, RowIcon } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import type { JarHistoryEntry } from '@/domain/jarUsage';
import type { Unit } from '@/domain/schema';
import { useFormatter } from '@/hooks/useFormatter';
import { STEP_LABELS } from '@/text/labels';
import { joinDetails, joinSpoken } from '@/text/phrases';

interface EntryDescription {
  icon: IconName;
  title: string;
  category?: string;
  delta: number;
}

function describeEntry(entry: JarHistoryEntry): EntryDescription {
  if (entry.type === 'line') {
    return {
      icon: 'brush-outline',
      title: entry.repair.piece.name,
      category: STEP_LABELS[entry.stepKind],
      delta: -entry.line.quantity,
    };
  }
  const { kind, reason, delta } = entry.adjustment;
  return kind === 'correction'
    ? { icon: 'scale-outline', title: reason, category: 'Adjustment', delta }
    : { icon: 'add', title: reason, delta };
}

export function HistoryRow({ entry, unit }: { entry: JarHistoryEntry; unit: Unit }): ReactElement {
  const router = useRouter();
  const { formatDate, formatQuantityChange } = useFormatter();
  const { icon, title, category, delta } = describeEntry(entry);
  const subtitle = joinDetails(category, formatDate(new Date(entry.at)));
  const change = formatQuantityChange(delta, unit);
  return (
    <ListRow
      leading={<RowIcon name={icon} />}
      title={title}
      subtitle={subtitle}
      label={joinSpoken(title, subtitle, change)}
      value={
        <Text variant="figure" color={delta > 0 ? 'success' : 'text'}>
          {change}
        </Text>
      }
      onPress={
        entry.type === 'line' ? () => router.navigate(`/piece/${entry.repair.piece.id}`) : undefined
      }
    />
  );
}
