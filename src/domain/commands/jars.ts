import Big from 'big.js';

import { isJarUsed } from '../jarUsage';
import { findJar } from '../ledger';
import { LIMITS } from '../limits';
import { jarSchema, stockAdjustmentSchema, type Jar, type StockAdjustment } from '../schema';
import { createFailure, createSuccess, type Command } from './command';
import { replaceJar } from './updates';

export type JarFields = Pick<
  Jar,
  | 'material'
  | 'label'
  | 'unit'
  | 'pricePerUnit'
  | 'yieldCmPerUnit'
  | 'lowThreshold'
  | 'restockAmount'
>;

export interface NewJarInput {
  jarId: string;
  fields: JarFields;
  stock: number;
  isSample?: boolean;
}

export interface RestockInput {
  jarId: string;
  quantity: number;
  /** Null keeps the jar's price. */
  pricePerUnit: number | null;
}

type AdjustmentInput = Pick<StockAdjustment, 'jarId' | 'kind' | 'delta' | 'reason'>;

/** The only way, apart from material lines, that stock changes. */
const recordAdjustment: Command<AdjustmentInput> = (ledger, input, { now, createId }) => {
  const jar = findJar(ledger.jars, input.jarId);
  if (!jar) return createFailure({ code: 'notFound' });
  const stock = new Big(jar.stock).plus(input.delta).toNumber();
  if (stock > LIMITS.amount) return createFailure({ code: 'stockLimitExceeded' });

  const adjustment = stockAdjustmentSchema.parse({
    ...input,
    id: createId(),
    at: now.toISOString(),
  });
  return createSuccess({
    ...replaceJar(ledger, jar, { stock }),
    stockAdjustments: [...ledger.stockAdjustments, adjustment],
  });
};

export const createJar: Command<NewJarInput> = (ledger, input, context) => {
  const { jarId, fields, stock, isSample = false } = input;
  if (findJar(ledger.jars, jarId)) throw new Error(`jarId ${jarId} already exists`);
  const jar = jarSchema.parse({ ...fields, id: jarId, stock: 0, archived: false, isSample });
  return recordAdjustment(
    { ...ledger, jars: [...ledger.jars, jar] },
    { jarId, kind: 'opening', delta: stock, reason: 'Opening stock' },
    context,
  );
};

export const updateJar: Command<{ jarId: string; fields: JarFields }> = (
  ledger,
  { jarId, fields },
) => {
  const jar = findJar(ledger.jars, jarId);
  if (!jar) return createFailure({ code: 'notFound' });
  const changesLockedField = fields.material !== jar.material || fields.unit !== jar.unit;
  if (changesLockedField && isJarUsed(ledger.repairs, jarId)) {
    return createFailure({ code: 'jarInUse' });
  }
  return createSuccess(replaceJar(ledger, jar, { ...fields, stock: jar.stock }));
};

export const adjustStock: Command<{ jarId: string; stock: number; reason: string }> = (
  ledger,
  { jarId, stock, reason },
  context,
) => {
  const jar = findJar(ledger.jars, jarId);
  if (!jar) return createFailure({ code: 'notFound' });
  const delta = new Big(stock).minus(jar.stock).toNumber();
  return recordAdjustment(ledger, { jarId, kind: 'correction', delta, reason }, context);
};

export const restockJar: Command<RestockInput> = (ledger, input, context) => {
  const { jarId, quantity, pricePerUnit } = input;
  const jar = findJar(ledger.jars, jarId);
  if (!jar) return createFailure({ code: 'notFound' });
  return recordAdjustment(
    replaceJar(ledger, jar, { pricePerUnit: pricePerUnit ?? jar.pricePerUnit }),
    { jarId, kind: 'restock', delta: quantity, reason: 'Restock' },
    context,
  );
};

export const setJarArchived: Command<{ jarId: string; archived: boolean }> = (
  ledger,
  { jarId, archived },
) => {
  const jar = findJar(ledger.jars, jarId);
  if (!jar) return createFailure({ code: 'notFound' });
  return createSuccess(replaceJar(ledger, jar, { archived }));
};

export const deleteJar: Command<{ jarId: string }> = (ledger, { jarId }) => {
  if (!findJar(ledger.jars, jarId)) return createFailure({ code: 'notFound' });
  if (isJarUsed(ledger.repairs, jarId)) return createFailure({ code: 'jarInUse' });
  return createSuccess({
    ...ledger,
    jars: ledger.jars.filter((jar) => jar.id !== jarId),
    stockAdjustments: ledger.stockAdjustments.filter((adjustment) => adjustment.jarId !== jarId),
  });
};
