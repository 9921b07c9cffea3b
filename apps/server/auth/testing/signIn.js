import assert from 'node:assert/strict';
import { TOTP } from 'otpauth';
import { addOrganisation, apiClient, startTestServer } from '../../testing/index.js';

export const PASSWORD = 'correct horse battery';

/** A server and its one organisation, as `{ server, org, admin, member, viewer }`. */
export async function startOrganisation(t, options) {
  const server = await startTestServer(t, options);
  const org = await addOrganisation(server);
  return { server, org, admin: org.admin, member: org.member, viewer: org.viewer };
}

/** The body of a call that must succeed. */
export async function ok(call) {
  const { status, body } = await call;
  assert.ok(status < 300, `${status} ${JSON.stringify(body)}`);
  return body;
}

/** How a call ended, such as '204' or '409 last_admin'. */
export async function outcome(call) {
  const { status, body } = await call;
  return [status, body.error?.code].filter(Boolean).join(' ');
}

export const tokenOf = (link) => link.split('token=')[1];

export const invite = async (admin, email, role = 'member') =>
  tokenOf((await ok(admin.api.post('/invitations', { email, role }))).url);

export const codeFor = ({ clock }, secret) =>
  new TOTP({ secret }).generate({ timestamp: clock.now() });

/** Moves time on to the next code, and returns it. */
export function nextCode(server, secret) {
  server.clock.advance(30_000);
  return codeFor(server, secret);
}

/** Finishes a link with a password. Returns the codes' `secret`, and the session's `token` and `api`. */
export async function joinWithPassword(server, token, password = PASSWORD) {
  const { post } = server.anonymous;
  const { ticket, secret } = await ok(
    post('/invitations/password', { token, displayName: 'Ada', password }),
  );
  const session = await ok(post('/invitations/otp', { ticket, code: codeFor(server, secret) }));
  return { ...session, secret, api: apiClient(server.url, session.token) };
}

/** The response to the last step. */
export async function signInWithPassword(server, { email, password = PASSWORD, secret, client }) {
  const { post } = server.anonymous;
  const { ticket } = await ok(post('/auth/password', { email, password }));
  return post('/auth/otp', { ticket, code: nextCode(server, secret), client });
}

/** Audit records of one action, oldest first. */
export const audited = async (admin, action) =>
  (await ok(admin.api.get(`/audit?action=${action}&limit=500`))).items.reverse();
