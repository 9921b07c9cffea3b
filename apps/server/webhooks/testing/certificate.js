import { execFileSync, spawnSync } from 'node:child_process';

/** A reason to skip, or false. */
export const opensslMissing = spawnSync('openssl', ['version']).status !== 0 && 'needs openssl';

/** A fresh self-signed certificate and its key, for the given subjectAltName. */
export function makeCertificate(names = 'IP:127.0.0.1,DNS:hooks.example') {
  const args = `req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -days 1 -keyout -
    -subj /CN=receiver -addext subjectAltName=${names}`.split(/\s+/);
  const pem = execFileSync('openssl', args, { encoding: 'utf8', stdio: 'pipe' });
  const split = pem.indexOf('-----BEGIN CERTIFICATE');
  return { key: pem.slice(0, split), cert: pem.slice(split) };
}
