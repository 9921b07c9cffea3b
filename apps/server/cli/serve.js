import { createServer } from '../createServer.js';
import { createSetupLink } from '../members/invitations.js';
import { readSettings } from '../settings.js';
import { untilStopped } from './untilStopped.js';

/** Starts a server and prints its addresses, with the set-up link if its database is empty. */
export async function startAndAnnounce(settings, options) {
  const server = await createServer(settings, options);
  const { publicUrl } = server.ctx.settings;
  console.log(`Listening on ${server.url}\nApp:    ${publicUrl}/app\nPortal: ${publicUrl}/portal`);
  const setupLink = await createSetupLink(server.ctx);
  if (setupLink) console.log(`\nCreate the organisation and its first admin:\n${setupLink}`);
  return server;
}

export const serve = () => untilStopped(() => startAndAnnounce(readSettings()));
