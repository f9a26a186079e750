import '@expo/metro-runtime';

import { registerApp } from '@/registerApp';

import { keepCoveredScreensLaidOut } from './preview/coveredScreens';
import { createPreviewServices } from './preview/createPreviewServices';
import { simulateFontScale } from './preview/fontScale';
import { parsePreviewParameters } from './preview/parameters';
import { simulateSafeAreaInsets } from './preview/safeAreaInsets';

async function startPreview(): Promise<void> {
  const parameters = parsePreviewParameters(window.location.search);
  keepCoveredScreensLaidOut();
  if (parameters.insets) simulateSafeAreaInsets();
  if (parameters.fontScale !== undefined) simulateFontScale(parameters.fontScale);
  registerApp(await createPreviewServices(parameters));
}

startPreview().catch((error: unknown) => {
  document.body.textContent = String(error);
  throw error;
});
