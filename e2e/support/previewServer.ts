import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer, type Server } from 'node:http';
import path from 'node:path';
import serveHandler from 'serve-handler';

const PREVIEW_DIRECTORY = path.join(__dirname, '../../dev/dist');
const HOST = '127.0.0.1';
const PORT = Number(process.env.PREVIEW_PORT ?? 8090);

export const PREVIEW_ORIGIN = `http://${HOST}:${PORT}`;

/** Serves the exported preview at PREVIEW_ORIGIN. Any path that is not a file is a route. */
export async function startPreviewServer(): Promise<Server> {
  if (!existsSync(path.join(PREVIEW_DIRECTORY, 'index.html'))) {
    throw new Error(`${PREVIEW_DIRECTORY} has no index.html; run npm run build:preview`);
  }
  const server = createServer((request, response) =>
    serveHandler(request, response, {
      public: PREVIEW_DIRECTORY,
      rewrites: [{ source: '**', destination: '/index.html' }],
    }),
  );
  await once(server.listen(PORT, HOST), 'listening');
  return server;
}
