import { updateSettings } from '@/domain/commands/settings';
import type { Services } from '@/services/services';
import type { FormDraft } from '@/storage/draftStorage';

import type { LedgerStore } from './ledgerStore';
import { recoverDraft } from './recoverDraft';

type LaunchServices = Pick<
  Services,
  'draftStorage' | 'photoPicker' | 'photoStorage' | 'trackingPrompt'
>;

async function askTrackingOnce(
  store: LedgerStore,
  { trackingPrompt }: LaunchServices,
): Promise<void> {
  if (store.state.getState().ledger.settings.trackingAsked) return;
  const outcome = await trackingPrompt.requestPermission().catch(() => 'answered');
  if (outcome === 'answered') await store.executeCommand(updateSettings, { trackingAsked: true });
}

/** Everything that happens behind the splash screen. Resolves to the draft to reopen, if any. */
export async function launchApp(
  store: LedgerStore,
  services: LaunchServices,
): Promise<FormDraft | null> {
  const result = await store.loadLedger();
  if (result.status !== 'loaded') return null;

  const draft = await recoverDraft(services);
  // At first launch an empty ledger proves nothing about photo files, so none are swept.
  if (!result.isFirstLaunch) {
    // Listed before any form can open, so a photo that is being added is never a candidate.
    const photoPaths = await services.photoStorage.listPhotoPaths().catch((): string[] => []);
    void store.discardPhotos(photoPaths.filter((path) => path !== draft?.values.photoUri));
  }
  await askTrackingOnce(store, services);
  void store.syncReminders();
  return draft;
}
