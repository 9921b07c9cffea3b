import { toChat } from './chat.js';
import { toOcsf } from './ocsf.js';

const WITHOUT_RAW = '-raw';

/** Endpoints with the same variant are sent the same bytes, so those are stored once. */
export function variantOf({ format, includeRaw }) {
  return includeRaw || format === 'chat' ? format : format + WITHOUT_RAW;
}

/** The request body of an event. */
export function render(event, { format, includeRaw }, publicUrl) {
  if (format === 'chat') return JSON.stringify(toChat(event, publicUrl));
  const { type, connection, host, page } = event;
  const alert = event.alert && (includeRaw ? event.alert : { ...event.alert, raw: undefined });
  // OCSF has no finding for a failed connection, a host or a page: those keep our own shape.
  if (!alert || page) return JSON.stringify({ type, connection, host, page, alert });
  return JSON.stringify(format === 'ocsf' ? toOcsf({ ...event, alert }) : alert);
}
