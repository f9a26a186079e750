import fc from 'fast-check';

import { applyCureChanges, planOneMoreDay, planTakeOut } from '@/domain/commands/cures';
import * as jarCommands from '@/domain/commands/jars';
import { createPiece, deletePiece, updatePiece } from '@/domain/commands/pieces';
import { loadSampleBench } from '@/domain/commands/sampleBench';
import { updateSettings } from '@/domain/commands/settings';
import { listOpenCures, startNextCoat } from '@/domain/curing';
import { MATERIALS, STEP_KINDS } from '@/domain/schema';

import { createFakeId } from '../../dev/fakes/createFakeId';
import { JAR_FIELDS, PIECE_FIELDS } from '../ledgerFixture';
import type { Simulation } from './simulation';

const HOUR_MS = 3_600_000;

export interface Action {
  run(simulation: Simulation): Promise<void> | void;
  /** What fast-check prints in a counterexample. */
  toString(): string;
}

function defineAction<Input>(
  name: string,
  model: { [Key in keyof Input]: fc.Arbitrary<Input[Key]> },
  run: (simulation: Simulation, input: Input) => Promise<void> | void,
): fc.Arbitrary<Action> {
  return fc.record(model).map((input) => ({
    run: (simulation) => run(simulation, input as Input),
    toString: () => `${name}(${JSON.stringify(input)})`,
  }));
}

function createDecimal(minimumUnits: number, maximumUnits: number, decimalCount: number) {
  return fc
    .integer({ min: minimumUnits, max: maximumUnits })
    .map((units) => Number(`${units}e-${decimalCount}`));
}

/** Selects an existing record by `index` modulo their count. */
const index = fc.nat(20);
const quantity = fc.oneof(createDecimal(1, 9, 1), createDecimal(1, 20_000, 4));
const stock = fc.oneof(createDecimal(0, 30, 1), createDecimal(0, 9_999_999_990_000, 4));
const money = createDecimal(0, 50_000, 2);
const unitPrice = fc.oneof(money, fc.double({ min: 0, max: 20_000, noNaN: true }));
// Few names, so that pieces often share one.
const name = fc.constantFrom('Tea bowl', '茶碗');
const stepKind = fc.constantFrom(...STEP_KINDS);
const curingStepKind = fc.constantFrom('bind', 'fill', 'powder');
const curingDays = fc.oneof(fc.nat(2), fc.nat(60));

const saveLines = defineAction(
  'saveLines',
  { index, stepKind, lines: fc.array(fc.tuple(index, quantity), { maxLength: 3 }) },
  (app, input) =>
    app.saveStep(input.index, input.stepKind, {
      lines: input.lines.map(([jarIndex, value]) => [app.getJarId(jarIndex), value]),
    }),
);

const saveCure = defineAction(
  'saveCure',
  { index, stepKind: curingStepKind, curingDays, offsetHours: fc.constantFrom(0, 0, -72, 5) },
  (app, input) =>
    app.saveStep(input.index, input.stepKind, {
      curingStart: new Date(Date.now() + input.offsetHours * HOUR_MS).toISOString(),
      curingDays: input.curingDays,
    }),
);

const stepActions = [
  defineAction(
    'saveStep',
    {
      index,
      stepKind,
      action: fc.constantFrom('save', 'markDone', 'reopen'),
      notes: fc.string({ unit: 'binary' }),
      hours: fc.nat(40).map((quarterCount) => quarterCount / 4),
    },
    (app, { index: pieceIndex, stepKind: kind, ...changes }) =>
      app.saveStep(pieceIndex, kind, changes),
  ),
  defineAction('startNextCoat', { index }, (app, input) => {
    const cure = app.selectItem(listOpenCures(app.ledger.repairs), input.index);
    if (!cure) return;
    const pieceIndex = app.ledger.repairs.indexOf(cure.repair);
    return app.saveStep(pieceIndex, cure.step.kind, startNextCoat(cure.step, new Date()));
  }),
  defineAction('changeCure', { index, isTakeOut: fc.boolean() }, (app, input) => {
    const cure = app.selectItem(listOpenCures(app.ledger.repairs), input.index);
    const change = cure && (input.isTakeOut ? planTakeOut(cure) : planOneMoreDay(cure, new Date()));
    if (change) return app.executeCommand(applyCureChanges, [change]);
  }),
];

const pieceActions = [
  defineAction('createPiece', { name }, (app, fields) =>
    app.executeCommand(createPiece, {
      pieceId: createFakeId(),
      fields: { ...PIECE_FIELDS, ...fields },
    }),
  ),
  defineAction('renamePiece', { index, name }, (app, input) =>
    app.executeCommand(updatePiece, {
      pieceId: app.getPieceId(input.index),
      fields: { ...PIECE_FIELDS, name: input.name },
    }),
  ),
  defineAction('deletePiece', { index }, (app, input) =>
    app.executeCommand(deletePiece, { pieceId: app.getPieceId(input.index) }),
  ),
  defineAction('loadSampleBench', {}, (app) => app.executeCommand(loadSampleBench, undefined)),
];

const jarActions = [
  defineAction(
    'createJar',
    { stock, material: fc.constantFrom(...MATERIALS), pricePerUnit: unitPrice },
    (app, { stock: openingStock, ...fields }) =>
      app.executeCommand(jarCommands.createJar, {
        jarId: createFakeId(),
        stock: openingStock,
        fields: { ...JAR_FIELDS, ...fields },
      }),
  ),
  defineAction('repriceJar', { index, pricePerUnit: unitPrice }, (app, input) => {
    const jar = app.selectItem(app.ledger.jars, input.index);
    if (!jar) return;
    const fields = { ...jar, pricePerUnit: input.pricePerUnit };
    return app.executeCommand(jarCommands.updateJar, { jarId: jar.id, fields });
  }),
  defineAction('adjustStock', { index, stock }, (app, input) =>
    app.executeCommand(jarCommands.adjustStock, {
      ...input,
      jarId: app.getJarId(input.index),
      reason: 'Weighed',
    }),
  ),
  defineAction(
    'restockJar',
    { index, quantity, pricePerUnit: fc.option(unitPrice) },
    (app, input) =>
      app.executeCommand(jarCommands.restockJar, { ...input, jarId: app.getJarId(input.index) }),
  ),
  defineAction('setJarArchived', { index, archived: fc.boolean() }, (app, input) =>
    app.executeCommand(jarCommands.setJarArchived, { ...input, jarId: app.getJarId(input.index) }),
  ),
  defineAction('deleteJar', { index }, (app, input) =>
    app.executeCommand(jarCommands.deleteJar, { jarId: app.getJarId(input.index) }),
  ),
];

const changeSettings = defineAction(
  'updateSettings',
  {
    hourlyWage: money,
    dailyCuringCost: money,
    currencyFractionDigits: fc.constantFrom(0, 2),
    remindersOn: fc.constantFrom(true, true, false),
  },
  (app, changes) => app.executeCommand(updateSettings, changes),
);

const environmentActions = [
  defineAction('failWrite', { writeIndex: fc.nat(12) }, (app, { writeIndex }) =>
    app.injectFault('fail', writeIndex),
  ),
  defineAction('killAtWrite', { writeIndex: fc.nat(12) }, (app, { writeIndex }) =>
    app.injectFault('kill', writeIndex),
  ),
  defineAction('restart', {}, (app) => app.restart()),
  defineAction('advanceClock', { hours: fc.nat(500) }, (app, { hours }) =>
    app.advanceClock(hours * HOUR_MS),
  ),
];

export const actionSequences = fc.array(
  fc.oneof(
    { arbitrary: saveLines, weight: 5 },
    { arbitrary: saveCure, weight: 3 },
    changeSettings,
    ...stepActions,
    ...pieceActions,
    ...jarActions,
    ...environmentActions,
  ),
  { maxLength: 40, size: 'max' },
);
