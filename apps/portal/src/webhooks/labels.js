export const FORMAT_LABELS = {
  alert: 'Alert (normalised JSON)',
  ocsf: 'OCSF Detection Finding',
  chat: 'Chat (Slack-compatible)',
};

export const DELIVERY_LABELS = { pending: 'Pending', delivered: 'Delivered', failed: 'Failed' };

export const capitalised = (word) => word[0].toUpperCase() + word.slice(1);
