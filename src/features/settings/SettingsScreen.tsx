import type { ReactElement } from 'react';

import { RemindersDeniedNotice, RemindersSetting } from '@/components/RemindersSetting';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { RowIcon } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SheetPanel } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { updateSettings } from '@/domain/commands/settings';
import { APPEARANCES } from '@/domain/schema';
import { useGoBack } from '@/hooks/useGoBack';
import { useRunCommand } from '@/hooks/useRunCommand';
import { useServices } from '@/services/ServicesContext';
import { useLedger } from '@/state/LedgerStoreContext';
import { createOptions } from '@/text/phrases';

import { BackupSection } from './BackupSection';
import { CurrencySection } from './CurrencySection';

const APPEARANCE_OPTIONS = createOptions(APPEARANCES, {
  system: 'System',
  light: 'Light',
  dark: 'Dark',
});

export function SettingsScreen(): ReactElement {
  const goBack = useGoBack();
  const runCommand = useRunCommand();
  const { device } = useServices();
  const appearance = useLedger((ledger) => ledger.settings.appearance);
  return (
    <SheetPanel title="Settings" onClose={goBack}>
      <CurrencySection />
      <Section title="Appearance">
        <SegmentedControl
          label="Appearance"
          options={APPEARANCE_OPTIONS}
          value={appearance}
          onChange={(value) => runCommand(updateSettings, { appearance: value })}
        />
      </Section>
      <Section title="Notifications">
        <RemindersSetting />
        <RemindersDeniedNotice />
      </Section>
      <BackupSection />
      <Section title="Privacy">
        <Card>
          <Row gap="md" align="flex-start">
            <RowIcon name="lock-closed-outline" tone="gold" />
            <Text variant="secondary" color="secondary">
              Your ledger and photos stay on this phone. There is no account and no tracking, and
              nothing is sent anywhere. They are not in your phone’s cloud backup either, so save a
              backup of your own now and then.
            </Text>
          </Row>
        </Card>
      </Section>
      <Text variant="secondary" color="muted" align="center">
        Kintsugi Repair Ledger {device.appVersion}
      </Text>
    </SheetPanel>
  );
}
