import type { Command } from '@/domain/commands/command';
import { saveStep } from '@/domain/commands/steps';
import type { Ledger, StepKind } from '@/domain/schema';
import { launchApp } from '@/state/launchApp';
import { createLedgerStore, type LedgerStore } from '@/state/ledgerStore';
import { createPagedRepository } from '@/storage/pagedRepository';

import { LedgerFixture, type StepChanges } from '../ledgerFixture';
import { IosAsyncStorage, type FaultKind } from '../mocks/iosAsyncStorage';
import { storeLedger } from '../repositorySupport';
import { createFakeServices, flushBackgroundTasks, getLedger } from '../storeSupport';

/** The real store and paged repository on iOS's storage. Requires jest's fake timers. */
export class Simulation {
  readonly services = createFakeServices();
  storage = new IosAsyncStorage();
  private store!: LedgerStore;
  /** Applies to the next command and to the background writes that follow it. */
  private nextFault: { kind: FaultKind; writeIndex: number } | null = null;

  static async start(ledger: Ledger) {
    const simulation = new Simulation();
    await storeLedger(simulation.storage, ledger);
    await simulation.restart();
    return simulation;
  }

  get ledger() {
    return getLedger(this.store);
  }

  async restart() {
    this.storage = this.storage.restart();
    const services = { ...this.services, repository: createPagedRepository(this.storage) };
    this.store = createLedgerStore(services);
    await launchApp(this.store, services);
    await flushBackgroundTasks();
    expect(this.store.state.getState().status).toBe('loaded');
  }

  injectFault(kind: FaultKind, writeIndex: number) {
    this.nextFault = { kind, writeIndex };
  }

  async advanceClock(durationMs: number) {
    await jest.advanceTimersByTimeAsync(durationMs);
  }

  async executeCommand<Input>(command: Command<Input>, input: Input) {
    const { nextFault: fault, ledger: previousLedger } = this;
    this.nextFault = null;
    if (fault) this.storage.injectFault(fault.kind, fault.writeIndex);
    const result = await this.store.executeCommand(command, input);
    await flushBackgroundTasks();
    this.storage.clearFault();

    if (!result.ok) expect(this.ledger).toBe(previousLedger);
    // The store also reports a command that threw as a failed write.
    if (!result.ok && !fault) expect(result.error.code).not.toBe('writeFailed');
    if (fault?.kind === 'kill') await this.restart();
    // A return to the foreground, which retries a reminder whose id could not be stored.
    if (fault?.kind === 'fail') await this.store.syncReminders();
  }

  async saveStep(pieceIndex: number, stepKind: StepKind, changes: StepChanges) {
    if (this.ledger.repairs.length === 0) return;
    const pieceId = this.getPieceId(pieceIndex);
    const input = new LedgerFixture(this.ledger).createStepInput(pieceId, stepKind, changes);
    await this.executeCommand(saveStep, input);
  }

  selectItem<Item>(items: readonly Item[], index: number): Item | undefined {
    return items[index % items.length];
  }

  getPieceId(index: number) {
    return this.selectItem(this.ledger.repairs, index)?.piece.id ?? 'missing';
  }

  getJarId(index: number) {
    return this.selectItem(this.ledger.jars, index)?.id ?? 'missing';
  }
}
