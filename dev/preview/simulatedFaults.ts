import type { Services } from '@/services/services';

import type { PreviewParameters } from './parameters';

/** Longer than a backup's progress interval, so that every photo is reported. */
const PHOTO_DURATION_MS = 60;

function throwFileError(): never {
  throw new Error('Simulated file failure (failFiles=1)');
}

/** Lets `photoCount` reads or writes finish, and leaves every later one pending. */
function createStall(photoCount: number): () => Promise<void> {
  let remainingCount = photoCount;
  return () =>
    new Promise((resolve) => {
      remainingCount -= 1;
      if (remainingCount >= 0) setTimeout(resolve, PHOTO_DURATION_MS);
    });
}

/** Replaces the services that the parameters ask to fail or to stall. */
export function addSimulatedFaults(services: Services, parameters: PreviewParameters): Services {
  const { files, photoStorage, device } = services;
  const faultyServices = { ...services };
  if (parameters.failFiles) {
    faultyServices.files = {
      ...files,
      createOutputFile: throwFileError,
      printToPdf: throwFileError,
    };
  }
  if (parameters.stallAfterPhotos !== undefined) {
    const stall = createStall(parameters.stallAfterPhotos);
    faultyServices.photoStorage = {
      ...photoStorage,
      readPhoto: (photoPath) => stall().then(() => photoStorage.readPhoto(photoPath)),
      writePhoto: (photoPath, bytes) =>
        stall().then(() => photoStorage.writePhoto(photoPath, bytes)),
    };
  }
  if (parameters.failRender) {
    faultyServices.device = {
      ...device,
      // Settings reads this while it renders.
      get appVersion(): string {
        throw new Error('Simulated render failure (failRender=1)');
      },
    };
  }
  return faultyServices;
}
