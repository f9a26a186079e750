import type { ReactElement } from 'react';
import { View, type FlexStyle, type ViewProps } from 'react-native';

import { spacing, type Spacing } from '@/theme/tokens';

interface FlexProps extends ViewProps {
  gap?: Spacing;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the remaining space of its parent row. */
  grow?: boolean;
}

const GROW_STYLE = { flex: 1, minWidth: 0 };

export function Column({
  gap = 'none',
  align,
  justify,
  grow,
  style,
  ...props
}: FlexProps): ReactElement {
  const layout = { gap: spacing[gap], alignItems: align, justifyContent: justify };
  return <View style={[layout, grow && GROW_STYLE, style]} {...props} />;
}

export function Row({
  gap = 'sm',
  align = 'center',
  wrap,
  style,
  ...props
}: FlexProps & { wrap?: boolean }): ReactElement {
  const layout = { flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' } as const;
  return <Column gap={gap} align={align} style={[layout, style]} {...props} />;
}

/** One child at each end of a line. The second moves to the next line when both do not fit. */
export function SplitRow({ style, ...props }: FlexProps): ReactElement {
  return <Row wrap justify="space-between" style={[{ rowGap: spacing.xxs }, style]} {...props} />;
}
