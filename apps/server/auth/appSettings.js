// Setting parsers. Each throws an Error whose message completes "NAME must be …".

export function iosAppId(text) {
  if (/^[A-Z0-9]{10}\.[\w.-]+$/.test(text)) return text;
  throw new Error('a team id and a bundle id, such as ABCDE12345.com.example.alerts');
}

export function androidApp(text) {
  const [packageName, ...fingerprints] = text.split(/[\s,]+/);
  const isFingerprint = (each) => /^([0-9a-f]{2}:){31}[0-9a-f]{2}$/i.test(each);
  if (/^\w+(\.\w+)+$/.test(packageName) && fingerprints[0] && fingerprints.every(isFingerprint)) {
    return { packageName, fingerprints: fingerprints.map((each) => each.toUpperCase()) };
  }
  throw new Error('a package name and SHA-256 fingerprints, such as com.example.alerts,AB:CD:…');
}
