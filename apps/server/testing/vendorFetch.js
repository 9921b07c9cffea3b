import { viaGateway } from '#core/sources/gateway.js';

/** The only way out for a server under test: to the simulator, or nowhere. */
export function vendorFetch(simulatorUrl) {
  if (simulatorUrl) return viaGateway(fetch, simulatorUrl);
  return () => Promise.reject(new TypeError('This test has no simulator'));
}
