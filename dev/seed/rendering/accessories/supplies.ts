import { getShadeDefinition, type ShadeColors } from '../../catalog/shadeDefinitions';
import { createRandomGenerator, type RandomGenerator } from '../math';
import { defineGradient, repeatSvg } from '../svg';

// Each function returns SVG whose origin is the center of the image.

const BEAD_COLORS = ['#d9bb84', '#8f6540', '#4d3122', '#211c1b'];

function drawBrandMark(y: number, scale: number): string {
  const strands = repeatSvg(
    5,
    index => `<path d="M${index * 8 - 16} -20c0 14 -7 16 -4 26s5 10 2 20"/>`,
  );
  return `<g transform="translate(0 ${y}) scale(${scale})" fill="none" stroke="#d9b861" stroke-width="2.2" stroke-linecap="round">
    <circle cy="2" r="42" stroke-width="1.4"/><path d="M-21 -20h42" stroke-width="3.5"/>${strands}
  </g>`;
}

function drawBead(x: number, y: number, angle: number, color: string): string {
  const body = 'd="M-17 -10v20a17 10 0 0 0 34 0v-20Z"';
  return `<g transform="translate(${x} ${y}) rotate(${angle})">
    <ellipse cy="3" rx="21" ry="22" fill="#2a1a0c" opacity=".13"/>
    <path ${body} fill="${color}"/><path ${body} fill="url(#cylinderX)"/>
    <ellipse cy="-10" rx="17" ry="10" fill="${color}" stroke="#fff6" stroke-width="1.2"/>
    <ellipse cy="-10" rx="13" ry="7.2" fill="#f3e6cf" opacity=".45"/>
    <ellipse cy="-10" rx="9" ry="4.8" fill="#120c08" opacity=".85"/>
  </g>`;
}

export function drawSiliconeBeads(): string {
  const nextRandom = createRandomGenerator(3);
  const beadCount = 190;
  const beadsInTin = repeatSvg(beadCount, index => {
    const radius = 152 * Math.sqrt(((index * 67) % beadCount) / beadCount);
    const angle = nextRandom() * Math.PI * 2;
    const color = BEAD_COLORS[Math.floor((angle / Math.PI) * 2)] ?? '';
    return drawBead(radius * Math.cos(angle), radius * Math.sin(angle), nextRandom() * 360, color);
  });
  const looseBeads = [...BEAD_COLORS, ...BEAD_COLORS].map((color, index) =>
    drawBead(index * 54 - 170, 272 - index ** 2 * 2.4 + (index % 2) * 34, index * 67, color),
  );
  return `<g transform="translate(92 -140)">
      <circle r="152" fill="url(#goldX)"/><circle r="144" fill="#171413"/>
      <circle r="144" fill="url(#blackX)" opacity=".35"/>${drawBrandMark(-38, 1.2)}
    </g>
    <g transform="translate(-48 42)">
      <circle r="190" fill="url(#goldY)" filter="url(#contactShadow)"/>
      <circle r="182" fill="url(#goldX)"/><circle r="175" fill="#2b1e14"/>${beadsInTin}
    </g>${looseBeads.join('')}`;
}

function drawSpool(x: number, y: number, color: string): string {
  const body = 'd="M-66 -130V130a66 20 0 0 0 132 0V-130Z"';
  const windings = repeatSvg(
    64,
    index =>
      `<path d="M-66 ${index * 4 - 126}q66 ${34 + (index % 3) * 4} 132 2" stroke="${index % 2 ? '#0004' : '#fff2'}"/>`,
  );
  const drawFlange = (top: number): string =>
    `<path d="M-80 ${top}v12a80 24 0 0 0 160 0v-12Z" fill="url(#goldX)"/>
    <ellipse cy="${top}" rx="80" ry="24" fill="#e4cb8a" stroke="#fff8"/>`;
  return `<g transform="translate(${x} ${y})">${drawFlange(136)}
    <path ${body} fill="${color}"/><g fill="none" stroke-width="1.6">${windings}</g>
    <path ${body} fill="url(#cylinderX)" opacity=".8"/>${drawFlange(-142)}
    <ellipse cy="-142" rx="56" ry="16" fill="#1b1716"/>
    <ellipse cy="-142" rx="16" ry="5" fill="#000" stroke="#d9b861" stroke-width="2"/>
  </g>`;
}

export function drawWeavingThread(): string {
  return `${drawSpool(-62, -92, '#211c1b')}${drawSpool(158, -52, '#8f6540')}
    ${drawSpool(-158, 52, '#4d3122')}${drawSpool(46, 82, '#d9bb84')}
    <path d="M111 150C190 190 250 230 200 268S60 250 10 282S-110 310 -170 280" fill="none" stroke="#bd9a5c" stroke-width="2.6" stroke-linecap="round"/>`;
}

function drawRingSwatch(colors: ShadeColors, index: number, nextRandom: RandomGenerator): string {
  const gradients =
    defineGradient(`end${index}`, 'y', [colors.root, colors.end, colors.end]) +
    defineGradient(`highlight${index}`, 'y', [colors.root, colors.highlight, colors.highlight]);
  const strands = repeatSvg(260, strandIndex => {
    const position = nextRandom() * 2 - 1;
    const endY = 455 - 50 * nextRandom() ** 2 - 22 * position ** 2;
    const paints = [
      `url(#end${index})`,
      `url(#highlight${index})`,
      `url(#end${index})`,
      '#2a180a30',
    ];
    return `<path d="M${position * 10} 170C${position * 20 - 8} 260 ${position * 36 + 14} 340 ${position * 24 + nextRandom() * 8} ${endY}" stroke="${paints[strandIndex % 4]}"/>`;
  });
  return `${gradients}<g fill="none" stroke-width=".9">${strands}</g>
    <path d="M-6 -8h12l7 186h-26Z" fill="url(#blackX)" stroke="#f4efe355" stroke-width=".7"/>
    <rect x="-13.5" y="164" width="27" height="16" rx="2" fill="url(#goldX)"/>
    <rect x="-7" y="122" width="14" height="34" rx="2" fill="#faf7f0"/>`;
}

export function drawColorRing(): string {
  const nextRandom = createRandomGenerator(5);
  const codes = ['1B', '2', '99J', 'SB30/33', 'F350', 'B2/8', 'B4/27', 'P12/24', 'R8-613'];
  const swatches = codes
    .map(getShadeDefinition)
    .map(
      (shade, index) =>
        `<g transform="rotate(${32 - index * 8})">${drawRingSwatch(shade.colors, index, nextRandom)}</g>`,
    );
  return `<g transform="translate(0 -172)">${swatches.join('')}
    <circle cy="-48" r="56" fill="none" stroke="url(#goldX)" stroke-width="9"/>
    <circle cy="6" r="13" fill="url(#goldY)" filter="url(#contactShadow)"/>
  </g>`;
}

export function drawTapeTabs(): string {
  const tabs = repeatSvg(12, index => {
    const [x, y] = [(index % 2) * 140 - 134, Math.floor(index / 2) * 56 - 150];
    return `<rect x="${x}" y="${y}" width="128" height="42" rx="9" fill="url(#tab)" stroke="#7fadc8"/>
      <path d="M${x + 9} ${y + 5}h110" stroke="#fffa" stroke-width="2" stroke-linecap="round"/>`;
  });
  const sheet = 'x="-156" y="-214" width="312" height="412" rx="14"';
  const windings = repeatSvg(9, index => `<circle r="${80 + index * 4}"/>`);
  return `${defineGradient('tab', 'x', ['#b3d4e7', '#dcedf6', '#b8d8ea', '#9fc6dd'])}
    <rect ${sheet} fill="#f9f7f1" transform="translate(-52 -62) rotate(-14)"/>
    <g transform="translate(-42 -56) rotate(-5)">
      <rect ${sheet} fill="#fff" filter="url(#contactShadow)"/>
      <path d="M-156 -170v-30q0 -14 14 -14h284q14 0 14 14v30Z" fill="#171413"/>
      ${drawBrandMark(-193, 0.38)}${tabs}
    </g>
    <g transform="translate(128 168)" fill="none">
      <path d="M0 108H-210l8 -6l-6 -5H-10Z" fill="#9fc6dd"/>
      <circle r="90" stroke="url(#tab)" stroke-width="48" filter="url(#contactShadow)"/>
      <g stroke="#6b9cba66">${windings}</g><circle r="69" stroke="url(#goldY)" stroke-width="11"/>
    </g>`;
}

export function drawBondRemover(): string {
  const bottle =
    'd="M-38 -140c0 34 -68 26 -68 92V262q0 30 30 30H76q30 0 30 -30V-48c0 -66 -68 -58 -68 -92Z"';
  const ribs = repeatSvg(14, index => `<path d="M${index * 6 - 39} -192v50" stroke="#5d451455"/>`);
  return `${defineGradient('amber', 'x', ['#3a1a06', '#8a4510', '#c97a22', '#b0631a', '#7a3a0c', '#341604'])}
    <path ${bottle} fill="url(#amber)"/>
    <path d="M-98 -36q98 14 196 0" fill="none" stroke="#f3b55a88" stroke-width="3"/>
    <rect x="-106" y="16" width="212" height="212" fill="#171413"/>
    <path d="M-106 26h212M-106 218h212" stroke="#d9b861" stroke-width="2"/>
    ${drawBrandMark(98, 1.1)}
    <path d="M0 166c7 10 11 15 11 21a11 11 0 0 1 -22 0c0 -6 4 -11 11 -21Z" fill="#d9b861"/>
    <path ${bottle} fill="url(#cylinderX)" opacity=".55"/>
    <path d="M-52 -102q-34 18 -34 58V258" fill="none" stroke="#fff5" stroke-width="7" stroke-linecap="round"/>
    <rect x="-20" y="-226" width="40" height="36" fill="url(#blackX)"/>
    <rect x="-30" y="-282" width="60" height="64" rx="9" fill="url(#blackX)"/>
    <circle cx="-10" cy="-258" r="7" fill="#eee"/><circle cx="-10" cy="-258" r="2" fill="#222"/>
    <rect x="-46" y="-198" width="92" height="62" rx="6" fill="url(#goldX)"/>${ribs}`;
}
