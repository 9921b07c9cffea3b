import { createMovableClock } from '#core/testing/movableClock.js';
import { generateRecords } from '../generate.js';
import { startSimulator } from '../index.js';

export const MINUTE = 60_000;
export const GRAPH_SCOPE = 'https://graph.microsoft.com/.default';
export const MACHINES_SCOPE = 'https://api.securitycenter.microsoft.com/.default';
export const ARM_SCOPE = 'https://management.azure.com/.default';

function parseIfJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return text;
  }
}

/** A simulator for one test, with plain HTTP calls to it that use none of the adapters' code. */
export async function startHarness(t, options) {
  const clock = createMovableClock();
  const sim = await startSimulator({ clock, ...options });
  t.after(sim.close);

  /** `address` is a vendor's https URL or `/_control/…`. A `json` or `form` body makes it a POST. */
  async function call(address, { method, token, json, form, body, headers, signal } = {}) {
    const sent =
      json === undefined ? (form ? new URLSearchParams(form) : body) : JSON.stringify(json);
    const response = await fetch(sim.url + address.replace('https:/', ''), {
      method: method ?? (sent === undefined ? 'GET' : 'POST'),
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(json !== undefined && { 'Content-Type': 'application/json' }),
        ...headers,
      },
      body: sent,
      signal,
    });
    return {
      status: response.status,
      headers: response.headers,
      body: parseIfJson(await response.text()),
    };
  }

  function askFalcon(changes, host = 'api.crowdstrike.com') {
    const { clientId, clientSecret } = sim.credentials.E1;
    const form = { client_id: clientId, client_secret: clientSecret, ...changes };
    return call(`https://${host}/oauth2/token`, { form });
  }

  function askEntra(
    source,
    scope,
    { tenant, host = 'login.microsoftonline.com', ...changes } = {},
  ) {
    const { tenantId, clientId, clientSecret } = sim.credentials[source];
    const form = {
      grant_type: 'client_credentials',
      client_id: clientId,
      client_secret: clientSecret,
      scope,
    };
    return call(`https://${host}/${tenant ?? tenantId}/oauth2/v2.0/token`, {
      form: { ...form, ...changes },
    });
  }

  function inject(source, count, generatorOptions) {
    const records = generateRecords(source, count, { now: clock.now(), ...generatorOptions });
    sim.control.putAlerts(source, records);
    return records;
  }

  return {
    ...sim,
    clock,
    call,
    askFalcon,
    askEntra,
    inject,
    falconToken: async () => (await askFalcon()).body.access_token,
    entraToken: async (source, scope) => (await askEntra(source, scope)).body.access_token,
  };
}
