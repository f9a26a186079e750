import type { ReactElement, ReactNode } from 'react';

import { Column, Row } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useGoBack } from '@/hooks/useGoBack';
import { HEADER_FONT_SCALE } from '@/theme/typography';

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
          <Text
            role="heading"
            variant={leading ? 'screenTitle' : 'tabTitle'}
            maxFontSizeMultiplier={HEADER_FONT_SCALE}
          >
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text variant="secondary" color="secondary" maxFontSizeMultiplier={HEADER_FONT_SCALE}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {children ? <Row>{children}</Row> : null}
    </Row>
  );
}
