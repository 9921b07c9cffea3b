import palette from 'open-color/open-color.json';

const { white, gray, blue, red, orange, yellow, green } = palette;
const ink = '#121212';

const tones = {
  primary: { solid: blue[3], onSolid: ink, soft: '#162c42', text: blue[3] },
  neutral: { solid: gray[4], onSolid: ink, soft: '#303033', text: gray[4] },
  danger: { solid: red[9], onSolid: white, soft: '#421c1e', text: red[3] },
  success: { solid: green[4], onSolid: ink, soft: '#17331f', text: green[3] },
  warning: { solid: yellow[4], onSolid: ink, soft: '#382f12', text: yellow[3] },
};

export const dark = {
  colors: {
    header: '#1c1c1e',
    onHeader: white,
    background: ink,
    surface: '#1c1c1e',
    surfaceVariant: '#2c2c2e',
    onSurface: gray[1],
    onSurfaceVariant: gray[5],
    outline: gray[6],
    outlineVariant: '#38383b',
    backdrop: 'rgba(0, 0, 0, 0.7)',
  },
  tones,
  severity: {
    critical: tones.danger,
    high: { solid: orange[4], onSolid: ink, soft: '#3f2712', text: orange[3] },
    medium: tones.warning,
    low: tones.primary,
    info: tones.neutral,
  },
};
