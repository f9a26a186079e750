import { createLedgerFixture, FIXTURE_NOW } from './ledgerFixture';
import { renderApp } from './renderApp';

/** Launches on the editor of the jar `gold`, which must be the first jar of `fixture`. */
export async function renderJar(fixture = createLedgerFixture().addJar('gold')) {
  const { ledger } = fixture;
  const app = await renderApp({ ledger, initialUrl: '/jar/gold', now: FIXTURE_NOW });
  return { ...app, getStoredJar: () => app.repository.getStoredLedger().jars[0] };
}
