import { Info } from 'luxon';

/** Monday is 1, as the server counts. */
export const WEEKDAYS = Info.weekdays('long', { locale: 'en' }).map((name, index) => ({
  id: index + 1,
  name,
}));
