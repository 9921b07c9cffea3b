export const orgRoom = (orgId) => `org:${orgId}`;
export const memberRoom = (memberId) => `member:${memberId}`;
