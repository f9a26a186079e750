import { fireEvent, screen } from '@testing-library/react-native';

import { createLedgerFixture } from '../../../test/ledgerFixture';
import { renderApp } from '../../../test/renderApp';
import {
  doubleTapButton,
  fillFields,
  getControl,
  openTab,
  pressButton,
  pressControl,
  selectRadio,
} from '../../../test/userActions';

async function renderSettings() {
  const { ledger } = createLedgerFixture().addJar('gold', { stock: 1, pricePerUnit: 80.5 });
  const app = await renderApp({ ledger, initialUrl: '/workshop' });
  await pressButton('Settings');
  return { ...app, getSettings: () => app.repository.getStoredLedger().settings };
}

async function closeWhileTyping(symbol: string) {
  fireEvent.changeText(screen.getByLabelText('Currency symbol'), symbol);
  await pressButton('Close');
}

describe('the currency symbol', () => {
  test('is saved when the sheet closes, and converts nothing', async () => {
    await renderSettings();

    await closeWhileTyping('€');
    await openTab('Shelf');

    expect(screen.getByLabelText(/€80\.50\/g/)).toBeOnTheScreen();
  });

  test.each([
    [' ', /Enter a symbol/],
    ['12', /sign or letters/],
    ['dollars', /5 characters/],
  ])('refuses "%s"', async (symbol, expectedMessage) => {
    const { getSettings } = await renderSettings();

    await fillFields({ 'Currency symbol': symbol });

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(getSettings().currencySymbol).toBe('$');
  });

  test('that fails to save as the sheet closes is reported on the Workshop', async () => {
    const { repository } = await renderSettings();
    repository.failNextWrite();

    await closeWhileTyping('€');

    expect(
      screen.getByText("Currency symbol not changed. Couldn't save, try again"),
    ).toBeOnTheScreen();
  });
});

test('whole amounts round a total', async () => {
  await renderSettings();

  await pressControl('switch', 'Round to whole amounts');
  await pressButton('Close');
  await openTab('Shelf');

  expect(screen.getByText(/\$81 in stock/)).toBeOnTheScreen();
});

test('the appearance is applied and stored', async () => {
  const { device, getSettings } = await renderSettings();

  await selectRadio('Dark');

  expect(device.getAppearance()).toBe('dark');
  expect(getSettings().appearance).toBe('dark');
});

test('a failed write is shown and keeps the old appearance', async () => {
  const { repository } = await renderSettings();
  repository.failNextWrite();

  await selectRadio('Dark');

  expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
  expect(getControl('radio', 'System')).toBeChecked();
});

test('the sheet states where the data stays', async () => {
  await renderSettings();

  expect(screen.getByText(/stay on this phone/)).toBeOnTheScreen();
});

test('the sheet shows the version', async () => {
  const { device } = await renderSettings();

  expect(screen.getByText(`Kintsugi Repair Ledger ${device.appVersion}`)).toBeOnTheScreen();
});

test('a double tap on Close stays on the Workshop', async () => {
  await renderSettings();

  await doubleTapButton('Close');

  expect(screen).toHavePathname('/workshop');
});
