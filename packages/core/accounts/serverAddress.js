export const isLoopbackHost = (hostname) =>
  hostname === 'localhost' || hostname === '[::1]' || /^127(\.\d{1,3}){3}$/.test(hostname);

/** The origin that a typed or pasted address means. Plain http is for this machine only. */
export function readServerAddress(text) {
  const url = parse(text.trim());
  if (!url?.hostname || url.username || !['http:', 'https:'].includes(url.protocol)) {
    return { url: null, problem: 'invalid' };
  }
  if (url.protocol === 'http:' && !isLoopbackHost(url.hostname)) {
    return { url: null, problem: 'insecure' };
  }
  return { url: url.origin, problem: null };
}

function parse(address) {
  try {
    return new URL(address.includes('://') ? address : `https://${address}`);
  } catch {
    return null;
  }
}
