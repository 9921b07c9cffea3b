import { createServer } from '../createServer.js';
import { createSetupLink } from '../members/invitations.js';
import { readSettings } from '../settings.js';
import { untilStopped } from './untilStopped.js';

export function serve() {
  return untilStopped(async () => {
    const server = await createServer(readSettings());
    const { publicUrl } = server.ctx.settings;
    console.log(
      `Listening on ${server.url}\nApp:    ${publicUrl}/app\nPortal: ${publicUrl}/portal`,
    );
    const setupLink = await createSetupLink(server.ctx);
    if (setupLink) console.log(`\nCreate the organisation and its first admin:\n${setupLink}`);
    return server;
  });
}
