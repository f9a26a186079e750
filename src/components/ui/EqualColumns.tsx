import { Children, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { Spacing } from '@/theme/tokens';

import { Row } from './Flex';

interface EqualColumnsProps {
  children: ReactNode;
  /** The narrowest column at the default text size. Narrower columns wrap to the next line. */
  minimumWidth?: number;
  gap?: Spacing;
}

export function EqualColumns({
  children,
  minimumWidth = 130,
  gap = 'sm',
}: EqualColumnsProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const columnStyle = { flexGrow: 1, flexShrink: 1, flexBasis: minimumWidth * fontScale };
  return (
    <Row wrap gap={gap} align="stretch">
      {Children.map(children, (child) => (child ? <View style={columnStyle}>{child}</View> : null))}
    </Row>
  );
}
