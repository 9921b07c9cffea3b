import { api } from './api.js';
import { forgetToken, readToken } from './session.js';

const OPEN_TO_ALL = ['account', 'sessions'];

// Kept for the life of the page. It only decides what is shown: the server checks each request.
let profile = null;

function readProfile() {
  profile ??= api('/me').catch((error) => {
    profile = null;
    throw error;
  });
  return profile;
}

const signedOut = () => Object.assign(new Error(), { message: false });

/** Signing in is not here: each way of doing it ends in `enterPortal`. */
export const authProvider = {
  async checkAuth() {
    if (!readToken()) throw signedOut();
  },
  // `request` ends a refused session itself, since not every call goes through the data provider.
  async checkError() {},
  async logout() {
    // Out of reach, the server cannot be told; this browser forgets the session all the same.
    if (readToken()) await api('/auth/sign-out', { method: 'POST' }).catch(() => null);
    forgetToken();
    profile = null;
  },
  async getIdentity() {
    const me = await readProfile();
    return { ...me, fullName: me.displayName };
  },
  canAccess: async ({ resource }) =>
    OPEN_TO_ALL.includes(resource) || (await readProfile()).role === 'admin',
};
