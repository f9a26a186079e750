import '@expo/metro-runtime';

import { registerApp } from '@/registerApp';

import { createPreviewServices } from './preview/createPreviewServices';
import { parsePreviewParameters } from './preview/parameters';
import { simulateSafeAreaInsets } from './preview/safeAreaInsets';

async function startPreview(): Promise<void> {
  const parameters = parsePreviewParameters(window.location.search);
  if (parameters.insets) simulateSafeAreaInsets();
  registerApp(await createPreviewServices(parameters));
}

startPreview().catch((error: unknown) => {
  document.body.textContent = String(error);
  throw error;
});
