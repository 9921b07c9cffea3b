import { createServer } from '../createServer.js';
import { readSettings } from '../settings.js';
import { untilStopped } from './untilStopped.js';

export function serve() {
  return untilStopped(async () => {
    const server = await createServer(readSettings());
    const { publicUrl } = server.ctx.settings;
    console.log(
      `Listening on ${server.url}\nApp:    ${publicUrl}/app\nPortal: ${publicUrl}/portal`,
    );
    return server;
  });
}
