import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme/tokens';

import { Column } from './Flex';
import { Text } from './Text';

interface EmptyStateProps {
  title: string;
  message: string;
  illustration?: ReactNode;
  /** The buttons that lead on. */
  children?: ReactNode;
}

export function EmptyState({
  title,
  message,
  illustration,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <Column gap="xl" justify="center" style={styles.container}>
      <Column gap="sm" align="center">
        {illustration}
        <Text role="heading" variant="screenTitle" align="center">
          {title}
        </Text>
        <Text color="secondary" align="center">
          {message}
        </Text>
      </Column>
      {children ? <Column gap="md">{children}</Column> : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 400,
    alignSelf: 'center',
    padding: spacing.lg,
  },
});
