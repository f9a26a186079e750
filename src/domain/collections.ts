import * as z from 'zod';

import { groupBy } from './collectionUtils';
import { listSteps } from './ledger';
import {
  jarSchema,
  materialLineSchema,
  pieceSchema,
  settingsSchema,
  stepSchema,
  stockAdjustmentSchema,
  type Ledger,
  type MaterialLine,
  type Piece,
  type Repair,
  type Step,
} from './schema';

/** The version of the stored and backed-up collections. See docs/data-formats.md. */
export const FORMAT_VERSION = 1;

/**
 * Compiled, because every launch validates every row, and without a JIT zod's interpreted parser
 * takes several times longer. It accepts the same input and reports the same issues.
 */
export const collectionsSchema = z.compile(
  z.object({
    pieces: z.array(pieceSchema),
    steps: z.array(stepSchema),
    materialLines: z.array(materialLineSchema),
    jars: z.array(jarSchema),
    stockAdjustments: z.array(stockAdjustmentSchema),
    settings: settingsSchema,
  }),
);

/** The ledger as it is stored: one flat array of rows per collection. */
export type Collections = z.infer<typeof collectionsSchema>;

export function flattenLedger(ledger: Ledger): Collections {
  return {
    pieces: ledger.repairs.map((repair) => repair.piece),
    steps: ledger.repairs.flatMap(listSteps),
    materialLines: ledger.repairs.flatMap((repair) => repair.materialLines),
    jars: [...ledger.jars],
    stockAdjustments: [...ledger.stockAdjustments],
    settings: ledger.settings,
  };
}

function assembleSteps(piece: Piece, steps: readonly Step[]): Repair['steps'] {
  const stepsByKind: Partial<Record<Step['kind'], Step>> = {};
  for (const step of steps) stepsByKind[step.kind] = step;
  if (steps.length !== 5 || Object.keys(stepsByKind).length !== 5) {
    throw new Error(`Piece ${piece.id} does not have exactly one step of each kind`);
  }
  return stepsByKind as Repair['steps'];
}

/** The inverse of `flattenLedger`. Throws if a row references a row that does not exist. */
export function assembleLedger(collections: Collections): Ledger {
  const { pieces, steps, materialLines, jars, stockAdjustments, settings } = collections;

  const jarIds = new Set(jars.map((jar) => jar.id));
  const orphanRow = [...materialLines, ...stockAdjustments].find((row) => !jarIds.has(row.jarId));
  if (orphanRow) throw new Error(`Row ${orphanRow.id} references missing jar ${orphanRow.jarId}`);

  const stepsByPieceId = groupBy(steps, (step) => step.pieceId);
  const linesByStepId = groupBy(materialLines, (line) => line.stepId);
  let assembledLineCount = 0;
  const repairs = pieces.map((piece): Repair => {
    const pieceSteps = stepsByPieceId.get(piece.id) ?? [];
    const pieceLines: MaterialLine[] = pieceSteps.flatMap(
      (step) => linesByStepId.get(step.id) ?? [],
    );
    assembledLineCount += pieceLines.length;
    return { piece, steps: assembleSteps(piece, pieceSteps), materialLines: pieceLines };
  });

  if (stepsByPieceId.size !== pieces.length) {
    throw new Error(`Steps reference ${stepsByPieceId.size} pieces, expected ${pieces.length}`);
  }
  if (assembledLineCount !== materialLines.length) {
    throw new Error(
      `Steps hold ${assembledLineCount} material lines, expected ${materialLines.length}`,
    );
  }
  return { repairs, jars, stockAdjustments, settings };
}
