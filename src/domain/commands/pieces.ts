import { findRepair } from '../ledger';
import { pieceSchema, type Piece, type Repair, type Step, type StepKind } from '../schema';
import { createFailure, createSuccess, type Command } from './command';
import { applyLineChanges, replaceRepair } from './updates';

export type PieceFields = Pick<
  Piece,
  'name' | 'kind' | 'replacementPrice' | 'seamLengthCm' | 'coverPhotoUri' | 'owner' | 'fee'
>;

export interface PieceInput {
  pieceId: string;
  fields: PieceFields;
}

export const createPiece: Command<PieceInput> = (ledger, { pieceId, fields }, context) => {
  if (findRepair(ledger, pieceId)) throw new Error(`pieceId ${pieceId} already exists`);

  const createStep = (kind: StepKind): Step => ({
    id: context.createId(),
    pieceId,
    kind,
    state: 'pending',
    notes: '',
    photoUri: null,
    hours: 0,
    curingStart: null,
    curingDays: 0,
    curingDueAt: null,
    completedCures: [],
    returnDate: null,
    reminderId: null,
    doneAt: null,
  });
  const repair: Repair = {
    piece: pieceSchema.parse({
      ...fields,
      id: pieceId,
      status: 'active',
      createdAt: context.now.toISOString(),
      returnedAt: null,
      ratesAtReturn: null,
    }),
    steps: {
      break: createStep('break'),
      bind: createStep('bind'),
      fill: createStep('fill'),
      powder: createStep('powder'),
      return: createStep('return'),
    },
    materialLines: [],
  };
  return createSuccess({ ...ledger, repairs: [...ledger.repairs, repair] });
};

export const updatePiece: Command<PieceInput> = (ledger, { pieceId, fields }) => {
  const repair = findRepair(ledger, pieceId);
  if (!repair) return createFailure({ code: 'notFound' });
  const piece = pieceSchema.parse({ ...repair.piece, ...fields });
  return createSuccess(replaceRepair(ledger, repair, { ...repair, piece }));
};

export const deletePiece: Command<{ pieceId: string }> = (ledger, { pieceId }) => {
  const repair = findRepair(ledger, pieceId);
  if (!repair) return createFailure({ code: 'notFound' });
  return createSuccess({
    ...ledger,
    repairs: ledger.repairs.filter((candidate) => candidate !== repair),
    jars: applyLineChanges(ledger.jars, repair.materialLines, []),
  });
};
