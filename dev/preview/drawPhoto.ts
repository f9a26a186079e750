import { createVesselSvg } from '@/illustrations/vesselSvg';

import type { PhotoSubject } from '../fixtures/photoFixtures';

const WIDTH = 900;
const HEIGHT = 675;

/** `frequency` is the grain along x and y. */
const SURFACES = {
  wood: { color: '#8A6240', frequency: '0.003 0.09' },
  linen: { color: '#D8CFBC', frequency: '0.5 0.35' },
};

/** An SVG data URI of a vessel on a table, lit from a window on the left. */
export function drawPhoto({ kind, finish, surface }: PhotoSubject): string {
  const { color, frequency } = SURFACES[surface];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}" viewBox="0 0 ${WIDTH} ${HEIGHT}">
    <filter id="grain">
      <feTurbulence type="fractalNoise" baseFrequency="${frequency}" numOctaves="2"/>
      <feColorMatrix values="0 0 0 0 .16  0 0 0 0 .09  0 0 0 0 .04  .9 0 0 0 -.28"/>
    </filter>
    <filter id="shadow" width="150%" height="150%">
      <feDropShadow dx="26" dy="18" stdDeviation="16" flood-opacity=".5"/>
    </filter>
    <radialGradient id="light" cx=".3" cy=".25" r=".95">
      <stop stop-color="#FFF4DC" stop-opacity=".3"/>
      <stop offset="1" stop-color="#140C04" stop-opacity=".5"/>
    </radialGradient>
    <rect width="100%" height="100%" fill="${color}"/>
    <rect width="100%" height="100%" filter="url(#grain)"/>
    <rect width="100%" height="100%" fill="url(#light)"/>
    <g filter="url(#shadow)">
      <g transform="translate(130 80) scale(3.2)">${createVesselSvg(kind, finish, '')}</g>
    </g>
  </svg>`;
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}
