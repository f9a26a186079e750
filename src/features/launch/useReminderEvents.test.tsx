import { act, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { createLedgerFixture, FIXTURE_NOW } from '../../../test/ledgerFixture';
import { flushPromises, renderApp } from '../../../test/renderApp';
import { fillFields, navigateBack, pressButton } from '../../../test/userActions';

const STEP_PATHNAME = '/piece/bowl/step/bind';

const { ledger } = createLedgerFixture()
  .addJar('gold')
  .addPiece('bowl')
  .saveStep('bowl', 'bind', { curingStart: FIXTURE_NOW.toISOString(), curingDays: 14 });

async function renderWithReminder(initialUrl = '/') {
  const app = await renderApp({ ledger, initialUrl, now: FIXTURE_NOW });
  const [reminder] = app.reminders.getScheduledReminders();
  async function tapReminder(reminderId = reminder.id) {
    act(() => app.reminders.tapReminder(reminderId));
    await flushPromises();
  }
  return { ...app, tapReminder };
}

test.each(['/', '/settings'])('a tap on %s opens the step', async (initialUrl) => {
  const { tapReminder } = await renderWithReminder(initialUrl);

  await tapReminder();

  expect(screen).toHavePathname(STEP_PATHNAME);
});

test('a tap from a cold start opens the step, with the Bench behind it', async () => {
  const { reminders, repository, tapReminder } = await renderWithReminder();
  screen.unmount();
  await tapReminder();

  await renderApp({ services: { reminders, repository }, now: FIXTURE_NOW });
  expect(screen).toHavePathname(STEP_PATHNAME);

  await navigateBack();
  expect(screen).toHavePathname('/');
});

test('a reminder that no step holds opens nothing', async () => {
  const { tapReminder } = await renderWithReminder();

  await tapReminder('unknown');

  expect(screen).toHavePathname('/');
});

test.each([
  ['/jar/new', 'Label'],
  ['/piece/bowl/step/fill', 'Notes'],
])('the form on %s is kept behind the step', async (initialUrl, label) => {
  const { tapReminder } = await renderWithReminder(initialUrl);
  await fillFields({ [label]: 'Unsaved' });

  await tapReminder();
  expect(screen).toHavePathname(STEP_PATHNAME);
  await navigateBack();

  expect(screen.getByLabelText(label)).toHaveDisplayValue('Unsaved');
});

test("the step's own open form is kept", async () => {
  const { tapReminder } = await renderWithReminder(STEP_PATHNAME);
  await fillFields({ Notes: 'Unsaved' });

  await tapReminder();

  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Unsaved');
});

test('an open sheet uncovers the step, and returns as it was typed', async () => {
  const { tapReminder } = await renderWithReminder('/jar/gold');
  await pressButton('Adjust stock');
  await fillFields({ Reason: 'Spilled' });

  await tapReminder();
  expect(screen.UNSAFE_getAllByType(Modal).filter(({ props }) => props.visible)).toEqual([]);
  await navigateBack();

  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Spilled');
});
