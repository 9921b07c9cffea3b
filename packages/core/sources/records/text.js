const SUSPECT = /[\0\ud800-\udfff]/;
const PAIR_OR_UNSTORABLE = /[\ud800-\udbff][\udc00-\udfff]|[\0\ud800-\udfff]/g;

// Every string of every record is checked. The built-in is several times faster where it exists.
const isPlain = String.prototype.isWellFormed
  ? (text) => text.isWellFormed() && !text.includes('\0')
  : (text) => !SUSPECT.test(text);

/** Replaces NUL and lone surrogates, which PostgreSQL and UTF-8 refuse, with U+FFFD. */
export function storable(text) {
  if (isPlain(text)) return text;
  return text.replace(PAIR_OR_UNSTORABLE, (match) => (match.length === 2 ? match : '\ufffd'));
}

/** At most `length` code units, ending in an ellipsis if cut, and never inside a surrogate pair. */
export function clip(text, length) {
  if (text == null) return null;
  if (text.length <= length) return text;
  return `${text.slice(0, length - 1).replace(/[\ud800-\udbff]$/, '')}…`;
}

/** The parts that are present, joined; null if none is. */
export const joinPresent = (separator, ...parts) => parts.filter(Boolean).join(separator) || null;

/** `DOMAIN\name`, or the name alone. */
export function accountName(domain, name) {
  if (!name) return null;
  return domain && !/[\\@]/.test(name) ? `${domain}\\${name}` : name;
}

/** Joins a folder and a file name in the folder's own style, unless it ends in the name already. */
export function filePath(folder, name) {
  if (!folder || !name) return folder ?? name;
  const separator = folder.includes('/') && !folder.includes('\\') ? '/' : '\\';
  if (folder.endsWith(separator + name)) return folder;
  return folder.endsWith(separator) ? folder + name : folder + separator + name;
}

export const lastSegment = (path) =>
  path?.slice(Math.max(path.lastIndexOf('/'), path.lastIndexOf('\\')) + 1) || null;

/** Lower case without separators, so that `inProgress`, `In Progress` and `in_progress` agree. */
export const wordKey = (word) => word?.toLowerCase().replace(/[\s_-]/g, '');
