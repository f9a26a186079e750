import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { getSeamFinish } from '@/domain/progress';
import type { Repair } from '@/domain/schema';
import { useLedger } from '@/state/LedgerStoreContext';
import { radius } from '@/theme/tokens';
import { createStylesHook } from '@/theme/useTheme';

import { Photo } from './Photo';
import { Vessel } from './Vessel';

/** The rounded square at the start of a row. */
export function Thumbnail({ size, children }: { size: number; children: ReactNode }): ReactElement {
  return (
    <View aria-hidden style={[useStyles().thumbnail, { width: size, height: size }]}>
      {children}
    </View>
  );
}

/** The cover photo, or else the vessel with its seam at the present stage of the repair. */
export function PieceThumbnail({ repair, size }: { repair: Repair; size: number }): ReactElement {
  const { kind, coverPhotoUri } = repair.piece;
  const finish = useLedger((ledger) => getSeamFinish(repair, ledger.jars));
  const vessel = <Vessel kind={kind} finish={finish} width={size * 1.08} />;
  return (
    <Thumbnail size={size}>
      {coverPhotoUri === null ? vessel : <Photo photoPath={coverPhotoUri} placeholder={vessel} />}
    </Thumbnail>
  );
}

const useStyles = createStylesHook((colors) => ({
  thumbnail: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.md,
    backgroundColor: colors.inset,
  },
}));
