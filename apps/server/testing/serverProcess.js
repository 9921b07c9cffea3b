// `serve`, with vendor calls sent to the simulator whose URL is the first argument.
import { startAndAnnounce } from '../cli/serve.js';
import { untilStopped } from '../cli/untilStopped.js';
import { readSettings } from '../settings.js';
import { vendorFetch } from './vendorFetch.js';

await untilStopped(() => {
  const [simulatorUrl, overrides] = process.argv.slice(2);
  const settings = { ...readSettings(), ...JSON.parse(overrides) };
  return startAndAnnounce(settings, { fetch: vendorFetch(simulatorUrl) });
});
