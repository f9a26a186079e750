import { endOfDay } from 'date-fns/endOfDay';
import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ScreenList } from '@/components/layout/ScreenList';
import { RemindersDeniedNotice, RemindersSetting } from '@/components/RemindersSetting';
import { Button } from '@/components/ui/Button';
import { CardSegment, ListCard } from '@/components/ui/Card';
import { Column } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow, RowIcon } from '@/components/ui/ListRow';
import { SectionLabel } from '@/components/ui/Section';
import { filterCuresDueBy, listOpenCures } from '@/domain/curing';
import { useFormatter } from '@/hooks/useFormatter';
import { useNow } from '@/hooks/useNow';
import { useLedger } from '@/state/LedgerStoreContext';
import { spacing } from '@/theme/tokens';

import { CureRow } from './CureRow';
import { RatesSection } from './RatesSection';
import { useCuringBoxActions } from './useCuringBoxActions';
import { WorkshopTiles } from './WorkshopTiles';

/** A longer list starts shortened, so that the rates below it stay within reach. */
const SHORT_LIST_LENGTH = 8;

function EmptyCuringBox({ isDueOnly }: { isDueOnly: boolean }): ReactElement {
  return (
    <ListCard>
      <ListRow
        leading={<RowIcon name="hourglass-outline" />}
        title={isDueOnly ? 'Nothing is due today' : 'Nothing is curing'}
        subtitle={
          isDueOnly
            ? 'Every piece in the box needs more time.'
            : 'Set curing days on a step, and the piece appears here.'
        }
      />
    </ListCard>
  );
}

export function WorkshopScreen(): ReactElement {
  const router = useRouter();
  const now = useNow();
  const { formatLongDate } = useFormatter();
  const actions = useCuringBoxActions();
  const allCures = useLedger((ledger) => listOpenCures(ledger.repairs));
  const [view, setView] = useState<'short' | 'all' | 'dueToday'>('short');

  const endOfToday = endOfDay(now);
  const dueCures = filterCuresDueBy(allCures, endOfToday);
  const readyCures = filterCuresDueBy(dueCures, now);
  const cures = { short: allCures.slice(0, SHORT_LIST_LENGTH), all: allCures, dueToday: dueCures }[
    view
  ];
  const isDueOnly = view === 'dueToday';

  return (
    <Screen
      header={
        <Header title="Workshop" subtitle={formatLongDate(now)}>
          <IconButton
            icon="settings-outline"
            label="Settings"
            onPress={() => router.navigate('/settings')}
          />
        </Header>
      }
    >
      <ScreenList
        hasFields
        data={cures}
        keyExtractor={(cure) => cure.step.id}
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === cures.length - 1}>
            <CureRow cure={item} now={now} />
          </CardSegment>
        )}
        ListHeaderComponent={
          <Column gap="md" style={{ paddingBottom: spacing.sm }}>
            <WorkshopTiles
              endOfToday={endOfToday}
              isDueSelected={isDueOnly}
              onPressDue={() => setView(isDueOnly ? 'short' : 'dueToday')}
            />
            <RemindersDeniedNotice />
            <SectionLabel
              title={isDueOnly ? 'Due today or overdue' : 'Curing box'}
              action={
                readyCures.length > 1 && (
                  <Button
                    variant="link"
                    title="Take all out"
                    onPress={() => actions.takeOut(readyCures)}
                  />
                )
              }
            />
          </Column>
        }
        ListEmptyComponent={<EmptyCuringBox isDueOnly={isDueOnly && allCures.length > 0} />}
        ListFooterComponent={
          <Column gap="md" style={{ paddingTop: spacing.md }}>
            {cures.length < allCures.length && (
              <Button
                variant="outlined"
                title={`Show all ${allCures.length} in the box`}
                onPress={() => setView('all')}
              />
            )}
            <RatesSection />
            <RemindersSetting />
          </Column>
        }
      />
    </Screen>
  );
}
