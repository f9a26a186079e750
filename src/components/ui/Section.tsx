import type { ReactElement, ReactNode } from 'react';

import { spacing } from '@/theme/tokens';

import { Column, SplitRow } from './Flex';
import { Text } from './Text';

interface SectionLabelProps {
  title: string;
  /** A link button at the end of the line. */
  action?: ReactNode;
}

const LABEL_ROW_STYLE = { paddingHorizontal: spacing.xs };

export function SectionLabel({ title, action }: SectionLabelProps): ReactElement {
  return (
    <SplitRow style={[LABEL_ROW_STYLE, !action && { paddingTop: spacing.md }]}>
      <Text role="heading" variant="section" color="muted">
        {title}
      </Text>
      {action}
    </SplitRow>
  );
}

export function Section({
  children,
  ...labelProps
}: SectionLabelProps & { children: ReactNode }): ReactElement {
  return (
    <Column gap={labelProps.action ? 'none' : 'sm'}>
      <SectionLabel {...labelProps} />
      <Column gap="sm">{children}</Column>
    </Column>
  );
}
