import { screen } from '@testing-library/react-native';

import { createFakeReminders, type FakeRemindersOptions } from '../../dev/fakes/fakeReminders';
import { createLedgerFixture, FIXTURE_NOW } from '../../test/ledgerFixture';
import { renderApp } from '../../test/renderApp';
import { changeAppState, getControl, pressButton, pressControl } from '../../test/userActions';

const DENIED_MESSAGE = /Notifications are turned off/;

describe.each(['/workshop', '/settings'])('on %s', (initialUrl) => {
  function renderReminders(remindersOn: boolean, options?: FakeRemindersOptions) {
    const { ledger } = createLedgerFixture({ remindersOn })
      .addPiece('bowl')
      .saveStep('bowl', 'bind', { curingStart: FIXTURE_NOW.toISOString(), curingDays: 14 });
    const services = { reminders: createFakeReminders(options) };
    return renderApp({ ledger, initialUrl, services, now: FIXTURE_NOW });
  }

  test('switching reminders off cancels the scheduled ones', async () => {
    const { reminders } = await renderReminders(true);
    expect(reminders.getScheduledReminders()).toHaveLength(1);

    await pressControl('switch', 'Reminders');

    expect(getControl('switch', 'Reminders')).not.toBeChecked();
    expect(reminders.getScheduledReminders()).toEqual([]);
  });

  test('switching them on asks for permission and schedules open cures', async () => {
    const { reminders } = await renderReminders(false, { permissionStatus: 'undetermined' });

    await pressControl('switch', 'Reminders');

    expect(reminders.getPromptCount()).toBe(1);
    expect(reminders.getScheduledReminders()).toHaveLength(1);
  });

  test('refusing the prompt shows the banner, which opens the system settings', async () => {
    const { device } = await renderReminders(false, {
      permissionStatus: 'undetermined',
      promptAnswer: 'denied',
    });
    await pressControl('switch', 'Reminders');
    expect(screen.getByText(DENIED_MESSAGE)).toBeOnTheScreen();

    await pressButton('Open settings');

    expect(device.getSystemSettingsOpenCount()).toBe(1);
  });

  test('the banner clears on return once permission is granted', async () => {
    const { reminders } = await renderReminders(true, { permissionStatus: 'denied' });
    expect(screen.getByText(DENIED_MESSAGE)).toBeOnTheScreen();

    reminders.setPermissionStatus('granted');
    await changeAppState('active');

    expect(screen.queryByText(DENIED_MESSAGE)).toBeNull();
    expect(reminders.getScheduledReminders()).toHaveLength(1);
  });
});
