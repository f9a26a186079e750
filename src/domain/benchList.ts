import { compareStrings } from './collectionUtils';
import { listRepairCures } from './curing';
import { memoizeByIdentity } from './memoize';
import { getCurrentStepKind, listActiveRepairs } from './progress';
import type { Repair, StepKind } from './schema';
import { searchRepairs } from './search';

export type StatusFilter = 'active' | 'returned' | 'all';

export interface BenchFilter {
  status: StatusFilter;
  stepKind: StepKind | null;
  query: string;
}

/** Sorts after every ISO timestamp. */
const NO_DUE_DATE = '~';

// Both sorts are stable and start from the reversed array, so ties stay newest first.

/** Ready pieces have the earliest due dates, so this order does not depend on the clock. */
const sortActiveRepairs = memoizeByIdentity((repairs: readonly Repair[]): readonly Repair[] =>
  listActiveRepairs(repairs)
    .map((repair) => ({ repair, dueAt: listRepairCures(repair)[0]?.dueAt ?? NO_DUE_DATE }))
    .reverse()
    .sort(
      (left, right) =>
        compareStrings(left.dueAt, right.dueAt) ||
        compareStrings(right.repair.piece.createdAt, left.repair.piece.createdAt),
    )
    .map(({ repair }) => repair),
);

const sortReturnedRepairs = memoizeByIdentity((repairs: readonly Repair[]): readonly Repair[] =>
  repairs
    .filter((repair) => repair.piece.status === 'returned')
    .reverse()
    .sort((left, right) =>
      compareStrings(right.piece.returnedAt ?? '', left.piece.returnedAt ?? ''),
    ),
);

const sortAllRepairs = memoizeByIdentity((repairs: readonly Repair[]): readonly Repair[] =>
  sortActiveRepairs(repairs).concat(sortReturnedRepairs(repairs)),
);

const SORTERS = { active: sortActiveRepairs, returned: sortReturnedRepairs, all: sortAllRepairs };

export function listBenchRepairs(
  repairs: readonly Repair[],
  { status, stepKind, query }: BenchFilter,
): readonly Repair[] {
  const sortedRepairs = SORTERS[status](repairs);
  const repairsAtStep =
    stepKind === null
      ? sortedRepairs
      : sortedRepairs.filter((repair) => getCurrentStepKind(repair) === stepKind);
  return searchRepairs(repairsAtStep, query);
}
