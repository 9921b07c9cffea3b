export const isObject = (value) =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

export const isIdList = (value) =>
  Array.isArray(value) && value.length > 0 && value.every((id) => typeof id === 'string' && id);

export const hasContentType = (request, type) =>
  request.headers['content-type']?.split(';')[0].trim().toLowerCase() === type;

/** The body if it is a JSON object, else null. */
export function jsonObjectOf(request) {
  try {
    const value = JSON.parse(request.body.toString());
    return isObject(value) ? value : null;
  } catch {
    return null;
  }
}

export const formOf = (request) =>
  new URLSearchParams(
    hasContentType(request, 'application/x-www-form-urlencoded') ? request.body.toString() : '',
  );

/** The body's bytes, or null if there are too many. The rest is drained so that a reply gets through. */
export async function readBody(incoming, limitBytes) {
  const chunks = [];
  let size = 0;
  for await (const chunk of incoming) {
    size += chunk.length;
    if (size <= limitBytes) chunks.push(chunk);
  }
  return size <= limitBytes ? Buffer.concat(chunks) : null;
}
