import type { SeamFinish } from '@/domain/progress';
import type { Material } from '@/domain/schema';

export interface MaterialColors {
  base: string;
  highlight: string;
}

/** The gold pair is the one that the vessel assets are drawn in. */
export const SEAM_COLORS: Record<SeamFinish, MaterialColors> = {
  crack: { base: '#0E0C0A', highlight: '#14110D' },
  bound: { base: '#4E2A12', highlight: '#74431F' },
  filled: { base: '#B23A26', highlight: '#DD5B3C' },
  gold: { base: '#C9962E', highlight: '#F7E3A1' },
  silver: { base: '#A9B1BD', highlight: '#FAFCFF' },
  tin: { base: '#8B8D86', highlight: '#D3D4CC' },
};

export const MATERIAL_COLORS: Record<Material, MaterialColors> = {
  rawLacquer: { base: '#5A2F14', highlight: '#9A5B2E' },
  gold: SEAM_COLORS.gold,
  silver: { base: '#9AA4B2', highlight: '#E4E9F0' },
  tin: SEAM_COLORS.tin,
  other: { base: '#5F7F70', highlight: '#9DB5A6' },
};
