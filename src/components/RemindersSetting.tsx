import type { ReactElement } from 'react';

import { updateSettings } from '@/domain/commands/settings';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useRunCommand } from '@/hooks/useRunCommand';
import { useServices } from '@/services/ServicesContext';
import { useLedger, useLedgerState, useLedgerStore } from '@/state/LedgerStoreContext';

import { ListCard } from './ui/Card';
import { Icon } from './ui/Icon';
import { Notice } from './ui/Notice';
import { SwitchRow } from './ui/SwitchRow';

export function RemindersDeniedNotice(): ReactElement | null {
  const { device } = useServices();
  const isDenied = useLedgerState((state) => state.reminderPermission === 'denied');
  if (!isDenied) return null;
  return (
    <Notice
      tone="warning"
      icon="notifications-off-outline"
      message="Notifications are turned off for Kintsugi, so reminders can't reach you."
      action={{ title: 'Open settings', onPress: () => void device.openSystemSettings() }}
    />
  );
}

export function RemindersSetting(): ReactElement {
  const store = useLedgerStore();
  const runCommand = useRunCommand();
  const isCompact = useIsCompact();
  const remindersOn = useLedger((ledger) => ledger.settings.remindersOn);

  async function setRemindersOn(isOn: boolean): Promise<void> {
    const isSaved = await runCommand(updateSettings, { remindersOn: isOn });
    if (isSaved && isOn) await store.requestReminderPermission();
  }

  return (
    <ListCard>
      <SwitchRow
        leading={!isCompact && <Icon name="notifications-outline" size={22} color="gold" />}
        title="Reminders"
        subtitle="When a piece is ready to come out"
        value={remindersOn}
        onChange={setRemindersOn}
      />
    </ListCard>
  );
}
