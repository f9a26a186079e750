import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useIsCompact } from '@/hooks/useIsCompact';
import { spacing } from '@/theme/tokens';

import { Card, TouchableCard } from './Card';
import { Column, SplitRow } from './Flex';
import { Text } from './Text';

interface SummaryCardProps {
  /** Everything on the card as one sentence, starting with its title. */
  label: string;
  thumbnail: ReactNode;
  children: ReactNode;
  onPress?: () => void;
}

/** A list's card: a thumbnail beside a few lines, or above them when the text is large. */
export function SummaryCard({
  label,
  thumbnail,
  children,
  onPress,
}: SummaryCardProps): ReactElement {
  const isCompact = useIsCompact();
  const style = [styles.card, !isCompact && styles.inline];
  const content = (
    <>
      {thumbnail}
      <Column gap="xs" grow={!isCompact}>
        {children}
      </Column>
    </>
  );
  return onPress ? (
    <TouchableCard label={label} onPress={() => onPress()} style={style}>
      {content}
    </TouchableCard>
  ) : (
    <Card accessible role="group" aria-label={label} style={style}>
      {content}
    </Card>
  );
}

/** Beside its figure, a longer title would be a tall, narrow column. */
const LONG_TITLE_LENGTH = 32;

export function SummaryHeadline({
  title,
  figure,
}: {
  title: string;
  figure?: string;
}): ReactElement {
  const isStacked = useIsCompact() || title.length > LONG_TITLE_LENGTH;
  return (
    <SplitRow align="flex-start">
      <Text variant="rowTitle" style={isStacked ? styles.fullWidthTitle : styles.title}>
        {title}
      </Text>
      {figure ? (
        <Text variant="figure" style={styles.figure}>
          {figure}
        </Text>
      ) : null}
    </SplitRow>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.md },
  inline: { flexDirection: 'row', alignItems: 'center' },
  title: { flexGrow: 1, flexBasis: '55%' },
  figure: { marginLeft: 'auto' },
  fullWidthTitle: { flexBasis: '100%' },
});
