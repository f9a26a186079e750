import { screen } from '@testing-library/react-native';

import { setJarArchived } from '@/domain/commands/jars';

import { createLedgerFixture } from '../../../test/ledgerFixture';
import { renderApp } from '../../../test/renderApp';
import { fillFields, listLabels, pressButton, selectRadio } from '../../../test/userActions';

const fixture = createLedgerFixture()
  .addJar('gold', { lowThreshold: 1 })
  .addJar('tin', { label: 'Tin powder', material: 'tin', stock: 1, lowThreshold: 1 })
  .addJar('silver', { label: 'Silver powder', material: 'silver', stock: 0 })
  .applyCommand(setJarArchived, { jarId: 'silver', archived: true });

function renderShelf(ledger = fixture.ledger, filter = 'all') {
  return renderApp({ ledger, initialUrl: `/shelf?filter=${filter}` });
}

function listJarLabels() {
  return listLabels(/ cm\/g/).map((label) => label.split(',')[0]);
}

test('an empty shelf offers to add a jar', async () => {
  await renderShelf(createLedgerFixture().ledger);
  expect(screen.getByText('Shelf is empty — add a jar')).toBeOnTheScreen();

  await pressButton('Add jar');

  expect(screen).toHavePathname('/jar/new');
});

test('a row reads label, material, stock, price and yield, and is low at its threshold', async () => {
  await renderShelf();

  expect(listLabels(/ cm\/g/)).toEqual([
    'Gold powder, Gold, 2 g, $80/g, 50 cm/g',
    'Tin powder, Tin, 1 g, $80/g, 50 cm/g, Low',
  ]);
});

test('a row opens its jar', async () => {
  await renderShelf();

  await pressButton(/^Tin powder/);

  expect(screen).toHavePathname('/jar/tin');
});

test.each([
  ['Low', ['Tin powder']],
  ['Archived', ['Silver powder']],
])('the %s filter lists only its jars', async (filter, expectedLabels) => {
  await renderShelf();

  await selectRadio(filter);

  expect(listJarLabels()).toEqual(expectedLabels);
});

test.each([
  ['low', false, 'Nothing is running low'],
  ['archived', false, 'No archived jars'],
  ['all', true, 'Every jar is archived'],
])('the %s filter explains an empty list', async (filter, archived, expectedTitle) => {
  const { ledger } = createLedgerFixture()
    .addJar('gold')
    .applyCommand(setJarArchived, { jarId: 'gold', archived });

  await renderShelf(ledger, filter);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

test('a jar added under the Low filter is listed after saving', async () => {
  await renderShelf(fixture.ledger, 'low');

  await pressButton('Add jar');
  await fillFields({ Label: 'Urushi', Stock: '30', 'Price per unit': '0.8' });
  await pressButton('Save');

  expect(listJarLabels()).toContain('Urushi');
});
