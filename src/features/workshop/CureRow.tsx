import { useRouter } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PieceThumbnail } from '@/components/Thumbnail';
import { Bar } from '@/components/ui/Bar';
import { Button } from '@/components/ui/Button';
import { EqualColumns } from '@/components/ui/EqualColumns';
import { Column } from '@/components/ui/Flex';
import { Chevron } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { planOneMoreDay, planTakeOut } from '@/domain/commands/cures';
import {
  calculateCureProgress,
  countCoats,
  countDaysUntilDue,
  isDue,
  type OpenCure,
} from '@/domain/curing';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsCompact } from '@/hooks/useIsCompact';
import type { Formatter } from '@/text/formatter';
import { STEP_LABELS } from '@/text/labels';
import { joinSpoken } from '@/text/phrases';
import { spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { useCuringBoxActions } from './useCuringBoxActions';

function describeTimeLeft(dueAt: string, now: Date, { formatTime, formatDate }: Formatter): string {
  const dueDate = new Date(dueAt);
  const dayCount = countDaysUntilDue(dueAt, now);
  if (isDue(dueAt, now)) {
    return `Ready since ${dayCount === 0 ? formatTime(dueDate) : formatDate(dueDate)}`;
  }
  if (dayCount > 1) return `${dayCount} days left`;
  return `Due ${dayCount === 0 ? 'today' : 'tomorrow'} at ${formatTime(dueDate)}`;
}

interface CureRowProps {
  cure: OpenCure;
  now: Date;
}

/** Memoised, because the Workshop tab stays mounted and renders again after every save. */
export const CureRow = memo(function CureRow({ cure, now }: CureRowProps): ReactElement {
  const router = useRouter();
  const actions = useCuringBoxActions();
  const { colors } = useTheme();
  const isCompact = useIsCompact();
  const { repair, step, dueAt } = cure;
  const { id, name } = repair.piece;
  const isReady = isDue(dueAt, now);
  const coatCount = countCoats(step);
  const stage = STEP_LABELS[step.kind] + (coatCount > 1 ? `, coat ${coatCount}` : '');
  const timeLeft = describeTimeLeft(dueAt, now, useFormatter());

  return (
    <Column gap="md" style={styles.row}>
      <Touchable
        label={joinSpoken(name, stage, timeLeft)}
        onPress={() => router.navigate(`/piece/${id}`)}
        style={styles.link}
      >
        {!isCompact && <PieceThumbnail repair={repair} size={48} />}
        <Column grow gap="xxs">
          <Text variant="button">{name}</Text>
          <Text variant="secondary" color="secondary">
            {stage} ·{' '}
            <Text
              variant={isReady ? 'label' : 'secondary'}
              color={isReady ? 'success' : 'secondary'}
            >
              {timeLeft}
            </Text>
          </Text>
          {!isReady && (
            <View style={styles.progress}>
              <Bar
                height={4}
                segments={[{ fraction: calculateCureProgress(cure, now), color: colors.info }]}
              />
            </View>
          )}
        </Column>
        <Chevron />
      </Touchable>
      {isReady && (
        <EqualColumns>
          {planTakeOut(cure) && (
            <Button
              variant="tinted"
              title="Take out"
              label={joinSpoken('Take out', name)}
              onPress={() => actions.takeOut([cure])}
            />
          )}
          {planOneMoreDay(cure, now) && (
            <Button
              title="One more day"
              label={joinSpoken('One more day', name)}
              onPress={() => actions.addOneMoreDay(cure)}
            />
          )}
        </EqualColumns>
      )}
    </Column>
  );
});

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  link: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  progress: { paddingTop: spacing.xs },
});
