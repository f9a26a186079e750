import { screen } from '@testing-library/react-native';

import { adjustStock, restockJar, setJarArchived } from '@/domain/commands/jars';

import { createLedgerFixture } from '../../../test/ledgerFixture';
import { renderJar } from '../../../test/renderJar';
import {
  doubleTapButton,
  fillFields,
  listLabels,
  navigateBack,
  pressButton,
} from '../../../test/userActions';

const unusedJar = createLedgerFixture().setTime('2027-01-04T10:00').addJar('gold');
const usedJar = unusedJar
  .setTime('2027-01-05T10:00')
  .addPiece('bowl', { seamLengthCm: 35 })
  .saveStep('bowl', 'powder', { lines: [['gold', 0.05]] });

describe('editing', () => {
  test('an untouched field keeps its exact value', async () => {
    const pricePerUnit = 1000 / 3;
    const { getStoredJar } = await renderJar(
      createLedgerFixture().addJar('gold', { pricePerUnit }),
    );

    await fillFields({ Label: 'Keshifun' });
    await pressButton('Save');

    expect(getStoredJar()).toMatchObject({ label: 'Keshifun', pricePerUnit, stock: 2 });
  });

  test('an input shows its value without grouping', async () => {
    await renderJar(createLedgerFixture().addJar('gold', { pricePerUnit: 9500 }));

    expect(screen.getByLabelText('Price per unit')).toHaveDisplayValue('9500');
  });

  test('a used jar has its material and unit locked', async () => {
    await renderJar(usedJar);

    expect(listLabels(/locked$/)).toEqual(['Material: Gold, locked', 'Unit: g, locked']);
    expect(screen.queryByLabelText('Silver')).toBeNull();
  });

  test('leaving with a change asks first', async () => {
    await renderJar();
    await fillFields({ Yield: '700' });

    await navigateBack();

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('an unknown jar is not found, and leads to the Shelf', async () => {
    await renderJar(createLedgerFixture());
    expect(screen.getByText('Jar not found')).toBeOnTheScreen();

    await pressButton('Go to Shelf');

    expect(screen).toHavePathname('/shelf');
  });
});

describe('archiving and deleting', () => {
  test('a used jar can be archived but not deleted', async () => {
    const { getStoredJar } = await renderJar(usedJar);

    await doubleTapButton('Archive jar');

    expect(getStoredJar().archived).toBe(true);
    expect(screen.queryByLabelText('Delete jar')).toBeNull();
  });

  test('an archived jar can be unarchived', async () => {
    const { getStoredJar } = await renderJar(
      usedJar.applyCommand(setJarArchived, { jarId: 'gold', archived: true }),
    );

    await pressButton('Unarchive jar');

    expect(getStoredJar().archived).toBe(false);
  });

  test('deleting an unused jar removes its adjustments and closes an edited form', async () => {
    const { repository } = await renderJar();
    await fillFields({ Label: 'Unsaved' });

    await pressButton('Delete jar');
    await pressButton('Delete');

    expect(repository.getStoredLedger()).toMatchObject({ jars: [], stockAdjustments: [] });
    expect(screen).toHavePathname('/');
  });

  test('cancelling the confirmation keeps the jar', async () => {
    const { getStoredJar } = await renderJar();

    await pressButton('Delete jar');
    await pressButton('Cancel');

    expect(getStoredJar()).toBeDefined();
  });

  test('a failed delete is reported and the editor stays open', async () => {
    const { repository } = await renderJar();
    repository.failNextWrite();

    await pressButton('Delete jar');
    await pressButton('Delete');

    expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
    expect(screen).toHavePathname('/jar/gold');
  });
});

describe('history', () => {
  test('lines and adjustments are listed newest first', async () => {
    await renderJar(
      usedJar
        .setTime('2027-01-06T10:00')
        .applyCommand(adjustStock, { jarId: 'gold', stock: 1.9, reason: 'Spilled' }),
    );

    expect(listLabels(/ Jan, /)).toEqual([
      'Spilled, Adjustment, 6 Jan, −0.05 g',
      'Tea bowl, Powder, 5 Jan, −0.05 g',
      'Opening stock, 4 Jan, +2 g',
    ]);
  });

  test('a line opens its piece', async () => {
    await renderJar(usedJar);

    await pressButton(/^Tea bowl/);

    expect(screen).toHavePathname('/piece/bowl');
  });

  test('a link on that piece asks before it dismisses the edited jar', async () => {
    await renderJar(usedJar.saveStep('bowl', 'bind', { hours: 1 }));
    await fillFields({ Label: 'Unsaved' });
    await pressButton(/^Tea bowl/);

    await pressButton('Set wage');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
    await pressButton('Discard');

    expect(screen).toHavePathname('/workshop');
  });

  test('a long history renders only the rows near the screen', async () => {
    let fixture = unusedJar;
    for (let index = 0; index < 500; index += 1) {
      fixture = fixture.applyCommand(restockJar, {
        jarId: 'gold',
        quantity: 1,
        pricePerUnit: null,
      });
    }

    await renderJar(fixture);

    const rowCount = listLabels(/^Restock, /).length;
    expect(rowCount).toBeGreaterThan(0);
    expect(rowCount).toBeLessThan(50);
  });
});

describe('yield', () => {
  test('the stock says how much seam it covers', async () => {
    await renderJar();

    expect(screen.getByText(/100 cm of seam/)).toBeOnTheScreen();
  });

  test('no yield is measured before the piece is returned', async () => {
    await renderJar(usedJar);

    expect(screen.queryByLabelText('Use it')).toBeNull();
  });

  test('"Use it" takes the seam length divided by the quantity', async () => {
    const { getStoredJar } = await renderJar(usedJar.markDone('bowl', 'return'));
    expect(screen.getByText(/covered 700 cm\/g/)).toBeOnTheScreen();

    await pressButton('Use it');
    await pressButton('Save');

    expect(getStoredJar().yieldCmPerUnit).toBe(700);
  });
});
