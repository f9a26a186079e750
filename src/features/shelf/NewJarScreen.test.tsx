import { screen } from '@testing-library/react-native';

import { createFakeDevice } from '../../../dev/fakes/fakeDevice';
import { createLedgerFixture } from '../../../test/ledgerFixture';
import { renderApp } from '../../../test/renderApp';
import {
  doubleTapButton,
  fillFields,
  navigateBack,
  pressButton,
  selectRadio,
} from '../../../test/userActions';

const REQUIRED_FIELDS = { Label: 'Gold powder', Stock: '2', 'Price per unit': '80', Yield: '50' };

async function renderNewJar(services = {}) {
  const { ledger } = createLedgerFixture();
  const { repository } = await renderApp({ ledger, services, initialUrl: '/jar/new' });
  return { repository, getJars: () => repository.getStoredLedger().jars };
}

describe('saving', () => {
  test('every field is stored', async () => {
    const { getJars } = await renderNewJar();

    await selectRadio('Silver');
    await selectRadio('ml');
    await fillFields({
      ...REQUIRED_FIELDS,
      Label: '  銀粉  ',
      'Low threshold': '0.5',
      'Restock amount': '3',
    });
    await pressButton('Save');

    expect(getJars()).toMatchObject([
      {
        label: '銀粉',
        material: 'silver',
        unit: 'ml',
        stock: 2,
        pricePerUnit: 80,
        yieldCmPerUnit: 50,
        lowThreshold: 0.5,
        restockAmount: 3,
      },
    ]);
  });

  test('numbers are accepted as people type them', async () => {
    const { getJars } = await renderNewJar();

    await fillFields({
      Label: 'Gold',
      Stock: '2 g',
      'Price per unit': '$80',
      Yield: '1.234,5',
      'Low threshold': '0,034',
      'Restock amount': '０．０３４',
    });
    await pressButton('Save');

    expect(getJars()).toMatchObject([
      {
        stock: 2,
        pricePerUnit: 80,
        yieldCmPerUnit: 1234.5,
        lowThreshold: 0.034,
        restockAmount: 0.034,
      },
    ]);
  });

  test('a double tap on Save adds one jar', async () => {
    const { getJars } = await renderNewJar();
    await fillFields(REQUIRED_FIELDS);

    await doubleTapButton('Save');

    expect(getJars()).toHaveLength(1);
  });

  test('a failed write keeps the form, and the next Save stores it', async () => {
    const { repository, getJars } = await renderNewJar();
    await fillFields(REQUIRED_FIELDS);
    repository.failNextWrite();

    await pressButton('Save');
    expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
    expect(getJars()).toEqual([]);

    await pressButton('Save');
    expect(getJars()).toMatchObject([{ label: 'Gold powder', stock: 2 }]);
  });
});

describe('validation', () => {
  test('each blank required field gets its own message', async () => {
    await renderNewJar();
    await selectRadio('Gold');

    await pressButton('Save');

    expect(screen.getAllByRole('alert').map(({ props }) => props.children)).toEqual([
      'Give the jar a label',
      'Enter how much is in the jar',
      'Enter the price of 1 g',
      'Enter how much seam 1 g covers',
    ]);
  });

  test.each([
    ['Label', 'a'.repeat(61), /60 characters/],
    ['Stock', '0.00001', /4 decimal places/],
    ['Price per unit', '1000000000', /999,999,999/],
    ['Yield', '0', /more than 0/],
    ['Low threshold', '-1', /negative/],
    ['Restock amount', 'abc', /digits only/],
  ])('%s refuses %s', async (label, text, expectedMessage) => {
    const { getJars } = await renderNewJar();

    await fillFields({ ...REQUIRED_FIELDS, [label]: text });
    await pressButton('Save');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(getJars()).toEqual([]);
  });

  test('an ambiguous number is offered in both readings', async () => {
    await renderNewJar({
      device: createFakeDevice({ decimalSeparator: ',', groupingSeparator: '.' }),
    });

    await fillFields({ ...REQUIRED_FIELDS, Stock: '1.250' });
    await pressButton('Save');

    expect(screen.getByText(/1,25 or 1250/)).toBeOnTheScreen();
  });
});

describe('the yield', () => {
  test('is prefilled for lacquer and blank for a metal', async () => {
    await renderNewJar();
    expect(screen.getByLabelText('Yield')).toHaveDisplayValue(/^[1-9]/);

    await selectRadio('Gold');

    expect(screen.getByLabelText('Yield')).toHaveDisplayValue('');
  });

  test('stays as typed when the material changes', async () => {
    await renderNewJar();
    await fillFields({ Yield: '700' });

    await selectRadio('Gold');

    expect(screen.getByLabelText('Yield')).toHaveDisplayValue('700');
  });

  test('loses its error once it is prefilled', async () => {
    await renderNewJar();
    await selectRadio('Gold');
    await pressButton('Save');

    await selectRadio('Other');

    expect(screen.queryByText(/how much seam/)).toBeNull();
  });
});

describe('the pack calculator', () => {
  async function renderPackCalculator() {
    const app = await renderNewJar();
    await fillFields(REQUIRED_FIELDS);
    await pressButton('Work out price from a pack');
    return app;
  }

  test('stores the unit price unrounded', async () => {
    const { getJars } = await renderPackCalculator();

    await fillFields({ 'Pack size': '0.3', 'Pack price': '100' });
    await pressButton('Save');

    expect(getJars()[0].pricePerUnit).toBeCloseTo(1000 / 3, 10);
  });

  test('keeps a typed price while the pack is incomplete', async () => {
    await renderPackCalculator();

    await fillFields({ 'Pack size': '0.5' });

    expect(screen.getByLabelText('Price per unit')).toHaveDisplayValue('80');
  });

  test('restores the typed price when the pack is erased', async () => {
    await renderPackCalculator();
    await fillFields({ 'Pack size': '0.5', 'Pack price': '100' });
    await fillFields({ 'Pack price': '1' });

    await fillFields({ 'Pack price': '' });

    expect(screen.getByLabelText('Price per unit')).toHaveDisplayValue('80');
  });

  test('is cleared when a price is typed over its result', async () => {
    await renderPackCalculator();
    await fillFields({ 'Pack size': '0.5', 'Pack price': '100' });

    await fillFields({ 'Price per unit': '90' });

    expect(screen.getByLabelText('Pack size')).toHaveDisplayValue('');
    expect(screen.getByLabelText('Pack price')).toHaveDisplayValue('');
  });

  test('refuses half a pack until the size is erased', async () => {
    await renderPackCalculator();
    await fillFields({ 'Pack size': '0.5' });
    await pressButton('Save');
    expect(screen.getByText('Enter both the size and the price')).toBeOnTheScreen();

    await fillFields({ 'Pack size': '' });

    expect(screen.queryByText('Enter both the size and the price')).toBeNull();
  });
});

describe('leaving', () => {
  test('an untouched form closes without a question', async () => {
    await renderNewJar();

    await pressButton('Close');

    expect(screen).toHavePathname('/');
  });

  test('"Keep editing" keeps the typed text', async () => {
    await renderNewJar();
    await fillFields({ Label: 'Gold' });

    await navigateBack();
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Label')).toHaveDisplayValue('Gold');
  });

  test('"Discard" leaves without saving', async () => {
    const { getJars } = await renderNewJar();
    await fillFields(REQUIRED_FIELDS);

    await pressButton('Close');
    await pressButton('Discard');

    expect(screen).toHavePathname('/');
    expect(getJars()).toEqual([]);
  });
});
