import { createLedgerFixture, type LedgerFixture } from '../../test/ledgerFixture';
import { restockJar } from './commands/jars';
import { calculateMeasuredYield, listJarHistory } from './jarUsage';

const shelf = createLedgerFixture()
  .addJar('gold')
  .addJar('silver', { material: 'silver' })
  .addJar('lacquer', { material: 'rawLacquer' });

describe('listJarHistory', () => {
  const used = shelf.addPiece('bowl').saveStep('bowl', 'powder', {
    lines: [
      ['gold', 0.5],
      ['silver', 0.1],
    ],
  });

  it("lists the jar's lines and adjustments, newest first, each line with its piece", () => {
    const { ledger } = used
      .setTime('2027-01-12T10:00:00Z')
      .applyCommand(restockJar, { jarId: 'gold', quantity: 1, pricePerUnit: null });
    expect(listJarHistory(ledger, 'gold')).toMatchObject([
      { adjustment: { kind: 'restock', delta: 1 } },
      { line: { quantity: 0.5 }, stepKind: 'powder', repair: { piece: { id: 'bowl' } } },
      { adjustment: { kind: 'opening', delta: 2 } },
    ]);
  });
});

describe('calculateMeasuredYield', () => {
  function addReturnedPiece(
    fixture: LedgerFixture,
    pieceId: string,
    seamLengthCm: number | null,
    quantities: Record<string, number>,
  ) {
    return fixture
      .addPiece(pieceId, { seamLengthCm })
      .saveStep(pieceId, 'powder', { lines: Object.entries(quantities) })
      .markDone(pieceId, 'return');
  }

  function measureYield(fixture: LedgerFixture, jarId = 'gold') {
    return calculateMeasuredYield(fixture.ledger, fixture.getJar(jarId));
  }

  const oneReturned = addReturnedPiece(shelf, 'bowl', 30, { gold: 0.05, lacquer: 1 });

  it('divides the total seam by the total quantity', () => {
    const fixture = addReturnedPiece(oneReturned, 'vase', 20, { gold: 0.15 });
    expect(measureYield(fixture)).toEqual({ repairCount: 2, yieldCmPerUnit: 250 });
  });

  it('counts the seam of a piece with two lines once', () => {
    const fixture = oneReturned.saveStep('bowl', 'fill', { lines: [['gold', 0.05]] });
    expect(measureYield(fixture)).toEqual({ repairCount: 1, yieldCmPerUnit: 300 });
  });

  it('leaves out a piece that also used another metal jar', () => {
    expect(measureYield(addReturnedPiece(shelf, 'vase', 20, { gold: 1, silver: 1 }))).toBeNull();
  });

  it.each([null, 0])('leaves out a piece whose seam length is %s', (seamLengthCm) => {
    expect(measureYield(addReturnedPiece(shelf, 'vase', seamLengthCm, { gold: 1 }))).toBeNull();
  });

  it('leaves out a piece that is still on the bench', () => {
    expect(measureYield(oneReturned.saveStep('bowl', 'return', { action: 'reopen' }))).toBeNull();
  });

  it('measures nothing for lacquer', () => {
    expect(measureYield(oneReturned, 'lacquer')).toBeNull();
  });
});
