import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { createLedgerFixture } from '../../../test/ledgerFixture';
import { flushPromises, renderApp } from '../../../test/renderApp';
import { changeAppState, fillFields, openTab } from '../../../test/userActions';

async function renderRates() {
  const { ledger } = createLedgerFixture({ hourlyWage: 20 });
  const { repository } = await renderApp({ ledger, initialUrl: '/workshop' });
  return { repository, getSettings: () => repository.getStoredLedger().settings };
}

async function hideKeyboard() {
  act(() => DeviceEventEmitter.emit('keyboardDidHide'));
  await flushPromises();
}

test('both rates are saved as people type them', async () => {
  const { getSettings } = await renderRates();

  await fillFields({ 'Hourly wage': '$25', 'Daily curing cost': '0,5' });

  expect(getSettings()).toMatchObject({ hourlyWage: 25, dailyCuringCost: 0.5 });
});

test('a blank rate is saved as 0', async () => {
  const { getSettings } = await renderRates();

  await fillFields({ 'Hourly wage': '' });

  expect(getSettings().hourlyWage).toBe(0);
});

test.each([
  ['the keyboard closes', hideKeyboard],
  ['the app goes to the background', () => changeAppState('background')],
  ['another tab opens', () => openTab('Shelf')],
])('a rate that is still being typed is saved when %s', async (_description, endEditing) => {
  const { getSettings } = await renderRates();
  fireEvent.changeText(screen.getByLabelText('Hourly wage'), '25');
  await flushPromises();
  expect(getSettings().hourlyWage).toBe(20);

  await endEditing();

  expect(getSettings().hourlyWage).toBe(25);
});

test('invalid text stays in the field with its cause, and is not saved', async () => {
  const { getSettings } = await renderRates();

  await fillFields({ 'Hourly wage': '-5' });

  expect(screen.getByText(/negative/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Hourly wage')).toHaveDisplayValue('-5');
  expect(getSettings().hourlyWage).toBe(20);
});

test('a failed write is shown, and is retried when editing ends again', async () => {
  const { repository, getSettings } = await renderRates();
  repository.failNextWrite();

  await fillFields({ 'Hourly wage': '25' });
  expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
  expect(getSettings().hourlyWage).toBe(20);

  await hideKeyboard();
  expect(screen.queryByText("Couldn't save, try again")).toBeNull();
  expect(getSettings().hourlyWage).toBe(25);
});
