import Big from 'big.js';
import { unparse } from 'papaparse';

import { calculateRepairCost, getVerdict } from '@/domain/cost';
import { formatCalendarDate } from '@/domain/dates';
import { getCurrentStepKind, getPowderMetal } from '@/domain/progress';
import type { Ledger, Repair } from '@/domain/schema';
import { MATERIAL_LABELS, PIECE_KIND_LABELS, STEP_LABELS, VERDICT_LABELS } from '@/text/labels';

/** Excel reads a CSV file as UTF-8 only if it starts with this. */
const BYTE_ORDER_MARK = '\ufeff';

/** Wider than papaparse's own pattern: Japanese Excel also evaluates the full-width signs. */
const FORMULA_START = /^\s*[=+\-@＝＋－＠]/;

type Cell = string | number | null;

const COLUMN_NAMES = [
  'Name',
  'Kind',
  'Step',
  'Added',
  'Returned',
  'Metal',
  'Seam length (cm)',
  'Hours',
  'Curing days',
  'Currency',
  'Materials',
  'Labour',
  'Curing',
  'Total',
  'Replacement price',
  'Verdict',
  'Owner',
  'Fee',
] as const;

type Row = Record<(typeof COLUMN_NAMES)[number], Cell>;

function createRow(repair: Repair, { jars, settings }: Ledger): Row {
  const { piece } = repair;
  const cost = calculateRepairCost(repair, settings);
  const stepKind = getCurrentStepKind(repair);
  const metal = getPowderMetal(repair, jars);
  return {
    Name: piece.name,
    Kind: PIECE_KIND_LABELS[piece.kind],
    Step: stepKind ? STEP_LABELS[stepKind] : 'Returned',
    Added: formatCalendarDate(new Date(piece.createdAt)),
    Returned: piece.returnedAt,
    Metal: metal && MATERIAL_LABELS[metal],
    'Seam length (cm)': piece.seamLengthCm,
    Hours: cost.hours,
    'Curing days': cost.curingDays,
    Currency: settings.currencySymbol,
    Materials: cost.materials,
    Labour: cost.labour,
    Curing: cost.curing,
    Total: cost.total,
    'Replacement price': piece.replacementPrice,
    Verdict: VERDICT_LABELS[getVerdict(cost.total, piece.replacementPrice)],
    Owner: piece.owner,
    Fee: piece.fee,
  };
}

/** Where `decimalSeparator` is a comma, Excel expects it in numbers and `;` between cells. */
export function createPiecesCsv(ledger: Ledger, decimalSeparator: string): string {
  const usesDecimalComma = decimalSeparator === ',';

  function formatCell(cell: Cell): string | null {
    if (typeof cell !== 'number') return cell;
    const digits = new Big(cell).toFixed();
    return usesDecimalComma ? digits.replace('.', ',') : digits;
  }

  const rows = ledger.repairs.map((repair) => {
    const row = createRow(repair, ledger);
    return COLUMN_NAMES.map((name) => formatCell(row[name]));
  });
  const csv = unparse([[...COLUMN_NAMES], ...rows], {
    delimiter: usesDecimalComma ? ';' : ',',
    escapeFormulae: FORMULA_START,
  });
  return BYTE_ORDER_MARK + csv;
}
