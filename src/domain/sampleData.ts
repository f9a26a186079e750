import type { Jar, Material, Piece, StepKind } from './schema';

export interface SampleJar {
  fields: Omit<Jar, 'id' | 'stock' | 'archived' | 'isSample'>;
  stock: number;
}

interface SampleStep {
  stepKind: StepKind;
  isDone: boolean;
  /** When work on the step began. */
  daysAgo: number;
  notes: string;
  hours: number;
  /** The curing days of each coat, in order. */
  coatDays: number[];
  quantities: [Material, number][];
}

export interface SamplePiece {
  fields: Pick<Piece, 'name' | 'kind' | 'replacementPrice' | 'seamLengthCm'>;
  steps: SampleStep[];
}

// prettier-ignore
export const SAMPLE_JARS: readonly SampleJar[] = [
  { stock: 30, fields: { material: 'rawLacquer', label: 'Sample ki-urushi', unit: 'g', pricePerUnit: 0.8, yieldCmPerUnit: 40, lowThreshold: 5, restockAmount: 30 } },
  { stock: 0.3, fields: { material: 'gold', label: 'Sample gold powder', unit: 'g', pricePerUnit: 320, yieldCmPerUnit: 700, lowThreshold: 0.1, restockAmount: 0.3 } },
  { stock: 2, fields: { material: 'silver', label: 'Sample silver powder', unit: 'g', pricePerUnit: 12, yieldCmPerUnit: 840, lowThreshold: 0.3, restockAmount: 2 } },
  { stock: 10, fields: { material: 'tin', label: 'Sample tin powder', unit: 'g', pricePerUnit: 1, yieldCmPerUnit: 600, lowThreshold: 1, restockAmount: 10 } },
];

// prettier-ignore
export const SAMPLE_PIECES: readonly SamplePiece[] = [
  {
    fields: { name: 'Indigo dinner plate', kind: 'plate', replacementPrice: 120, seamLengthCm: 32 },
    steps: [
      { stepKind: 'break', isDone: true, daysAgo: 60, notes: 'Knocked off the drying rack. Four shards.', hours: 0.25, coatDays: [], quantities: [] },
      { stepKind: 'bind', isDone: true, daysAgo: 58, notes: 'Mugi-urushi, held with tape.', hours: 1, coatDays: [14], quantities: [['rawLacquer', 1.5]] },
      { stepKind: 'fill', isDone: true, daysAgo: 43, notes: 'Sabi in the chips, then one middle coat.', hours: 1.25, coatDays: [7, 3], quantities: [['rawLacquer', 1.2]] },
      { stepKind: 'powder', isDone: true, daysAgo: 31, notes: 'Gold over red lacquer.', hours: 0.75, coatDays: [7], quantities: [['rawLacquer', 0.3], ['gold', 0.05]] },
      { stepKind: 'return', isDone: true, daysAgo: 10, notes: 'Back on the table.', hours: 0, coatDays: [], quantities: [] },
    ],
  },
  {
    fields: { name: 'Celadon tea bowl', kind: 'bowl', replacementPrice: 140, seamLengthCm: 42 },
    steps: [
      { stepKind: 'break', isDone: true, daysAgo: 33, notes: 'Slipped in the sink. Three shards.', hours: 0.25, coatDays: [], quantities: [] },
      { stepKind: 'bind', isDone: true, daysAgo: 32, notes: 'Mugi-urushi, taped overnight.', hours: 1, coatDays: [14], quantities: [['rawLacquer', 1.2]] },
      { stepKind: 'fill', isDone: true, daysAgo: 17, notes: 'Sabi, then two middle coats.', hours: 1.5, coatDays: [7, 3, 3], quantities: [['rawLacquer', 1.8]] },
      { stepKind: 'powder', isDone: false, daysAgo: 4, notes: 'Silver over a thin ground coat.', hours: 0.75, coatDays: [7], quantities: [['rawLacquer', 0.4], ['silver', 0.05]] },
    ],
  },
  {
    fields: { name: 'Plum bud vase', kind: 'vase', replacementPrice: 65, seamLengthCm: 18 },
    steps: [],
  },
];
