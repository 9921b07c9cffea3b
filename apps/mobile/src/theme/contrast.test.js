import { themes } from './themes';

function luminance(hex) {
  const [r, g, b] = [1, 3, 5].map((at) => {
    const channel = parseInt(hex.slice(at, at + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(a, b) {
  const [darker, lighter] = [luminance(a), luminance(b)].sort((x, y) => x - y);
  return (lighter + 0.05) / (darker + 0.05);
}

function textPairs({ colors, tones, severity }) {
  const grounds = ['background', 'surface', 'surfaceVariant'];
  const pairs = [['header', colors.onHeader, colors.header]];
  for (const ink of ['onSurface', 'onSurfaceVariant']) {
    for (const ground of grounds) pairs.push([`${ink} on ${ground}`, colors[ink], colors[ground]]);
  }
  for (const [name, tone] of Object.entries({ ...tones, ...severity })) {
    pairs.push([`${name} solid`, tone.onSolid, tone.solid]);
    pairs.push([`${name} on its tint`, tone.text, tone.soft]);
    pairs.push([`onSurface on ${name} tint`, colors.onSurface, tone.soft]);
    pairs.push([`onSurfaceVariant on ${name} tint`, colors.onSurfaceVariant, tone.soft]);
    for (const ground of grounds) pairs.push([`${name} on ${ground}`, tone.text, colors[ground]]);
  }
  return pairs;
}

test('the measure agrees with WCAG on known pairs', () => {
  expect(contrast('#000000', '#ffffff')).toBeCloseTo(21);
  expect(contrast('#777777', '#ffffff')).toBeCloseTo(4.48, 2);
});

describe.each(Object.entries(themes))('%s theme', (_, theme) => {
  test('every text pair reaches 4.5:1', () => {
    const weak = textPairs(theme).filter(([, ink, ground]) => !(contrast(ink, ground) >= 4.5));
    expect(weak).toEqual([]);
  });

  test('the outline of a control reaches 3:1', () => {
    const { outline, surface, background } = theme.colors;
    expect(contrast(outline, surface)).toBeGreaterThanOrEqual(3);
    expect(contrast(outline, background)).toBeGreaterThanOrEqual(3);
  });
});
