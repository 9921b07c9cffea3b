export { assertAccessible } from './accessibility.js';
export { assertListed, raiseAlerts, rowsInOrder, vendorPath } from './alerts.js';
export { alertRows, enterDemo, signInAs } from './app.js';
export { launchBrowser, newPhone, openPhone } from './browser.js';
export { skip } from './requirements.js';
export { startSandbox } from './sandbox.js';
export { storedOnDevice } from './storage.js';
