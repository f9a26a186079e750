import type { Command, CommandError, CommandResult } from '@/domain/commands/command';
import { createJar, type JarFields } from '@/domain/commands/jars';
import { createPiece, type PieceFields } from '@/domain/commands/pieces';
import { updateSettings } from '@/domain/commands/settings';
import {
  saveStep,
  type StepAction,
  type StepFields,
  type StepInput,
} from '@/domain/commands/steps';
import { createEmptyLedger, findJar, findRepair, listStepLines } from '@/domain/ledger';
import type { Jar, Ledger, Repair, Settings, StepKind } from '@/domain/schema';

import { createFakeId } from '../dev/fakes/createFakeId';
import { DEFAULT_LOCALE } from '../dev/fakes/fakeDevice';

/** Monday 11 January 2027, 10:00 in the tests' time zone. Pass it to `renderApp` as `now`. */
export const FIXTURE_NOW = new Date('2027-01-11T10:00:00+01:00');

/** The gold jar of the acceptance checks, whose stock is 2 g. */
export const JAR_FIELDS: JarFields = {
  material: 'gold',
  label: 'Gold powder',
  unit: 'g',
  pricePerUnit: 80,
  yieldCmPerUnit: 50,
  lowThreshold: 0,
  restockAmount: 0,
};

export const PIECE_FIELDS: PieceFields = {
  name: 'Tea bowl',
  kind: 'bowl',
  replacementPrice: 100,
  seamLengthCm: null,
  coverPhotoUri: null,
  owner: '',
  fee: null,
};

export interface StepChanges extends Partial<StepFields> {
  action?: StepAction;
  /** Replaces the step's lines. An entry edits the saved line at its index, if of the same jar. */
  lines?: [jarId: string, quantity: number][];
}

/** An immutable builder: each call runs a real command at `now` and throws if it is refused. */
export class LedgerFixture {
  constructor(
    readonly ledger: Ledger,
    readonly now: Date = FIXTURE_NOW,
  ) {}

  setTime(now: Date | string) {
    return new LedgerFixture(this.ledger, new Date(now));
  }

  applyCommand<Input>(command: Command<Input>, input: Input) {
    const result = this.runCommand(command, input);
    if (!result.ok) throw new Error(`${command.name} failed with ${result.error.code}`);
    return new LedgerFixture(result.ledger, this.now);
  }

  /** The error that `command` returns, or null if it succeeds. */
  getCommandError<Input>(command: Command<Input>, input: Input): CommandError | null {
    const result = this.runCommand(command, input);
    return result.ok ? null : result.error;
  }

  updateSettings(changes: Partial<Settings>) {
    return this.applyCommand(updateSettings, changes);
  }

  addJar(jarId: string, { stock = 2, ...fields }: Partial<JarFields> & { stock?: number } = {}) {
    return this.applyCommand(createJar, { jarId, stock, fields: { ...JAR_FIELDS, ...fields } });
  }

  addPiece(pieceId: string, fields: Partial<PieceFields> = {}) {
    return this.applyCommand(createPiece, { pieceId, fields: { ...PIECE_FIELDS, ...fields } });
  }

  saveStep(pieceId: string, stepKind: StepKind, changes: StepChanges = {}) {
    return this.applyCommand(saveStep, this.createStepInput(pieceId, stepKind, changes));
  }

  markDone(pieceId: string, stepKind: StepKind, changes: StepChanges = {}) {
    return this.saveStep(pieceId, stepKind, { ...changes, action: 'markDone' });
  }

  createStepInput(pieceId: string, stepKind: StepKind, changes: StepChanges): StepInput {
    const { action = 'save', lines, ...fields } = changes;
    const savedLines = listStepLines(this.getRepair(pieceId), stepKind);
    const quantities = lines ?? savedLines.map((line) => [line.jarId, line.quantity] as const);
    const materialLines = quantities.map(([jarId, quantity], index) => {
      const savedLine = savedLines[index];
      return { lineId: savedLine?.jarId === jarId ? savedLine.id : null, jarId, quantity };
    });
    return { pieceId, stepKind, action, fields, materialLines };
  }

  getRepair(pieceId: string): Repair {
    const repair = findRepair(this.ledger, pieceId);
    if (!repair) throw new Error(`pieceId ${pieceId} is not in the fixture`);
    return repair;
  }

  getJar(jarId: string): Jar {
    const jar = findJar(this.ledger.jars, jarId);
    if (!jar) throw new Error(`jarId ${jarId} is not in the fixture`);
    return jar;
  }

  private runCommand<Input>(command: Command<Input>, input: Input): CommandResult {
    return command(this.ledger, input, { now: this.now, createId: createFakeId });
  }
}

/**
 * An empty ledger in dollars whose tracking prompt has been answered.
 *
 * @example
 * const { ledger } = createLedgerFixture({ hourlyWage: 20 })
 *   .addJar('gold', { stock: 2 })
 *   .addPiece('bowl')
 *   .saveStep('bowl', 'powder', { hours: 2, lines: [['gold', 0.5]] });
 */
export function createLedgerFixture(settings: Partial<Settings> = {}) {
  return new LedgerFixture(createEmptyLedger(DEFAULT_LOCALE)).updateSettings({
    trackingAsked: true,
    ...settings,
  });
}
