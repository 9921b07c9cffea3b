import palette from 'open-color/open-color.json';

const { white, gray, blue, red, orange, yellow, green } = palette;
const navy = '#1f3a5f';

// open-color's darkest red, orange, yellow and green miss 4.5:1 on their own tints, so these go deeper.
const deep = { red: '#b32020', orange: '#b03a0a', yellow: '#7a5200', green: '#1f7032' };

const tones = {
  primary: { solid: blue[9], onSolid: white, soft: blue[0], text: blue[9] },
  neutral: { solid: gray[7], onSolid: white, soft: gray[2], text: gray[7] },
  danger: { solid: red[9], onSolid: white, soft: red[1], text: deep.red },
  success: { solid: deep.green, onSolid: white, soft: green[0], text: deep.green },
  warning: { solid: yellow[4], onSolid: gray[9], soft: yellow[1], text: deep.yellow },
};

export const light = {
  colors: {
    header: blue[9],
    onHeader: white,
    background: '#f0f4f8',
    surface: white,
    surfaceVariant: '#e9eff6',
    onSurface: navy,
    onSurfaceVariant: '#4c6486',
    outline: '#74869f',
    outlineVariant: '#d8e0ea',
    backdrop: 'rgba(16, 28, 46, 0.55)',
  },
  tones,
  severity: {
    critical: tones.danger,
    high: { solid: deep.orange, onSolid: white, soft: orange[1], text: deep.orange },
    medium: tones.warning,
    low: tones.primary,
    info: tones.neutral,
  },
};
