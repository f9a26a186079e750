import { createLedgerFixture } from '../../test/ledgerFixture';
import {
  calculateAverageUnitPrice,
  calculateFillLevel,
  calculatePackUnitPrice,
  calculateSeamCoverage,
  calculateStockValue,
  isLowStock,
  listJarQuantities,
} from './stock';

const shelf = createLedgerFixture().addJar('gold', { stock: 2, lowThreshold: 1 });
const jar = shelf.getJar('gold');

describe('low stock', () => {
  it.each([
    [1.0001, false],
    [1, true],
    [0.9, true],
  ])('at %d against a threshold of 1 is %s', (stock, isExpectedLow) => {
    expect(isLowStock({ ...jar, stock })).toBe(isExpectedLow);
  });

  it('leaves out an archived jar', () => {
    expect(isLowStock({ ...jar, stock: 0, archived: true })).toBe(false);
  });
});

describe('packs', () => {
  it('gives the unit price of a pack unrounded', () => {
    expect(calculatePackUnitPrice(0.3, 100)).toBe(1000 / 3);
  });

  it('averages 0.1 g at 9,500 and a 0.5 g pack for 8,500 as 15,750', () => {
    const remainder = { ...jar, stock: 0.1, pricePerUnit: 9500 };
    expect(calculateAverageUnitPrice(remainder, 0.5, 8500)).toBe(15_750);
  });

  it("averages an empty jar at the pack's own unit price", () => {
    expect(calculateAverageUnitPrice({ ...jar, stock: 0 }, 0.5, 8500)).toBe(17_000);
  });
});

it('covers stock × yield of seam, without a binary rounding error', () => {
  expect(calculateSeamCoverage({ ...jar, stock: 0.29, yieldCmPerUnit: 100 })).toBe(29);
});

it('values the stock of all jars at their prices', () => {
  expect(calculateStockValue([jar, { ...jar, stock: 0.1, pricePerUnit: 0.85 }], 2)).toBe(160.09);
});

it('lists what goes back on the shelf once for each jar that a piece uses', () => {
  const fixture = shelf
    .addJar('tin')
    .addPiece('bowl')
    .saveStep('bowl', 'fill', { lines: [['gold', 0.1]] })
    .saveStep('bowl', 'powder', { lines: [['gold', 0.2]] });
  expect(listJarQuantities(fixture.getRepair('bowl').materialLines, fixture.ledger.jars)).toEqual([
    { jar: fixture.getJar('gold'), quantity: 0.3 },
  ]);
});

describe('fill level', () => {
  it('is the fraction of the largest delivery that is left', () => {
    expect(calculateFillLevel({ ...jar, stock: 0.5 }, shelf.ledger.stockAdjustments)).toBe(0.25);
  });

  it('is 0 for a jar that never held anything', () => {
    expect(calculateFillLevel({ ...jar, stock: 0, lowThreshold: 0 }, [])).toBe(0);
  });
});
