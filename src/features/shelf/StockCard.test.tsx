import { screen } from '@testing-library/react-native';

import { createLedgerFixture } from '../../../test/ledgerFixture';
import { renderJar } from '../../../test/renderJar';
import {
  doubleTapButton,
  fillFields,
  listLabels,
  pressAndroidBack,
  pressButton,
  selectRadio,
} from '../../../test/userActions';

describe('Adjust stock', () => {
  async function renderAdjustSheet() {
    const app = await renderJar();
    await pressButton('Adjust stock');
    await fillFields({ 'New amount': '1.7' });
    return app;
  }

  test('records the difference with its reason', async () => {
    const { repository, getStoredJar } = await renderAdjustSheet();

    await fillFields({ Reason: 'Spilled' });
    await pressButton('Save');

    expect(getStoredJar().stock).toBe(1.7);
    expect(repository.getStoredLedger().stockAdjustments[1]).toMatchObject({
      delta: -0.3,
      reason: 'Spilled',
    });
  });

  test.each([
    ['a blank reason', '  ', /Give a reason/],
    ['a reason of 201 characters', 'a'.repeat(201), /200 characters/],
  ])('refuses %s', async (_description, reason, expectedMessage) => {
    const { getStoredJar } = await renderAdjustSheet();

    await fillFields({ Reason: reason });
    await pressButton('Save');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(getStoredJar().stock).toBe(2);
  });

  test('is not undone by saving the jar afterwards', async () => {
    const { getStoredJar } = await renderAdjustSheet();
    await fillFields({ Reason: 'Spilled' });
    await pressButton('Save');

    await pressButton('Save');

    expect(getStoredJar().stock).toBe(1.7);
  });

  test('Android back asks about changes, and a second press closes only the question', async () => {
    await renderAdjustSheet();

    await pressAndroidBack();
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
    await pressAndroidBack();

    expect(screen.queryByText('Discard your changes?')).toBeNull();
    expect(screen.getByLabelText('New amount')).toHaveDisplayValue('1.7');
  });

  test('"Discard" closes the sheet without saving', async () => {
    const { getStoredJar } = await renderAdjustSheet();

    await pressButton('Close');
    await pressButton('Discard');

    expect(screen.queryByLabelText('New amount')).toBeNull();
    expect(getStoredJar().stock).toBe(2);
  });
});

describe('Restock', () => {
  // 0.1 g is left at 9,500/g.
  const fixture = createLedgerFixture()
    .addJar('gold', { stock: 0.3, pricePerUnit: 9500, restockAmount: 0.5 })
    .addPiece('bowl')
    .saveStep('bowl', 'powder', { lines: [['gold', 0.2]] });

  async function renderRestockSheet(textByLabel = {}) {
    const app = await renderJar(fixture);
    await pressButton('Restock');
    await fillFields(textByLabel);
    return app;
  }

  test('adds the restock amount once on a double tap, at the same price', async () => {
    const { getStoredJar } = await renderRestockSheet();

    await doubleTapButton('Save');

    expect(getStoredJar()).toMatchObject({ stock: 0.6, pricePerUnit: 9500 });
  });

  test('a pack price offers the weighted average and the new price', async () => {
    await renderRestockSheet({ 'Pack price': '8500' });

    expect(listLabels(/^(Weighted average|New price)/)).toEqual([
      'Weighted average, $15,750/g',
      'New price, $17,000/g',
    ]);
  });

  test.each([
    ['Weighted average', 15_750],
    ['New price', 17_000],
  ])('%s is saved as %d', async (pricing, expectedPrice) => {
    const { getStoredJar } = await renderRestockSheet({ 'Pack price': '8500' });

    await selectRadio(new RegExp(`^${pricing}`));
    await pressButton('Save');

    expect(getStoredJar().pricePerUnit).toBe(expectedPrice);
  });

  test('saved lines keep their price', async () => {
    const { repository } = await renderRestockSheet({ 'Pack price': '8500' });

    await pressButton('Save');

    expect(repository.getStoredLedger().repairs[0].materialLines).toMatchObject([
      { unitPriceAtSave: 9500 },
    ]);
  });

  test('saving the jar afterwards keeps the new price', async () => {
    const { getStoredJar } = await renderRestockSheet({ 'Pack price': '8500' });
    await pressButton('Save');

    await fillFields({ Label: 'Keshifun' });
    await pressButton('Save');

    expect(getStoredJar()).toMatchObject({ label: 'Keshifun', pricePerUnit: 15_750, stock: 0.6 });
  });

  test('leaving the jar afterwards asks nothing', async () => {
    await renderRestockSheet({ 'Pack price': '8500' });
    await pressButton('Save');

    await pressButton('Back');

    expect(screen).toHavePathname('/');
  });

  test.each([
    [{ 'Amount added': '' }, /how much you added/],
    [{ 'Amount added': '0', 'Pack price': '10' }, /more than 0/],
    [{ 'Pack price': '999999999' }, /over \$999,999,999\/g/],
  ])('refuses %j', async (textByLabel, expectedMessage) => {
    const { getStoredJar } = await renderRestockSheet(textByLabel);

    await pressButton('Save');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(getStoredJar().stock).toBe(0.1);
  });

  test('a failed write keeps the sheet and the old price', async () => {
    const { repository } = await renderRestockSheet({ 'Pack price': '8500' });
    repository.failNextWrite();

    await pressButton('Save');

    expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
    expect(screen.getByLabelText('Pack price')).toHaveDisplayValue('8500');
    expect(
      screen.getByLabelText('Price per unit', { includeHiddenElements: true }),
    ).toHaveDisplayValue('9500');
  });

  test('Android back closes an untouched sheet and stays on the jar', async () => {
    await renderRestockSheet();

    await pressAndroidBack();

    expect(screen.queryByLabelText('Amount added')).toBeNull();
    expect(screen).toHavePathname('/jar/gold');
  });
});
