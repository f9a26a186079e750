import { startPreviewServer } from './previewServer';

/** Playwright calls the returned function after the last test. */
export default async function setUpPreviewServer(): Promise<() => void> {
  const server = await startPreviewServer();
  return () => server.close();
}
