import Big from 'big.js';

import type { Collections } from '@/domain/collections';
import { groupBy } from '@/domain/collectionUtils';
import { LIMITS } from '@/domain/limits';
import type { Ledger } from '@/domain/schema';

import { BackupError } from './BackupError';

function assertUniqueIds(collections: Collections): void {
  const { pieces, steps, materialLines, jars, stockAdjustments } = collections;
  for (const [name, rows] of Object.entries({
    pieces,
    steps,
    materialLines,
    jars,
    stockAdjustments,
  })) {
    const ids = new Set<string>();
    for (const { id } of rows) {
      if (ids.has(id)) {
        throw new BackupError({ code: 'invalidLedger', detail: `${name} has the id ${id} twice` });
      }
      ids.add(id);
    }
  }
}

function assertStatusMatchesReturnStep({ repairs }: Ledger): void {
  for (const { piece, steps } of repairs) {
    const isReturned = piece.status === 'returned';
    if (isReturned !== (steps.return.state === 'done') || isReturned !== !!piece.returnedAt) {
      const detail = `Piece ${piece.id} has status ${piece.status}, which its return step or returnedAt contradicts`;
      throw new BackupError({ code: 'invalidLedger', detail });
    }
  }
}

/** More lines than a form can save could make a storage page too large for Android to read. */
function assertLineCounts({ materialLines }: Collections): void {
  for (const [stepId, lines] of groupBy(materialLines, (line) => line.stepId)) {
    if (lines.length > LIMITS.materialLinesPerStep) {
      const detail = `Step ${stepId} has ${lines.length} material lines, at most ${LIMITS.materialLinesPerStep} allowed`;
      throw new BackupError({ code: 'invalidLedger', detail });
    }
  }
}

function assertStockMatchesHistory({ jars, stockAdjustments, materialLines }: Collections): void {
  const balances = new Map<string, Big>();
  function addToBalance(jarId: string, delta: number): void {
    balances.set(jarId, Big(delta).plus(balances.get(jarId) ?? 0));
  }
  for (const { jarId, delta } of stockAdjustments) addToBalance(jarId, delta);
  for (const { jarId, quantity } of materialLines) addToBalance(jarId, -quantity);

  const jar = jars.find(({ id, stock }) => !Big(stock).eq(balances.get(id) ?? 0));
  if (jar) throw new BackupError({ code: 'stockMismatch', jarLabel: jar.label });
}

/** Checks the invariants that commands maintain and that a row's schema cannot express. */
export function assertConsistency(ledger: Ledger, collections: Collections): void {
  assertUniqueIds(collections);
  assertStatusMatchesReturnStep(ledger);
  assertLineCounts(collections);
  assertStockMatchesHistory(collections);
}
