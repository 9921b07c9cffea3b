const format = new Intl.DateTimeFormat(undefined, { dateStyle: 'medium', timeStyle: 'short' });

export const dateTime = (iso) => (iso ? format.format(new Date(iso)) : 'Never');
