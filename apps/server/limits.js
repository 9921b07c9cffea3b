/** What the server accepts. Each is well above what the app and the portal send. */
export const LIMITS = {
  bodyBytes: 1024 * 1024,
  jsonDepth: 32,
  pageSize: 500,
  bulkAlerts: 500,
  connections: 500,
  idLength: 2048,
  socketMessageBytes: 64 * 1024,
  requestSeconds: 30,
};
