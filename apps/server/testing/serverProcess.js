// `serve`, with vendor calls sent to the simulator whose URL is the first argument.
import { untilStopped } from '../cli/untilStopped.js';
import { createServer } from '../createServer.js';
import { readSettings } from '../settings.js';
import { vendorFetch } from './vendorFetch.js';

await untilStopped(async () => {
  const [simulatorUrl, overrides] = process.argv.slice(2);
  const settings = { ...readSettings(), ...JSON.parse(overrides) };
  const server = await createServer(settings, { fetch: vendorFetch(simulatorUrl) });
  console.log(`Listening on ${server.url}`);
  return server;
});
