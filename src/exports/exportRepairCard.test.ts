import { STEP_KINDS, type Piece, type Repair } from '@/domain/schema';
import { createFormatter } from '@/text/formatter';

import { DEFAULT_LOCALE } from '../../dev/fakes/fakeDevice';
import {
  attachSixPhotos,
  createBackupServices,
  createSampleLedger,
  createSixPhotos,
} from '../../test/backupSupport';
import { exportRepairCard } from './exportRepairCard';
import { createRepairCard } from './repairCard';
import { loadCardFigures } from './repairCardFigures';
import { calculateCardLayout } from './repairCardLayout';

const ledger = attachSixPhotos(createSampleLedger());
const [returnedRepair, activeRepair, newRepair] = ledger.repairs;
const cardInput = {
  jars: ledger.jars,
  settings: { ...ledger.settings, hourlyWage: 20, dailyCuringCost: 0.5 },
  formatter: createFormatter(DEFAULT_LOCALE, ledger.settings),
  includesCosts: false,
};

function editRepair(pieceChanges: Partial<Piece>, notes = ''): Repair {
  const steps = { ...activeRepair.steps };
  for (const kind of STEP_KINDS) steps[kind] = { ...steps[kind], notes };
  return { ...activeRepair, steps, piece: { ...activeRepair.piece, ...pieceChanges } };
}

async function shareCard(repair: Repair, includesCosts = false) {
  const services = createBackupServices();
  await (await exportRepairCard({ ...cardInput, repair, includesCosts }, services)).share();
  const [{ name, bytes }] = services.files.sharedFiles;
  return { name, html: new TextDecoder().decode(bytes) };
}

describe('text', () => {
  test('a done step shows its date with the year, and another step its state', () => {
    const { steps } = createRepairCard({ ...cardInput, repair: activeRepair });

    expect(steps.map((step) => step.status)).toEqual([
      ...Array(3).fill(expect.stringMatching(/^\d+ \w{3} 202[67]$/)),
      'In progress',
      'Pending',
    ]);
  });

  test('the metal is named', async () => {
    expect((await shareCard(activeRepair)).html).toContain('<dt>Metal</dt><dd>Silver</dd>');
  });

  test('no amount appears by default', async () => {
    expect((await shareCard(editRepair({ fee: 150 }))).html).not.toContain('$');
  });

  test("included costs equal the screen's", () => {
    const { costs } = createRepairCard({ ...cardInput, repair: activeRepair, includesCosts: true });

    expect(costs.map((cost) => cost.value)).toEqual(['$3.32', '$70.00', '$17.00', '$90.32']);
  });

  test('markup in the name, the owner and the notes stays text', async () => {
    const markup = '</title><script>alert("&")</script>';

    const { html } = await shareCard(editRepair({ name: markup, owner: markup }, markup));

    expect(html).not.toContain('<script');
    expect(html).toContain('&lt;script&gt;alert(&quot;&amp;&quot;)');
  });
});

test.each([
  ['志野茶碗', '志野茶碗 repair card.pdf'],
  ['../Bowl: 50% [blue]?', 'Bowl 50 blue repair card.pdf'],
  ['???', 'repair card.pdf'],
  ['🍵'.repeat(60), `${'🍵'.repeat(50)} repair card.pdf`],
])('the piece %s gets a valid file name', async (name, expectedName) => {
  expect((await shareCard(editRepair({ name }))).name).toBe(expectedName);
});

describe('figures', () => {
  async function describeFigures(repair: Repair, storedPositions: string[]) {
    const photos = [...createSixPhotos()].filter(([path]) =>
      storedPositions.some((position) => path.includes(position)),
    );
    const { photoStorage } = createBackupServices(new Map(photos));
    const figures = await loadCardFigures(repair, ledger.jars, photoStorage);
    return figures.map(({ kind, uri, caption }) => [
      caption,
      kind === 'photo' ? /cover|break|powder|return/.exec(atob(uri.split(',')[1]))![0] : kind,
    ]);
  }

  test.each([
    [['cover', 'break', 'powder', 'return'], 'break', 'return'],
    [['break', 'powder'], 'break', 'powder'],
    [['cover', 'break'], 'break', 'drawing'],
    [[], 'drawing', 'drawing'],
  ])('with the photos %j, before is %s and after is %s', async (positions, before, after) => {
    expect(await describeFigures(returnedRepair, positions)).toEqual([
      ['Before', before],
      ['After', after],
    ]);
  });

  test('a cover photo appears alone', async () => {
    expect(await describeFigures(returnedRepair, ['cover'])).toEqual([['', 'cover']]);
  });

  test('a piece that is still broken has no second drawing', async () => {
    expect(await describeFigures(newRepair, [])).toEqual([['Before', 'drawing']]);
  });
});

describe('layout', () => {
  function calculateLayout(repair: Repair) {
    return calculateCardLayout(createRepairCard({ ...cardInput, repair }));
  }

  test('a paragraph on every step is printed whole', () => {
    expect(calculateLayout(editRepair({}, 'word '.repeat(100))).areNotesShortened).toBe(false);
  });

  test('2,000 characters on one step are printed whole', () => {
    const repair = editRepair({});
    const fill = { ...repair.steps.fill, notes: 'word '.repeat(400) };

    expect(calculateLayout({ ...repair, steps: { ...repair.steps, fill } })).toMatchObject({
      areNotesShortened: false,
    });
  });

  test('2,000 characters on every step are shortened', () => {
    expect(calculateLayout(editRepair({}, 'word '.repeat(400))).areNotesShortened).toBe(true);
  });
});
