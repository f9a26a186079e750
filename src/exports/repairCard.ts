import { parseISO } from 'date-fns/parseISO';

import { calculateRepairCost, type RepairCost } from '@/domain/cost';
import { listSteps } from '@/domain/ledger';
import { getPowderMetal } from '@/domain/progress';
import type { Ledger, Repair, Step } from '@/domain/schema';
import { formatCount, type Formatter } from '@/text/formatter';
import { MATERIAL_LABELS, STEP_LABELS, STEP_STATE_LABELS } from '@/text/labels';

/** `formatDate` omits the year of its `now`. A card is kept for years, so it always has one. */
const DISTANT_PAST = new Date(0);

export interface CardFact {
  label: string;
  value: string;
}

export interface CardStep {
  name: string;
  /** The date on which it was done, else its state. */
  status: string;
  isDone: boolean;
  notes: string;
}

/** The card's text, unescaped. */
export interface RepairCard {
  title: string;
  subtitle: string;
  facts: CardFact[];
  steps: CardStep[];
  /** Empty unless the user includes costs. */
  costs: CardFact[];
}

export interface RepairCardInput extends Pick<Ledger, 'jars' | 'settings'> {
  repair: Repair;
  formatter: Formatter;
  includesCosts: boolean;
}

function formatCardDate(isoDate: string, formatter: Formatter): string {
  return formatter.formatDate(parseISO(isoDate), DISTANT_PAST);
}

function describeStep(step: Step, formatter: Formatter): CardStep {
  const isDone = step.state === 'done';
  const date = isDone ? (step.returnDate ?? step.doneAt) : null;
  return {
    name: STEP_LABELS[step.kind],
    status: date ? formatCardDate(date, formatter) : STEP_STATE_LABELS[step.state],
    isDone,
    notes: step.notes.trim().replace(/\s*\n\s*/g, '\n'),
  };
}

function formatSubtitle({ piece }: Repair, formatter: Formatter): string {
  const action = piece.returnedAt ? 'Mended by hand' : 'Being mended by hand';
  const owner = piece.owner ? ` for ${piece.owner}` : '';
  const date = piece.returnedAt ? ` · Returned ${formatCardDate(piece.returnedAt, formatter)}` : '';
  return action + owner + date;
}

function listFacts({ repair, jars, formatter }: RepairCardInput, cost: RepairCost): CardFact[] {
  const metal = getPowderMetal(repair, jars);
  const { seamLengthCm } = repair.piece;
  const hoursUnit = cost.hours === 1 ? 'hour' : 'hours';
  const facts = [
    metal && { label: 'Metal', value: MATERIAL_LABELS[metal] },
    seamLengthCm && { label: 'Seam', value: `${formatter.formatNumber(seamLengthCm)} cm` },
    cost.hours && {
      label: 'Handwork',
      value: `${formatter.formatNumber(cost.hours)} ${hoursUnit}`,
    },
    cost.curingDays && { label: 'Curing', value: formatCount(cost.curingDays, 'day') },
  ];
  return facts.filter((fact) => !!fact);
}

function listCosts(
  { materials, labour, curing, total }: RepairCost,
  formatter: Formatter,
): CardFact[] {
  const formatAmount = formatter.createColumnFormatter([materials, labour, curing, total]);
  return [
    { label: 'Materials', value: formatAmount(materials) },
    { label: 'Labour', value: formatAmount(labour) },
    { label: 'Curing', value: formatAmount(curing) },
    { label: 'Total', value: formatAmount(total) },
  ];
}

export function createRepairCard(input: RepairCardInput): RepairCard {
  const { repair, settings, formatter, includesCosts } = input;
  const cost = calculateRepairCost(repair, settings);
  return {
    title: repair.piece.name,
    subtitle: formatSubtitle(repair, formatter),
    facts: listFacts(input, cost),
    steps: listSteps(repair).map((step) => describeStep(step, formatter)),
    costs: includesCosts ? listCosts(cost, formatter) : [],
  };
}
