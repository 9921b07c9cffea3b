import { HttpError } from 'react-admin';

import { endSession, readToken } from './session.js';

const UNREACHABLE = 'The server cannot be reached. Check your connection and try again.';

function addressOf(path, searchParams) {
  const given = Object.entries(searchParams).filter(([, value]) => value != null && value !== '');
  return given.length > 0 ? `${path}?${new URLSearchParams(given)}` : path;
}

/** Calls the server as the signed-in member. Resolves with the Response, or throws an HttpError. */
export async function request(path, { method = 'GET', json, searchParams = {} } = {}) {
  const token = readToken();
  const response = await fetch(addressOf(path, searchParams), {
    method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(json && { 'content-type': 'application/json' }),
    },
    body: json && JSON.stringify(json),
  }).catch(() => {
    throw new HttpError(UNREACHABLE, 0);
  });
  if (response.ok) return response;
  if (response.status === 401 && token) endSession();
  const body = await response.json().catch(() => null);
  const message = body?.error?.message ?? `The server answered ${response.status}.`;
  throw new HttpError(message, response.status, body);
}

/** As `request`, but resolves with the parsed reply, or null if there is none. */
export async function api(path, options) {
  const text = await (await request(path, options)).text();
  return text ? JSON.parse(text) : null;
}

export const post = (path, json) => api(path, { method: 'POST', json });
