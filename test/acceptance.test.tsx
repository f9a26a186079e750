import { screen } from '@testing-library/react-native';

import { createPagedRepository } from '@/storage/pagedRepository';

import { createFakeReminders } from '../dev/fakes/fakeReminders';
import { createMemoryStorage } from '../dev/fakes/memoryStorage';
import { createLedgerFixture, FIXTURE_NOW } from './ledgerFixture';
import { advanceTime, renderApp } from './renderApp';
import { addMaterialLine, listPieceRows, renderRoute } from './benchSupport';
import { fillFields, openTab, pressButton, selectRadio } from './userActions';

const bowl = createLedgerFixture().addPiece('bowl');

async function addGoldJar() {
  await openTab('Shelf');
  await pressButton('Add jar');
  await selectRadio('Gold');
  await fillFields({ Label: 'Gold powder', Stock: '2', 'Price per unit': '80', Yield: '50' });
  await pressButton('Save');
}

async function openPowderStep() {
  await openTab('Bench');
  await pressButton(/^Tea bowl,/);
  await pressButton(/^Powder,/);
}

async function saveStepAndOpenShelf() {
  await pressButton('Save');
  await pressButton('Back');
  await openTab('Shelf');
}

test('1. a fresh install shows the tracking prompt, then an empty Bench', async () => {
  const { trackingPrompt } = await renderApp();

  expect(trackingPrompt.getRequestCount()).toBe(1);
  expect(screen.getByText('No pieces on the bench')).toBeOnTheScreen();
  expect(screen.getByLabelText('Add piece')).toBeOnTheScreen();
  expect(screen.getByLabelText('Load sample bench')).toBeOnTheScreen();
});

test('2. the sample bench shows three pieces, and each can be deleted', async () => {
  await renderApp({ now: FIXTURE_NOW });

  await pressButton('Load sample bench');

  expect(listPieceRows()).toEqual([
    expect.stringContaining('Bowl, Powder'),
    expect.stringContaining('Vase, Break'),
    expect.stringContaining('Plate, Returned'),
  ]);
  await pressButton(/Bowl, Powder/);
  expect(screen.getByLabelText(/^Powder, In progress.* g silver/)).toBeOnTheScreen();
  await pressButton('Back');

  for (const row of listPieceRows()) {
    await pressButton(row);
    await pressButton('Delete piece');
    await pressButton('Delete');
  }
  expect(screen.getByText('No pieces on the bench')).toBeOnTheScreen();
});

test('3. a new jar shows on the Shelf with its stock and price', async () => {
  await renderApp();

  await addGoldJar();

  expect(screen.getByLabelText('Gold powder, Gold, 2 g, $80/g, 50 cm/g')).toBeOnTheScreen();
});

test('4. a saved material line lowers the stock and is charged', async () => {
  await renderRoute('/', bowl.addJar('gold'));
  await openPowderStep();

  await addMaterialLine('Gold powder', '0.5');
  await pressButton('Save');

  expect(screen.getByLabelText(/^Materials, \$40,/)).toBeOnTheScreen();
  await pressButton('Back');
  await openTab('Shelf');
  expect(screen.getByText('1.5 g')).toBeOnTheScreen();
});

test('5. editing a line applies the difference, and deleting it returns the rest', async () => {
  await renderRoute(
    '/',
    bowl.addJar('gold').saveStep('bowl', 'powder', { lines: [['gold', 0.5]] }),
  );

  await openPowderStep();
  await fillFields({ 'Quantity of Gold powder': '0.3' });
  await saveStepAndOpenShelf();
  expect(screen.getByText('1.7 g')).toBeOnTheScreen();

  await openPowderStep();
  await pressButton('Remove Gold powder');
  await saveStepAndOpenShelf();
  expect(screen.getByText('2 g')).toBeOnTheScreen();
});

test('6. a line above the stock is refused', async () => {
  const fixture = bowl.addJar('gold', { stock: 1.5 });
  const { repository } = await renderRoute('/piece/bowl/step/powder', fixture);

  await addMaterialLine('Gold powder', '3');
  await pressButton('Save');

  expect(screen.getByText('Only 1.5 left')).toBeOnTheScreen();
  expect(repository.getStoredLedger()).toEqual(fixture.ledger);
});

test('7. the total adds materials, labour and curing', async () => {
  await renderRoute('/workshop', bowl.addJar('gold'));
  await fillFields({ 'Hourly wage': '20', 'Daily curing cost': '1' });
  await openPowderStep();

  await addMaterialLine('Gold powder', '0.5');
  await fillFields({ Hours: '2', 'Curing days': '7' });
  await pressButton('Save');

  expect(screen.getByLabelText('Total, $87')).toBeOnTheScreen();
});

test('8. a replacement price below the total costs more than new', async () => {
  await renderRoute(
    '/piece/bowl',
    bowl
      .updateSettings({ hourlyWage: 20, dailyCuringCost: 1 })
      .addJar('gold')
      .saveStep('bowl', 'powder', { hours: 2, curingDays: 7, lines: [['gold', 0.5]] }),
  );
  expect(screen.getByText('Worth mending')).toBeOnTheScreen();

  await pressButton('Edit piece');
  await fillFields({ 'Replacement price': '60' });
  await pressButton('Save');

  expect(screen.getByText('Costs more than new')).toBeOnTheScreen();
});

test('9. the estimates show the powder needed and leave the logged total alone', async () => {
  await renderRoute(
    '/piece/bowl',
    createLedgerFixture({ hourlyWage: 20 })
      .addJar('tin', { material: 'tin', label: 'Tin powder', pricePerUnit: 1 })
      .addJar('silver', { material: 'silver', label: 'Silver powder', pricePerUnit: 12 })
      .addJar('gold')
      .addPiece('bowl', { seamLengthCm: 25 })
      .saveStep('bowl', 'bind', { hours: 1 }),
  );

  await pressButton('Metal estimates');

  expect(screen.getByLabelText(/^Gold, Gold powder, 0.5 g, \$40 of powder/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Total, logged, $20')).toBeOnTheScreen();
  await pressButton('Back');
  expect(screen.getByLabelText('Total, $20')).toBeOnTheScreen();
});

test('10. a reminder fires when a cure is due, unless its step is done first', async () => {
  const reminders = createFakeReminders({ reminderDelaySeconds: 60 });
  await renderRoute('/piece/bowl', bowl, { reminders });
  for (const step of [/^Bind,/, /^Fill,/]) {
    await pressButton(step);
    await pressButton('Now');
    await pressButton('Save');
  }

  await pressButton(/^Fill,/);
  await pressButton('Mark done');
  await advanceTime(60_000);

  expect(reminders.getFiredReminders()).toMatchObject([
    { pieceName: 'Tea bowl', stepKind: 'bind' },
  ]);
});

test('11. a jar that falls to its threshold is low on the Shelf and in Workshop', async () => {
  await renderRoute('/', bowl.addJar('gold', { stock: 1.5, lowThreshold: 1 }));
  await openPowderStep();

  await addMaterialLine('Gold powder', '0.6');
  await saveStepAndOpenShelf();

  expect(screen.getByLabelText(/^Gold powder, Gold, 0.9 g, .*, Low/)).toBeOnTheScreen();
  await openTab('Workshop');
  expect(screen.getByLabelText('Low jar, 1')).toBeOnTheScreen();
});

test('12. pieces, jars and settings are intact after a force-quit', async () => {
  const storage = createMemoryStorage();
  const app = await renderApp({ services: { repository: createPagedRepository(storage) } });
  await addGoldJar();
  await openTab('Workshop');
  await fillFields({ 'Hourly wage': '20' });
  await openTab('Bench');
  await pressButton('Add piece');
  await fillFields({ Name: 'Tea bowl' });
  await pressButton('Save');
  await pressButton(/^Powder,/);
  await addMaterialLine('Gold powder', '0.5');
  await fillFields({ Hours: '2' });
  await pressButton('Save');

  await app.restartApp({ services: { repository: createPagedRepository(storage) } });

  expect(listPieceRows()).toEqual(['Tea bowl, Bowl, Break, $80 logged']);
  await openTab('Shelf');
  expect(screen.getByLabelText('Gold powder, Gold, 1.5 g, $80/g, 50 cm/g')).toBeOnTheScreen();
  await openTab('Workshop');
  expect(screen.getByLabelText('Hourly wage')).toHaveDisplayValue('20');
});
