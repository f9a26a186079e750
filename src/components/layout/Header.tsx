import type { ReactElement, ReactNode } from 'react';

import { Column, Row } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useGoBack } from '@/hooks/useGoBack';

interface HeaderProps {
  title?: string;
  subtitle?: string;
  /** The button before the title. A tab has none, and gets the large title. */
  leading?: 'back' | 'close';
  /** IconButtons after the title. */
  children?: ReactNode;
}

function LeadingButton({ kind }: { kind: 'back' | 'close' }): ReactElement {
  const goBack = useGoBack();
  return kind === 'back' ? (
    <IconButton icon="chevron-back" label="Back" onPress={goBack} />
  ) : (
    <IconButton icon="close" label="Close" onPress={goBack} />
  );
}

export function Header({ title, subtitle, leading, children }: HeaderProps): ReactElement {
  return (
    <Row gap="md">
      {leading && <LeadingButton kind={leading} />}
      <Column grow>
        {title ? (
          <Text role="heading" variant={leading ? 'screenTitle' : 'tabTitle'}>
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          // The header does not scroll, so at full scale a long name would fill a small screen.
          <Text variant="secondary" color="secondary" maxFontSizeMultiplier={1.3}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {children ? <Row>{children}</Row> : null}
    </Row>
  );
}
