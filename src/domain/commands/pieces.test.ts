import { createLedgerFixture, PIECE_FIELDS } from '../../../test/ledgerFixture';
import { listSteps } from '../ledger';
import { deletePiece, updatePiece } from './pieces';

const bench = createLedgerFixture()
  .addJar('gold', { stock: 2 })
  .addPiece('bowl')
  .addPiece('vase')
  .saveStep('bowl', 'fill', { lines: [['gold', 0.1]] })
  .saveStep('bowl', 'powder', { lines: [['gold', 0.2]] })
  .saveStep('vase', 'powder', { lines: [['gold', 0.5]] });

it('creates a piece with five pending steps', () => {
  const repair = createLedgerFixture().addPiece('bowl').getRepair('bowl');
  expect(listSteps(repair).map(({ kind, state }) => `${kind} ${state}`)).toEqual([
    'break pending',
    'bind pending',
    'fill pending',
    'powder pending',
    'return pending',
  ]);
});

it('keeps the steps and lines of an edited piece', () => {
  const fields = { ...PIECE_FIELDS, name: 'Rice bowl' };
  const repair = bench.applyCommand(updatePiece, { pieceId: 'bowl', fields }).getRepair('bowl');
  const previousRepair = bench.getRepair('bowl');
  expect(repair).toEqual({ ...previousRepair, piece: { ...previousRepair.piece, ...fields } });
});

it('returns the lines of a deleted piece to stock, and no others', () => {
  expect(bench.applyCommand(deletePiece, { pieceId: 'bowl' }).getJar('gold').stock).toBe(1.5);
});

it('refuses to delete a piece twice', () => {
  const fixture = bench.applyCommand(deletePiece, { pieceId: 'bowl' });
  expect(fixture.getCommandError(deletePiece, { pieceId: 'bowl' })).toEqual({ code: 'notFound' });
});

it('stores a name of 60 code points that takes 120 UTF-16 units', () => {
  const name = '𠮷'.repeat(60);
  expect(bench.addPiece('plate', { name }).getRepair('plate').piece.name).toBe(name);
});

it('never stores a name of 61 code points', () => {
  expect(() => bench.addPiece('plate', { name: 'a'.repeat(61) })).toThrow(/60 code points/);
});
