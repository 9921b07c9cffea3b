export const OPEN_STATUSES = ['new', 'acknowledged', 'in_progress'];
export const CLOSED_STATUSES = ['resolved', 'dismissed', 'archived'];
export const STATUSES = [...OPEN_STATUSES, ...CLOSED_STATUSES];

export const isOpen = (status) => OPEN_STATUSES.includes(status);
