import { useState, type ReactElement } from 'react';

import { AdjustStockSheet } from '@/components/AdjustStockSheet';
import { StockedJarDrawing } from '@/components/JarDrawing';
import { Amount } from '@/components/ui/Amount';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EqualColumns } from '@/components/ui/EqualColumns';
import { Column, Row, SplitRow } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import type { Jar } from '@/domain/schema';
import { calculateSeamCoverage } from '@/domain/stock';
import { useFormatter } from '@/hooks/useFormatter';

import { getJarBadge } from './jarBadge';
import { RestockSheet } from './RestockSheet';

interface StockCardProps {
  jar: Jar;
  /** Called after a restock has saved a new unit price. */
  onPriceChange: (pricePerUnit: number) => void;
}

export function StockCard({ jar, onPriceChange }: StockCardProps): ReactElement {
  const { formatQuantity, formatNumber } = useFormatter();
  const [openSheet, setOpenSheet] = useState<'restock' | 'adjust'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const badge = getJarBadge(jar);
  return (
    <Card>
      <Row gap="md">
        <StockedJarDrawing jar={jar} height={72} />
        <Column grow>
          <SplitRow>
            <Text variant="secondary" color="secondary">
              Stock
            </Text>
            {badge && <Badge {...badge} />}
          </SplitRow>
          <Amount value={formatQuantity(jar.stock, jar.unit)} />
          <Text variant="secondary" color="muted">
            {jar.stock === 0
              ? 'The jar is empty'
              : `Enough for about ${formatNumber(calculateSeamCoverage(jar))} cm of seam`}
          </Text>
        </Column>
      </Row>
      <EqualColumns minimumWidth={140}>
        <Button
          variant="tinted"
          icon="add"
          title="Restock"
          onPress={() => setOpenSheet('restock')}
        />
        <Button icon="scale-outline" title="Adjust stock" onPress={() => setOpenSheet('adjust')} />
      </EqualColumns>
      {openSheet === 'restock' && (
        <RestockSheet jar={jar} onPriceChange={onPriceChange} onClose={closeSheet} />
      )}
      {openSheet === 'adjust' && <AdjustStockSheet jar={jar} onClose={closeSheet} />}
    </Card>
  );
}
