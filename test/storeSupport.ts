import { saveStep } from '@/domain/commands/steps';
import type { Ledger, StepKind } from '@/domain/schema';
import { createLedgerStore, type LedgerStore } from '@/state/ledgerStore';
import { createDraftStorage } from '@/storage/draftStorage';

import { createFakeDevice } from '../dev/fakes/fakeDevice';
import { createFakePhotoPicker } from '../dev/fakes/fakePhotoPicker';
import { createFakePhotoStorage } from '../dev/fakes/fakePhotoStorage';
import { createFakeReminders } from '../dev/fakes/fakeReminders';
import { createFakeRepository } from '../dev/fakes/fakeRepository';
import { createFakeTrackingPrompt } from '../dev/fakes/fakeTrackingPrompt';
import { createMemoryStorage } from '../dev/fakes/memoryStorage';
import { FIXTURE_NOW, LedgerFixture, type StepChanges } from './ledgerFixture';

/** The fakes that src/state uses. `createFakeServices` imports React Native, which Node cannot. */
export function createStateServices(ledger?: Ledger) {
  return {
    repository: createFakeRepository(ledger),
    draftStorage: createDraftStorage(createMemoryStorage()),
    reminders: createFakeReminders(),
    photoPicker: createFakePhotoPicker(),
    photoStorage: createFakePhotoStorage(),
    trackingPrompt: createFakeTrackingPrompt(),
    device: createFakeDevice(),
  };
}

export type StateServices = ReturnType<typeof createStateServices>;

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
  const services = createStateServices(ledger);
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
