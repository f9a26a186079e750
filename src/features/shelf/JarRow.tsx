import { useRouter } from 'expo-router';
import { memo, type ReactElement } from 'react';

import { StockedJarDrawing } from '@/components/JarDrawing';
import { Thumbnail } from '@/components/Thumbnail';
import { Badge } from '@/components/ui/Badge';
import { Column, SplitRow } from '@/components/ui/Flex';
import { SummaryCard, SummaryHeadline } from '@/components/ui/SummaryCard';
import { Text } from '@/components/ui/Text';
import type { Jar } from '@/domain/schema';
import { useFormatter } from '@/hooks/useFormatter';
import { MATERIAL_LABELS } from '@/text/labels';
import { joinDetails, joinSpoken } from '@/text/phrases';

import { getJarBadge } from './jarBadge';

export const JarRow = memo(function JarRow({ jar }: { jar: Jar }): ReactElement {
  const router = useRouter();
  const { formatQuantity, formatUnitPrice, formatNumber } = useFormatter();
  const stock = formatQuantity(jar.stock, jar.unit);
  const material = joinDetails(MATERIAL_LABELS[jar.material], jar.isSample && 'Sample');
  const rates = joinDetails(
    formatUnitPrice(jar.pricePerUnit, jar.unit),
    `${formatNumber(jar.yieldCmPerUnit)} cm/${jar.unit}`,
  );
  const badge = getJarBadge(jar);
  return (
    <SummaryCard
      label={joinSpoken(jar.label, material, stock, rates, badge?.text)}
      onPress={() => router.navigate(`/jar/${jar.id}`)}
      thumbnail={
        <Thumbnail size={64}>
          <StockedJarDrawing jar={jar} height={46} />
        </Thumbnail>
      }
    >
      <SummaryHeadline title={jar.label} figure={stock} />
      <SplitRow align="flex-start">
        <Column gap="xxs" style={{ flexShrink: 1 }}>
          <Text variant="secondary" color="secondary">
            {material}
          </Text>
          <Text variant="secondary" color="muted">
            {rates}
          </Text>
        </Column>
        {badge && <Badge {...badge} />}
      </SplitRow>
    </SummaryCard>
  );
});
