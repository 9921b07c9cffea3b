/**
 * A `fetch` that sends `https://HOST/path` to `${baseUrl}/HOST/path`. Adapters always address the
 * real vendor; this is how the sandbox and the tests put the simulator in its place.
 */
export function viaGateway(fetch, baseUrl) {
  const base = baseUrl.replace(/\/+$/, '');
  return (url, init) => {
    const [, host, rest] = /^https:\/\/([^/:]+)(?::443)?(\/.*)$/s.exec(url) ?? [];
    if (!host) return Promise.reject(new TypeError('The gateway takes only https URLs.'));
    return fetch(`${base}/${host}${rest}`, init);
  };
}
