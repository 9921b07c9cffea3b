import { isIP } from 'node:net';
import {
  generateAuthenticationOptions,
  generateRegistrationOptions,
  verifyAuthenticationResponse,
  verifyRegistrationResponse,
} from '@simplewebauthn/server';
import { ApiError } from '../http/ApiError.js';

// EdDSA, ES256 and RS256. The library's own list probes an experimental part of Node, which warns.
const supportedAlgorithmIDs = [-8, -7, -257];

// The library checks the rest, which differs between platforms.
export const credentialSchema = {
  type: 'object',
  properties: { id: { type: 'string', maxLength: 1400 }, response: { type: 'object' } },
  required: ['id', 'response'],
};

export const invalidPasskey = () =>
  new ApiError(
    400,
    'invalid_passkey',
    'That passkey was not accepted. Try another way to sign in.',
  );

const relyingParty = ({ publicUrl }) => new URL(publicUrl).hostname;

/** Browsers bind a passkey to a name, and refuse an IP address. */
export const passkeysWork = (settings) => !isIP(relyingParty(settings).replace(/^\[|\]$/g, ''));

// An Android app's origin is its signing certificate. An iOS app's is the server's own.
const androidOrigin = (fingerprint) =>
  `android:apk-key-hash:${Buffer.from(fingerprint.replaceAll(':', ''), 'hex').toString('base64url')}`;

// With the user verified, a passkey is two factors in itself.
async function check({ settings, log }, verifier, challenge, given) {
  try {
    const result = await verifier({
      ...given,
      expectedChallenge: challenge,
      expectedRPID: relyingParty(settings),
      expectedOrigin: [
        settings.publicUrl,
        ...(settings.androidApp?.fingerprints.map(androidOrigin) ?? []),
      ],
      requireUserVerification: true,
    });
    return result.verified ? result : null;
  } catch (error) {
    log.info({ reason: error.message.slice(0, 300) }, 'Refused a passkey');
    return null;
  }
}

export const creationOptions = ({ settings }, { email, displayName }, knownIds) =>
  generateRegistrationOptions({
    rpName: 'SecOps Alerts',
    rpID: relyingParty(settings),
    userName: email,
    userDisplayName: displayName,
    supportedAlgorithmIDs,
    excludeCredentials: knownIds.map((id) => ({ id })),
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
  });

/** The sign-in method that a newly made credential stands for. */
export async function readNewPasskey(ctx, challenge, response, name) {
  const result = await check(ctx, verifyRegistrationResponse, challenge, {
    response,
    supportedAlgorithmIDs,
  });
  if (!result) throw invalidPasskey();
  const { id, publicKey, counter } = result.registrationInfo.credential;
  const secret = { id, publicKey: Buffer.from(publicKey).toString('base64') };
  return { kind: 'passkey', key: id, name, secret, counter };
}

/** Lists no credentials: the device finds its own, so this says nothing of who has an account. */
export const requestOptions = ({ settings }) =>
  generateAuthenticationOptions({ rpID: relyingParty(settings), userVerification: 'required' });

/** The passkey's new signature count, or null if the response does not prove it. */
export async function checkPasskey(ctx, challenge, response, { secret, counter }) {
  const credential = { id: secret.id, publicKey: Buffer.from(secret.publicKey, 'base64'), counter };
  const result = await check(ctx, verifyAuthenticationResponse, challenge, {
    response,
    credential,
  });
  return result?.authenticationInfo.newCounter ?? null;
}
