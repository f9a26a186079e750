// The prefix keeps ids unique across reloads of the preview, whose ledger persists.
const ID_PREFIX = Date.now().toString(36);
let idCount = 0;

export function createFakeId(): string {
  idCount += 1;
  return `${ID_PREFIX}-${idCount}`;
}
