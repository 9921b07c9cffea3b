import assert from 'node:assert/strict';

import { addOrganisation, cleanUp, startTestServer } from '#server/testing/index.js';
import { generateRecords } from '#simulator/generate.js';
import { startSimulator } from '#simulator/index.js';

import { APP_DIR } from './requirements.js';

/**
 * A real server, not a sandbox, with one organisation, for the length of test `t`.
 * `connect(source, options)` adds a connection whose vendor holds one generated alert.
 */
export async function startOrganisation(t) {
  const simulator = await startSimulator();
  cleanUp(t, simulator.close);
  const env = { SECOPS_APP_DIR: APP_DIR };
  const server = await startTestServer(t, { engine: 'sqlite', env, simulatorUrl: simulator.url });
  const org = await addOrganisation(server);

  async function connect(source, options) {
    simulator.control.putAlerts(source, generateRecords(source, 1, options));
    const connection = { source, label: 'Main', credentials: simulator.credentials[source] };
    assert.equal((await org.admin.api.post('/connections', connection)).status, 201);
  }

  return { server: { ...server, publicUrl: server.ctx.settings.publicUrl }, org, connect };
}
