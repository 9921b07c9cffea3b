export { cleanUp, createScope } from './cleanUp.js';
export { apiClient, connectSocket } from './client.js';
export { createStorage, needsPostgres, onEachEngine, temporaryFolder } from './engines.js';
export { addOrganisation, addPerson } from './people.js';
export { runCli, spawnServer, startCli } from './processes.js';
export { openTestContext, startTestServer } from './startTestServer.js';
export { readAll, startVendors, startWithVendors, waitForOpenAlerts } from './vendors.js';
