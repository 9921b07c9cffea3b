export const orgRoom = (orgId) => `org:${orgId}`;
export const memberRoom = (memberId) => `member:${memberId}`;
/** Takes the id of a session or of an API key. */
export const sessionRoom = (id) => `session:${id}`;
