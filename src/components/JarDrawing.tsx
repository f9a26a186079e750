import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { ClipPath, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import type { Jar, Material } from '@/domain/schema';
import { calculateFillLevel } from '@/domain/stock';
import { MATERIAL_COLORS } from '@/illustrations/materialColors';
import { useLedger } from '@/state/LedgerStoreContext';
import { useTheme } from '@/theme/useTheme';

import { useSvgId } from './Vessel';

const GLASS_OUTLINE =
  'M13 9v2.5C13 14 5 14.5 5 20v21a5 5 0 0 0 5 5h20a5 5 0 0 0 5-5V20c0-5.5-8-6-8-8.5V9';
const GLASS_BOTTOM = 46;
const FULL_HEIGHT = 27;
/** The last trace of powder stays visible. */
const MINIMUM_HEIGHT = 2.5;

interface JarDrawingProps {
  material: Material;
  /** From 0 to 1. */
  level: number;
  height: number;
}

export function JarDrawing({ material, level, height }: JarDrawingProps): ReactElement {
  const { colors } = useTheme();
  const id = useSvgId();
  const { base, highlight } = MATERIAL_COLORS[material];
  const contentHeight = level === 0 ? 0 : Math.max(MINIMUM_HEIGHT, level * FULL_HEIGHT);
  return (
    <View aria-hidden>
      <Svg viewBox="0 0 40 48" width={(height * 40) / 48} height={height}>
        <Defs>
          <LinearGradient id={`${id}Fill`} x1="0" y1="0" x2="1" y2="1">
            <Stop offset={0} stopColor={highlight} />
            <Stop offset={1} stopColor={base} />
          </LinearGradient>
          <ClipPath id={`${id}Clip`}>
            <Path d={GLASS_OUTLINE} />
          </ClipPath>
        </Defs>
        <Rect
          y={GLASS_BOTTOM - contentHeight}
          width={40}
          height={contentHeight}
          fill={`url(#${id}Fill)`}
          clipPath={`url(#${id}Clip)`}
        />
        <Path d={GLASS_OUTLINE} fill="none" stroke={colors.muted} strokeWidth={1.4} />
        <Path
          d="M9.5 22v12"
          stroke={colors.thumb}
          strokeOpacity={0.35}
          strokeWidth={1.6}
          strokeLinecap="round"
        />
        <Rect x={10.5} y={2} width={19} height={7} rx={2.2} fill={colors.muted} />
      </Svg>
    </View>
  );
}

/** A jar on the shelf, filled to its present level. */
export function StockedJarDrawing({ jar, height }: { jar: Jar; height: number }): ReactElement {
  const level = useLedger((ledger) => calculateFillLevel(jar, ledger.stockAdjustments));
  return <JarDrawing material={jar.material} level={level} height={height} />;
}
