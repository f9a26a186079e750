import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { radius, spacing, type Spacing } from '@/theme/tokens';
import { createStylesHook } from '@/theme/useTheme';

import { Column } from './Flex';
import { Touchable, type TouchableProps } from './Touchable';

interface CardProps extends ViewProps {
  gap?: Spacing;
}

export function Card({ gap = 'md', style, ...props }: CardProps): ReactElement {
  return <Column gap={gap} style={[useStyles().card, style]} {...props} />;
}

export function TouchableCard({ style, ...props }: TouchableProps): ReactElement {
  return <Touchable style={[useStyles().card, style]} {...props} />;
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

/** A card of rows with a divider between each two. */
export function ListCard({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, styles.listCard]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </View>
  );
}

interface CardSegmentProps {
  children: ReactNode;
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a ListCard that is drawn row by row in a virtualised list. */
export function CardSegment({ children, isFirst, isLast }: CardSegmentProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.card,
        styles.listCard,
        !isFirst && styles.openTop,
        !isLast && styles.openBottom,
      ]}
    >
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radius.lg,
    padding: spacing.lg,
  },
  listCard: { paddingVertical: 0 },
  openTop: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  openBottom: { borderBottomWidth: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  divider: { height: 1, backgroundColor: colors.border },
}));
