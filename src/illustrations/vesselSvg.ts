import type { SeamFinish } from '@/domain/progress';
import type { PieceKind } from '@/domain/schema';

import bowlSvg from '../../assets/vessels/bowl.svg';
import otherSvg from '../../assets/vessels/other.svg';
import plateSvg from '../../assets/vessels/plate.svg';
import vaseSvg from '../../assets/vessels/vase.svg';
import { SEAM_COLORS } from './materialColors';

const VESSEL_SVGS: Record<PieceKind, string> = {
  bowl: bowlSvg,
  plate: plateSvg,
  vase: vaseSvg,
  other: otherSvg,
};

/** The wider, darker stroke that the assets draw under each seam. */
const SEAM_SHADOW = /<path [^>]*stroke="#2A1C08"[^>]*>/g;
const SEAM_WIDTH = /(SeamGradient\)"[^>]*stroke-width=")([\d.]+)/g;
const CRACK_WIDTH_RATIO = 0.6;

/**
 * The bundled drawing of `kind`, whose gold seam is recoloured as `finish`.
 * `idSuffix` must differ between drawings in one document, because SVG ids are global there.
 */
export function createVesselSvg(kind: PieceKind, finish: SeamFinish, idSuffix: string): string {
  const svg = VESSEL_SVGS[kind]
    .replaceAll(SEAM_COLORS.gold.base, SEAM_COLORS[finish].base)
    .replaceAll(SEAM_COLORS.gold.highlight, SEAM_COLORS[finish].highlight);
  const finishedSvg =
    finish === 'crack'
      ? svg
          .replace(SEAM_SHADOW, '')
          .replace(SEAM_WIDTH, (_, prefix, width) => prefix + Number(width) * CRACK_WIDTH_RATIO)
      : svg;
  return finishedSvg.replace(/(id="|url\(#)\w+/g, `$&${idSuffix}`);
}
