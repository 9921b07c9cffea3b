// Draws the app's icons into apps/mobile/assets. Needs ImageMagick's `convert`.
import { execFileSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

const BLUE = '#1864ab';

// On a 1024 grid: a shield, with a pulse cut through it.
const SHIELD = `M 512,172 C 600,232 690,258 790,266 L 790,500 C 790,680 670,800 512,868
  C 354,800 234,680 234,500 L 234,266 C 334,258 424,232 512,172 Z`;
const PULSE = 'M 200,520 L 392,520 L 462,372 L 560,660 L 632,520 L 824,520';

function draw(name, { size, scale, ground }) {
  const mask = [
    ...['-size', '1024x1024', 'xc:black', '-fill', 'white', '-draw', `path '${SHIELD}'`],
    ...['-fill', 'none', '-stroke', 'black', '-strokewidth', '48'],
    ...['-draw', `stroke-linejoin round path '${PULSE}'`, '-resize', `${size * scale}`],
    ...['-background', 'black', '-gravity', 'center', '-extent', `${size}x${size}`],
  ];
  const white = ['-alpha', 'off', '-background', 'white', '-alpha', 'shape'];
  // The App Store refuses an icon with an alpha channel.
  const fill = ground ? ['-background', ground, '-alpha', 'remove', '-alpha', 'off'] : [];
  const file = fileURLToPath(new URL(`../apps/mobile/assets/${name}.png`, import.meta.url));
  const format = ground ? 'PNG24' : 'PNG32';
  execFileSync('convert', [...mask, ...white, ...fill, '-strip', `${format}:${file}`]);
}

draw('icon', { size: 1024, scale: 1, ground: BLUE });
// Android crops its launcher and splash icons to a circle two thirds as wide.
draw('mark', { size: 1024, scale: 0.7 });
draw('notification', { size: 96, scale: 1.25 });
