import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { JarDrawing } from '@/components/JarDrawing';
import { Header } from '@/components/layout/Header';
import { ListGap } from '@/components/layout/ListGap';
import { Screen } from '@/components/layout/Screen';
import { ScreenList } from '@/components/layout/ScreenList';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { SectionLabel } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Glow } from '@/components/Vessel';
import { calculateStockValue } from '@/domain/stock';
import { useFormatter } from '@/hooks/useFormatter';
import { useLedger } from '@/state/LedgerStoreContext';
import { formatCount } from '@/text/formatter';
import { joinDetails } from '@/text/phrases';
import { spacing } from '@/theme/tokens';

import { JarRow } from './JarRow';
import { listShelfItems, SHELF_FILTERS } from './shelfItems';

function EmptyShelf({ onAddJar }: { onAddJar: () => void }): ReactElement {
  return (
    <Screen header={<Header title="Shelf" />}>
      <ScreenScrollView>
        <EmptyState
          illustration={
            <Glow>
              <Row gap="none" align="flex-end" style={{ paddingVertical: spacing.xxl }}>
                <JarDrawing material="rawLacquer" level={0.8} height={84} />
                <JarDrawing material="gold" level={0.6} height={116} />
                <JarDrawing material="silver" level={0.4} height={84} />
              </Row>
            </Glow>
          }
          title="Shelf is empty — add a jar"
          message="Keep your lacquer and powders here. Each repair takes what it uses from the jar."
        >
          <Button variant="primary" icon="add" title="Add jar" onPress={onAddJar} />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}

export function ShelfScreen(): ReactElement {
  const router = useRouter();
  const params = useLocalSearchParams();
  const { formatMoney } = useFormatter();
  const jars = useLedger((ledger) => ledger.jars);
  const decimalCount = useLedger((ledger) => ledger.settings.currencyFractionDigits);

  function addJar(): void {
    // Low or Archived would hide the new jar once it is saved.
    router.setParams({ filter: 'all' });
    router.navigate('/jar/new');
  }

  if (jars.length === 0) return <EmptyShelf onAddJar={addJar} />;

  const filter = SHELF_FILTERS.find(({ value }) => value === params.filter) ?? SHELF_FILTERS[0];
  const shelvedJars = jars.filter((jar) => !jar.archived);
  const subtitle = joinDetails(
    formatCount(shelvedJars.length, 'jar'),
    `${formatMoney(calculateStockValue(shelvedJars, decimalCount))} in stock`,
  );
  return (
    <Screen
      header={
        <Header title="Shelf" subtitle={subtitle}>
          <IconButton variant="primary" icon="add" label="Add jar" onPress={addJar} />
        </Header>
      }
    >
      <ScreenList
        data={listShelfItems(jars.filter(filter.includesJar))}
        keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
        getItemType={(item) => typeof item}
        renderItem={({ item }) =>
          typeof item === 'string' ? <SectionLabel title={item} /> : <JarRow jar={item} />
        }
        ItemSeparatorComponent={ListGap}
        ListHeaderComponent={
          <>
            <SegmentedControl
              label="Jars to show"
              options={SHELF_FILTERS}
              value={filter.value}
              onChange={(value) => router.setParams({ filter: value })}
            />
            <ListGap />
          </>
        }
        ListEmptyComponent={
          <EmptyState
            illustration={
              <Row style={{ paddingTop: spacing.xxl, paddingBottom: spacing.md }}>
                <JarDrawing material="gold" level={filter.value === 'low' ? 1 : 0} height={84} />
              </Row>
            }
            {...filter.emptyState}
          />
        }
      />
    </Screen>
  );
}
