import { createLedgerFixture } from '../../test/ledgerFixture';
import { countRepairsByStep, getCurrentStepKind, getSeamFinish } from './progress';

const bench = createLedgerFixture()
  .addJar('silver', { material: 'silver' })
  .addJar('lacquer', { material: 'rawLacquer' })
  .addPiece('bowl');

it('takes the first step that is not done as the current one', () => {
  const fixture = bench.markDone('bowl', 'break').markDone('bowl', 'fill');
  expect(getCurrentStepKind(fixture.getRepair('bowl'))).toBe('bind');
});

it('has no current step for a returned piece, even with an earlier step open', () => {
  expect(getCurrentStepKind(bench.markDone('bowl', 'return').getRepair('bowl'))).toBeNull();
});

it('counts the active pieces at each step', () => {
  const { ledger } = bench
    .addPiece('vase')
    .markDone('vase', 'break')
    .addPiece('plate')
    .markDone('plate', 'return');
  expect(countRepairsByStep(ledger.repairs)).toEqual({
    break: 1,
    bind: 1,
    fill: 0,
    powder: 0,
    return: 0,
  });
});

it.each([
  ['crack', bench],
  ['bound', bench.markDone('bowl', 'bind')],
  [
    'filled',
    bench.markDone('bowl', 'fill').saveStep('bowl', 'powder', { lines: [['lacquer', 1]] }),
  ],
  ['silver', bench.saveStep('bowl', 'powder', { lines: [['silver', 1]] })],
])('shows the seam as %s at that stage of the repair', (expectedFinish, fixture) => {
  expect(getSeamFinish(fixture.getRepair('bowl'), fixture.ledger.jars)).toBe(expectedFinish);
});
