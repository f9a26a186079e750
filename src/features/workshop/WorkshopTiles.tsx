import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { Amount } from '@/components/ui/Amount';
import { TouchableCard } from '@/components/ui/Card';
import { EqualColumns } from '@/components/ui/EqualColumns';
import { SplitRow } from '@/components/ui/Flex';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { countPiecesDueBy } from '@/domain/curing';
import { listActiveRepairs } from '@/domain/progress';
import { isLowStock } from '@/domain/stock';
import { useLedger } from '@/state/LedgerStoreContext';
import type { Tone } from '@/theme/palettes';
import { spacing } from '@/theme/tokens';
import { createStylesHook } from '@/theme/useTheme';

interface TileProps {
  title: string;
  count: number;
  icon: IconName;
  /** The colour of a count above 0. */
  tone?: Tone;
  isSelected?: boolean;
  onPress: () => void;
}

function Tile({ title, count, icon, tone, isSelected, onPress }: TileProps): ReactElement {
  const styles = useStyles();
  const color = count > 0 ? tone : undefined;
  return (
    <TouchableCard
      label={`${title}, ${count}`}
      aria-expanded={isSelected}
      onPress={() => onPress()}
      style={[styles.tile, isSelected && styles.selectedTile]}
    >
      <SplitRow gap="none">
        <Amount size="medium" value={String(count)} color={color} />
        <Icon name={icon} size={18} color={color ?? 'muted'} />
      </SplitRow>
      <Text variant="secondary" color="secondary">
        {title}
      </Text>
    </TouchableCard>
  );
}

interface WorkshopTilesProps {
  endOfToday: Date;
  isDueSelected: boolean;
  onPressDue: () => void;
}

export function WorkshopTiles({
  endOfToday,
  isDueSelected,
  onPressDue,
}: WorkshopTilesProps): ReactElement {
  const router = useRouter();
  const activeCount = useLedger((ledger) => listActiveRepairs(ledger.repairs).length);
  const dueCount = useLedger((ledger) => countPiecesDueBy(ledger.repairs, endOfToday));
  const lowJarCount = useLedger((ledger) => ledger.jars.filter(isLowStock).length);
  return (
    <EqualColumns minimumWidth={84}>
      <Tile
        title="On the bench"
        count={activeCount}
        icon="brush-outline"
        onPress={() => router.navigate('/?status=active')}
      />
      <Tile
        title="Due today"
        count={dueCount}
        icon="hourglass-outline"
        tone="success"
        isSelected={isDueSelected}
        onPress={onPressDue}
      />
      <Tile
        title={lowJarCount === 1 ? 'Low jar' : 'Low jars'}
        count={lowJarCount}
        icon="flask-outline"
        tone="warning"
        onPress={() => router.navigate('/shelf?filter=low')}
      />
    </EqualColumns>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: { flexGrow: 1, gap: spacing.xxs, padding: spacing.md },
  selectedTile: { borderColor: colors.success, backgroundColor: colors.successTint },
}));
