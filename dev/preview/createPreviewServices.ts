import type { PickPhotoResult } from '@/services/photos';
import type { Reminders } from '@/services/reminders';
import type { Services } from '@/services/services';
import { formatReminderMessage } from '@/text/labels';

import { createFakeServices } from '../fakes/createFakeServices';
import { createFakePhotoPicker } from '../fakes/fakePhotoPicker';
import { createFakeReminders } from '../fakes/fakeReminders';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { createBrowserFiles } from './browserFiles';
import { chooseFile } from './chooseFile';
import { createPreviewStorage } from './createPreviewStorage';
import { showNotificationBanner } from './notificationBanner';
import type { PreviewParameters } from './parameters';
import { addSimulatedFaults } from './simulatedFaults';

async function choosePhoto(): Promise<PickPhotoResult> {
  const file = await chooseFile('image/*');
  if (file === null) return { status: 'cancelled' };
  return { status: 'picked', temporaryUri: URL.createObjectURL(file) };
}

function createPreviewReminders(parameters: PreviewParameters): Reminders {
  const reminders = createFakeReminders({
    permissionStatus: parameters.notifications,
    reminderDelaySeconds: parameters.reminderDelaySeconds,
    onFire({ id, pieceName, stepKind }) {
      const message = formatReminderMessage(pieceName, stepKind);
      showNotificationBanner(message, () => reminders.tapReminder(id));
    },
  });
  return reminders;
}

/** The fakes, with a browser implementation wherever a person needs to see or keep the result. */
export async function createPreviewServices(parameters: PreviewParameters): Promise<Services> {
  const services = {
    ...createFakeServices(),
    ...(await createPreviewStorage(parameters)),
    reminders: createPreviewReminders(parameters),
    photoPicker: createFakePhotoPicker({ cameraPermissionStatus: parameters.camera, choosePhoto }),
    files: createBrowserFiles(),
    DateTimePicker: BrowserDateTimePicker,
  };
  return addSimulatedFaults(services, parameters);
}
