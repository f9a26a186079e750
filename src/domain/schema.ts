import * as z from 'zod';

import { LIMITS } from './limits';

export const PIECE_KINDS = ['bowl', 'plate', 'vase', 'other'] as const;
export const STEP_KINDS = ['break', 'bind', 'fill', 'powder', 'return'] as const;
export const METALS = ['tin', 'silver', 'gold'] as const;
export const MATERIALS = ['rawLacquer', 'gold', 'silver', 'tin', 'other'] as const;
export const UNITS = ['g', 'ml'] as const;
export const APPEARANCES = ['system', 'light', 'dark'] as const;

export type PieceKind = (typeof PIECE_KINDS)[number];
export type StepKind = (typeof STEP_KINDS)[number];
export type Metal = (typeof METALS)[number];
export type Material = (typeof MATERIALS)[number];
export type Unit = (typeof UNITS)[number];
export type Appearance = (typeof APPEARANCES)[number];

/** A photo is referenced by its path relative to the document directory. */
export const PHOTO_PATH_PATTERN = /^photos\/[\w-]{1,64}\.jpg$/;

/** Counts code points, as the forms do. The first test spares most texts the slower count. */
function createTextSchema(codePointLimit: number): z.ZodString {
  return z
    .string()
    .refine(
      (text) => text.length <= codePointLimit || [...text].length <= codePointLimit,
      `Text exceeds ${codePointLimit} code points`,
    );
}

// An id is a route segment, and must not grow when it is encoded as JSON or UTF-8.
const id = z.string().regex(/^[\w-]{1,64}$/);
const amount = z.number().nonnegative();
// One fixed-width UTC form, so that timestamps sort as strings.
const timestamp = z.iso.datetime({ precision: 3 });
const calendarDate = z.iso.date();
const photoPath = z.string().regex(PHOTO_PATH_PATTERN);
const curingDays = z.int().min(0).max(LIMITS.curingDays);

const ratesSchema = z.object({ hourlyWage: amount, dailyCuringCost: amount });

const cureSchema = z.object({ curingStart: timestamp.nullable(), curingDays });

export const pieceSchema = z.object({
  id,
  name: createTextSchema(LIMITS.nameLength).min(1),
  kind: z.enum(PIECE_KINDS),
  replacementPrice: amount,
  seamLengthCm: amount.nullable(),
  coverPhotoUri: photoPath.nullable(),
  owner: createTextSchema(LIMITS.nameLength),
  fee: amount.nullable(),
  status: z.enum(['active', 'returned']),
  createdAt: timestamp,
  returnedAt: calendarDate.nullable(),
  ratesAtReturn: ratesSchema.nullable(),
});

export const stepSchema = z.object({
  id,
  pieceId: id,
  kind: z.enum(STEP_KINDS),
  state: z.enum(['pending', 'inProgress', 'done']),
  notes: createTextSchema(LIMITS.notesLength),
  photoUri: photoPath.nullable(),
  hours: amount.max(LIMITS.hours),
  curingStart: timestamp.nullable(),
  curingDays,
  curingDueAt: timestamp.nullable(),
  completedCures: z.array(cureSchema).max(LIMITS.completedCuresPerStep),
  /** Return step only. Keeps a chosen date while the step is still open. */
  returnDate: calendarDate.nullable(),
  reminderId: id.nullable(),
  doneAt: timestamp.nullable(),
});

export const materialLineSchema = z.object({
  id,
  stepId: id,
  jarId: id,
  quantity: z.number().positive(),
  unitPriceAtSave: amount,
  createdAt: timestamp,
});

export const jarSchema = z.object({
  id,
  material: z.enum(MATERIALS),
  label: createTextSchema(LIMITS.nameLength).min(1),
  unit: z.enum(UNITS),
  stock: amount,
  pricePerUnit: amount,
  yieldCmPerUnit: z.number().positive(),
  lowThreshold: amount,
  restockAmount: amount,
  archived: z.boolean(),
  isSample: z.boolean(),
});

export const stockAdjustmentSchema = z.object({
  id,
  jarId: id,
  kind: z.enum(['opening', 'restock', 'correction']),
  delta: z.number(),
  reason: createTextSchema(LIMITS.reasonLength).min(1),
  at: timestamp,
});

export const settingsSchema = ratesSchema.extend({
  currencySymbol: createTextSchema(LIMITS.currencySymbolLength),
  currencyFractionDigits: z.literal([0, 2]),
  appearance: z.enum(APPEARANCES),
  remindersOn: z.boolean(),
  trackingAsked: z.boolean(),
  lastBackupAt: timestamp.nullable(),
});

export type Rates = Readonly<z.infer<typeof ratesSchema>>;
export type Cure = Readonly<z.infer<typeof cureSchema>>;
export type Piece = Readonly<z.infer<typeof pieceSchema>>;
export type Step = Readonly<z.infer<typeof stepSchema>>;
export type MaterialLine = Readonly<z.infer<typeof materialLineSchema>>;
export type Jar = Readonly<z.infer<typeof jarSchema>>;
export type StockAdjustment = Readonly<z.infer<typeof stockAdjustmentSchema>>;
export type Settings = Readonly<z.infer<typeof settingsSchema>>;

/**
 * A piece with its steps and material lines. A command replaces only the Repair it changes, so
 * object identity tells storage, selectors and list rows what is unchanged.
 */
export interface Repair {
  readonly piece: Piece;
  readonly steps: Readonly<Record<StepKind, Step>>;
  readonly materialLines: readonly MaterialLine[];
}

/** The in-memory ledger. Every array is immutable and in order of creation. */
export interface Ledger {
  readonly repairs: readonly Repair[];
  readonly jars: readonly Jar[];
  readonly stockAdjustments: readonly StockAdjustment[];
  readonly settings: Settings;
}
