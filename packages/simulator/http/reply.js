/** A reply is `{status, headers, body}`, with the body already text. */
export const jsonText = (status, body, headers = {}) => ({
  status,
  headers: { 'Content-Type': 'application/json; charset=utf-8', ...headers },
  body,
});

export const json = (status, value, headers) => jsonText(status, JSON.stringify(value), headers);

/** A 200 whose object holds `fields` and, under `key`, items that are already JSON text. */
export function jsonList(key, items, fields = {}, headers) {
  const rest = JSON.stringify(fields).slice(1, -1);
  return jsonText(200, `{${rest}${rest && ','}"${key}":[${items.join(',')}]}`, headers);
}

/** Thrown by a handler to answer with `reply`. */
export class Refusal extends Error {
  constructor(reply) {
    super(`Refused with ${reply.status}`);
    this.reply = reply;
  }
}
