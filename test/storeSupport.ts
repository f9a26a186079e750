import { saveStep } from '@/domain/commands/steps';
import type { Ledger, StepKind } from '@/domain/schema';
import { createLedgerStore, type LedgerStore } from '@/state/ledgerStore';

import { createFakeServices } from '../dev/fakes/createFakeServices';
import { FIXTURE_NOW, LedgerFixture, type StepChanges } from './ledgerFixture';

// The fake picker imports React Native, which Node cannot load. Tests that run in Node import
// createFakeServices from this file, so that the mock is in place first.
jest.mock('../dev/fakes/FakeDateTimePicker', () => ({}));
export { createFakeServices };

/** Stops the clock at FIXTURE_NOW for each test in the enclosing block. */
export function installFixtureClock() {
  beforeEach(() => jest.useFakeTimers({ now: FIXTURE_NOW }));
  afterEach(() => jest.useRealTimers());
}

/** Finishes what the store does in the background: reminders and photo deletion. */
export async function flushBackgroundTasks() {
  await jest.advanceTimersByTimeAsync(0);
}

export function getLedger(store: LedgerStore) {
  return store.state.getState().ledger;
}

/** A loaded store on fake services. Its two helpers also wait for the background tasks. */
export async function createLoadedStore(ledger: Ledger) {
  const services = createFakeServices(ledger);
  const store = createLedgerStore(services);
  await store.loadLedger();
  await store.syncReminders();

  const executeCommand: LedgerStore['executeCommand'] = async (command, input) => {
    const result = await store.executeCommand(command, input);
    await flushBackgroundTasks();
    return result;
  };
  function executeSaveStep(pieceId: string, stepKind: StepKind, changes: StepChanges) {
    const fixture = new LedgerFixture(getLedger(store));
    return executeCommand(saveStep, fixture.createStepInput(pieceId, stepKind, changes));
  }
  return { ...services, store, executeCommand, executeSaveStep };
}
