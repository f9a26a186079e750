import { screen } from '@testing-library/react-native';

import { setJarArchived } from '@/domain/commands/jars';

import { createLedgerFixture, FIXTURE_NOW } from '../../../test/ledgerFixture';
import { advanceTime, renderApp } from '../../../test/renderApp';
import {
  changeAppState,
  doubleTapButton,
  listLabels,
  pressButton,
} from '../../../test/userActions';

/** Each piece cures for 7 days from its start. The clock reads 11 January, 10:00. */
function createCuringFixture(startByName: Record<string, string>) {
  return Object.entries(startByName).reduce(
    (fixture, [name, startedAt]) =>
      fixture
        .addPiece(name, { name })
        .saveStep(name, 'fill', { curingStart: new Date(startedAt).toISOString(), curingDays: 7 }),
    createLedgerFixture(),
  );
}

const fullBox = createCuringFixture({
  Vase: '2027-01-05T00:30',
  Plate: '2027-01-04T10:05',
  Cup: '2027-01-04T09:00',
  Bowl: '2027-01-01T09:00',
});

async function renderWorkshop({ ledger } = fullBox) {
  const app = await renderApp({ ledger, initialUrl: '/workshop', now: FIXTURE_NOW });
  const getFillStep = (pieceId: string) =>
    app.repository.getStoredLedger().repairs.find(({ piece }) => piece.id === pieceId)!.steps.fill;
  return { ...app, getFillStep };
}

function listCures() {
  return listLabels(/, Fill, /);
}

function listCuringNames() {
  return listCures().map((label) => label.split(',')[0]);
}

describe('tiles', () => {
  test('a returned piece is not counted on the bench or as due', async () => {
    await renderWorkshop(fullBox.markDone('Bowl', 'return'));

    expect(listLabels(/^(On the bench|Due today),/)).toEqual(['On the bench, 3', 'Due today, 2']);
  });

  test('the bench tile opens the Bench', async () => {
    await renderWorkshop();

    await pressButton('On the bench, 4');

    expect(screen).toHavePathname('/');
  });

  test('the low tile leaves out archived jars and opens the filtered Shelf', async () => {
    await renderWorkshop(
      createLedgerFixture()
        .addJar('low', { label: 'Last gold', lowThreshold: 2 })
        .addJar('full')
        .addJar('old', { stock: 0 })
        .applyCommand(setJarArchived, { jarId: 'old', archived: true }),
    );

    await pressButton('Low jar, 1');

    expect(listLabels(/ cm\/g/)).toEqual([expect.stringMatching(/^Last gold/)]);
  });

  test('the due tile lists the pieces that are due today or overdue', async () => {
    await renderWorkshop();

    await pressButton('Due today, 3');

    expect(listCuringNames()).toEqual(['Bowl', 'Cup', 'Plate']);
  });
});

describe('the curing box', () => {
  test('lists every cure, soonest first, and as ready only once it is due', async () => {
    await renderWorkshop();

    expect(listCures()).toEqual([
      'Bowl, Fill, Ready since 8 Jan',
      'Cup, Fill, Ready since 09:00',
      'Plate, Fill, Due today at 10:05',
      'Vase, Fill, Due tomorrow at 00:30',
    ]);
  });

  test('a row opens its piece', async () => {
    await renderWorkshop();

    await pressButton(/^Cup, Fill/);

    expect(screen).toHavePathname('/piece/Cup');
  });

  test('an empty box says how to fill it', async () => {
    await renderWorkshop(createLedgerFixture());

    expect(screen.getByText('Nothing is curing')).toBeOnTheScreen();
  });

  test('a long list is shortened until "Show all" is pressed', async () => {
    const names = Array.from({ length: 9 }, (_, index) => `Cup${index}`);
    await renderWorkshop(
      createCuringFixture(Object.fromEntries(names.map((name) => [name, '2027-01-10T09:00']))),
    );
    expect(listCures()).toHaveLength(8);

    await pressButton('Show all 9 in the box');

    expect(listCures()).toHaveLength(9);
  });

  test('a cure becomes ready while the screen is open', async () => {
    await renderWorkshop();

    for (let minuteCount = 0; minuteCount < 5; minuteCount += 1) await advanceTime(60_000);

    expect(listCures()).toContain('Plate, Fill, Ready since 10:05');
  });

  test('the due count is updated on return to the foreground', async () => {
    await renderWorkshop();

    jest.setSystemTime(new Date('2027-01-12T00:10'));
    await changeAppState('active');

    expect(screen.getByLabelText('Due today, 4')).toBeOnTheScreen();
  });
});

describe('actions', () => {
  test('"Take out" completes the cure without finishing the step', async () => {
    const { getFillStep } = await renderWorkshop();

    await pressButton('Take out, Bowl');

    expect(listCuringNames()).not.toContain('Bowl');
    expect(getFillStep('Bowl')).toMatchObject({
      state: 'inProgress',
      curingStart: null,
      completedCures: [{ curingDays: 7 }],
    });
  });

  test('a double tap on "Take out" still offers Undo', async () => {
    await renderWorkshop();

    await doubleTapButton('Take out, Bowl');

    expect(screen.getByText('Bowl taken out')).toBeOnTheScreen();
  });

  test('a double tap does not take out the piece that moves up the list', async () => {
    await renderWorkshop(
      createCuringFixture({ Bowl: '2027-01-01T09:00', Cup: '2027-01-02T09:00' }),
    );

    await pressButton('Take out, Bowl');
    await pressButton('Take out, Cup');

    expect(listCuringNames()).toEqual(['Cup']);
  });

  test('pieces can be taken out one after another', async () => {
    await renderWorkshop(
      createCuringFixture({ Bowl: '2027-01-01T09:00', Cup: '2027-01-02T09:00' }),
    );

    await pressButton('Take out, Bowl');
    await advanceTime(500);
    await pressButton('Take out, Cup');

    expect(screen.getByText('Nothing is curing')).toBeOnTheScreen();
  });

  test('"One more day" makes an overdue cure due tomorrow', async () => {
    const { getFillStep } = await renderWorkshop();

    await pressButton('One more day, Bowl');

    expect(listCures()).toContain('Bowl, Fill, Due tomorrow at 09:00');
    expect(getFillStep('Bowl').curingDays).toBe(11);
  });

  test('"One more day" is offered up to 60 days', async () => {
    await renderWorkshop(
      createCuringFixture({ Sixty: '2026-11-13T09:00', SixtyOne: '2026-11-12T09:00' }),
    );

    expect(listLabels(/^One more day/)).toEqual(['One more day, Sixty']);
  });

  test('"Take all out" leaves the cures that are not ready', async () => {
    await renderWorkshop();

    await pressButton('Take all out');

    expect(listCuringNames()).toEqual(['Plate', 'Vase']);
  });

  test('"Take all out" is not offered for one ready cure', async () => {
    await renderWorkshop(fullBox.markDone('Bowl', 'fill'));

    expect(screen.queryByLabelText('Take all out')).toBeNull();
  });

  test.each(['Take out, Bowl', 'One more day, Bowl', 'Take all out'])(
    'Undo reverses "%s"',
    async (buttonName) => {
      const { getFillStep } = await renderWorkshop();
      const expectedCures = listCures();
      await pressButton(buttonName);

      await pressButton('Undo');

      // FlashList positions recycled rows absolutely, so their tree order is arbitrary.
      expect(new Set(listCures())).toEqual(new Set(expectedCures));
      expect(getFillStep('Bowl')).toMatchObject({ curingDays: 7, completedCures: [] });
    },
  );

  test('a failed write leaves the cure in the box', async () => {
    const { repository } = await renderWorkshop();
    repository.failNextWrite();

    await pressButton('Take out, Bowl');

    expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
    expect(listCuringNames()).toContain('Bowl');
  });

  test('a failed Undo can be tried again', async () => {
    const { repository } = await renderWorkshop();
    await pressButton('Take out, Bowl');
    repository.failNextWrite();
    await pressButton('Undo');

    await pressButton('Undo');

    expect(listCuringNames()).toContain('Bowl');
  });
});
