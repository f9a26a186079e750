import { createLedgerFixture, type LedgerFixture } from '../../test/ledgerFixture';
import { setJarArchived } from './commands/jars';
import { loadSampleBench } from './commands/sampleBench';
import { estimateMetalCost, rankMetalJars } from './estimates';

describe('estimateMetalCost', () => {
  const shelf = createLedgerFixture({ hourlyWage: 20 })
    .addJar('gold')
    .addJar('silver', { material: 'silver', pricePerUnit: 10 })
    .addJar('lacquer', { material: 'rawLacquer', pricePerUnit: 2 })
    .addJar('clay', { material: 'other', pricePerUnit: 1 });
  const bench = shelf.addPiece('bowl', { seamLengthCm: 25 });

  function estimateGold(fixture: LedgerFixture) {
    return estimateMetalCost(fixture.ledger, fixture.getRepair('bowl'), fixture.getJar('gold'));
  }

  it('needs 0.5 g costing 40 for a seam of 25 cm at 50 cm/g and 80/g', () => {
    expect(estimateGold(bench)).toEqual({
      quantity: 0.5,
      powderCost: 40,
      projectedTotal: 40,
      hasEnoughStock: true,
    });
  });

  it('replaces the metal on the powder step, and keeps lacquer, other lines and labour', () => {
    const fixture = bench.saveStep('bowl', 'powder', {
      hours: 1,
      lines: [
        ['silver', 0.5],
        ['lacquer', 1],
        ['clay', 1],
      ],
    });
    expect(estimateGold(fixture)?.projectedTotal).toBe(20 + 2 + 1 + 40);
  });

  it('keeps metal that was logged on another step', () => {
    const fixture = bench.saveStep('bowl', 'fill', { lines: [['silver', 0.5]] });
    expect(estimateGold(fixture)?.projectedTotal).toBe(45);
  });

  it('projects the sum of the figures on screen: a total of 1.00 and powder of 40.00', () => {
    const fixture = shelf
      .addPiece('bowl', { seamLengthCm: 25.0025 })
      .saveStep('bowl', 'bind', { lines: [['clay', 1.004]] });
    expect(estimateGold(fixture)).toMatchObject({ powderCost: 40, projectedTotal: 41 });
  });

  it.each([null, 0])('gives nothing for a seam length of %s', (seamLengthCm) => {
    expect(estimateGold(shelf.addPiece('bowl', { seamLengthCm }))).toBeNull();
  });

  it('says when the stock is too little', () => {
    const fixture = shelf.addPiece('bowl', { seamLengthCm: 101 });
    expect(estimateGold(fixture)?.hasEnoughStock).toBe(false);
  });

  it('counts the powder that the piece already took from the jar as available', () => {
    const fixture = bench.saveStep('bowl', 'powder', { lines: [['gold', 2]] });
    expect(estimateGold(fixture)?.hasEnoughStock).toBe(true);
  });
});

describe('rankMetalJars', () => {
  const shelf = createLedgerFixture().addJar('older').addJar('newer').addPiece('bowl');

  function listGoldJarIds({ ledger }: LedgerFixture) {
    return rankMetalJars(ledger, 'gold').map((jar) => jar.id);
  }

  it('ranks the newest jar first while none is used', () => {
    expect(listGoldJarIds(shelf)).toEqual(['newer', 'older']);
  });

  it('ranks the most recently used jar first', () => {
    const fixture = shelf
      .saveStep('bowl', 'powder', { lines: [['newer', 0.1]] })
      .setTime('2027-01-12T10:00:00Z')
      .saveStep('bowl', 'fill', { lines: [['older', 0.1]] });
    expect(listGoldJarIds(fixture)).toEqual(['older', 'newer']);
  });

  it('ranks a sample jar last although it is newest and used', () => {
    const fixture = shelf.applyCommand(loadSampleBench, undefined);
    expect(listGoldJarIds(fixture)).toEqual(['newer', 'older', expect.any(String)]);
  });

  it('leaves out an archived jar', () => {
    const fixture = shelf.applyCommand(setJarArchived, { jarId: 'newer', archived: true });
    expect(listGoldJarIds(fixture)).toEqual(['older']);
  });

  it('is empty for a metal without a jar', () => {
    expect(rankMetalJars(shelf.ledger, 'tin')).toEqual([]);
  });
});
