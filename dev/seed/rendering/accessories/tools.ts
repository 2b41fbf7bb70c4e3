import { createRange } from '../math';
import { defineGradient, repeatSvg } from '../svg';

// Each function returns SVG whose origin is the center of the image.

const WOOD = defineGradient('wood', 'x', [
  '#8d5c30',
  '#cf9f66',
  '#e2b981',
  '#c8955a',
  '#a56f3b',
  '#7d4f27',
]);

function drawScrew(y: number, radius: number): string {
  return `<circle cy="${y}" r="${radius}" fill="url(#goldY)" filter="url(#contactShadow)"/>
    <path d="M${-radius * 0.6} ${y}h${radius * 1.2}" stroke="#5d4514" stroke-width="2.5"/>`;
}

export function drawBeadPliers(): string {
  const grip = 'd="M46 10C84 90 104 180 80 300"';
  const half = `<path d="M1.5 -310q9 -2 12 10L42 -140q8 40 -6 74L62 16L34 28L-8 -70L1.5 -140v-62a8 8 0 0 0 0 -16v-16a6 6 0 0 0 0 -12Z" fill="url(#steelX)" stroke="#55595e" stroke-width="1.2"/>
    <path d="M36 30Q6 70 0 132" fill="none" stroke="#9da2a7" stroke-width="4"/>
    <g fill="none" stroke-linecap="round">
      <path ${grip} stroke="#131111" stroke-width="42"/>
      ${repeatSvg(6, index => `<path ${grip} stroke="#fff" opacity=".045" stroke-width="${30 - index * 5}" transform="translate(-4 0)"/>`)}
    </g>
    <rect x="-23" y="-8" width="46" height="16" rx="4" fill="url(#goldX)" transform="translate(42 2) rotate(-24)"/>`;
  return `<g transform="rotate(26)">${half}<g transform="scale(-1 1)">${half}</g>
    <circle cy="-104" r="41" fill="url(#steelY)" stroke="#6a6e73"/>${drawScrew(-104, 17)}
  </g>`;
}

export function drawCurvedNeedles(): string {
  const needles = repeatSvg(
    3,
    index => `<g transform="translate(0 ${index * 62 - 20}) scale(${1.15 - index * 0.25})" filter="url(#contactShadow)">
      <path d="M-190 0A190 190 0 0 1 190 0q-1 8 -3 0A183 181 0 0 0 -179 0Z" fill="url(#steelX)" stroke="#5c6065" stroke-width="1.3"/>
      <ellipse cx="-184" cy="22" rx="6.5" ry="25" fill="none" stroke="#8d9297" stroke-width="5"/>
      <path d="M-170 -74A186 186 0 0 1 40 -182" fill="none" stroke="#fff" stroke-width="2" opacity=".8"/>
    </g>`,
  );
  const thread =
    'M-262 120C-270 50 -250 0 -212 8S-180 90 -196 160S-150 300 -40 270S60 200 120 214S200 270 250 236';
  return `<g transform="rotate(-8)">${needles}
    <path d="${thread}" fill="none" stroke="#6b452c" stroke-width="3.5" stroke-linecap="round"/>
  </g>`;
}

function drawLoopToolWithHandle(handleFill: string): string {
  const beads = repeatSvg(
    4,
    index => `<rect x="-11" y="${index * 21 - 142}" width="22" height="18" rx="4" fill="#6b452c"/>
      <rect x="-11" y="${index * 21 - 142}" width="22" height="18" rx="4" fill="url(#cylinderX)"/>`,
  );
  return `<path d="M-1 -20V-150C-2 -200 -62 -250 0 -305C62 -250 2 -200 1 -150V-20" fill="none" stroke="#7b8085" stroke-width="2.8"/>
    ${beads}<path d="M-15 10C-12 70 -30 150 -28 250q2 46 28 46t28 -46C30 150 12 70 15 10Z" fill="${handleFill}"/>
    <path d="M-8 -40h16l9 30v30h-34v-30Z" fill="url(#goldX)"/>
    <path d="M-17 2h34M-17 10h34" stroke="#5d451488"/>
    <path d="M-28 232q28 8 56 0v8q-28 8 -56 0Z" fill="url(#goldX)"/>`;
}

export function drawLoopTool(): string {
  return `${WOOD}<g transform="translate(-74 -14) rotate(18)">${drawLoopToolWithHandle('url(#wood)')}</g>
    <g transform="translate(84 18) rotate(18)">${drawLoopToolWithHandle('url(#blackX)')}</g>`;
}

export function drawSectioningClips(): string {
  return repeatSvg(4, index => {
    const fill = index % 2 ? 'url(#blackX)' : 'url(#goldX)';
    const ridges = repeatSvg(5, ridgeIndex => `<path d="M-16 ${186 + ridgeIndex * 9}h32"/>`);
    return `<g transform="translate(${index * 112 - 168} ${index % 2 ? 34 : -26}) rotate(12)">
      <path d="M4 -220L34 120L36 236H0Z" fill="url(#steelX)"/>
      <rect x="-33" y="122" width="70" height="16" rx="5" fill="url(#steelY)"/>
      <path d="M0 -250C12 -240 28 -20 27 110L22 150L29 222q0 24 -29 24t-29 -24L-22 150L-27 110C-28 -20 -12 -240 0 -250ZM0 -110L-7 84q7 10 14 0Z" fill="${fill}" fill-rule="evenodd" filter="url(#contactShadow)"/>
      <g stroke="#0005" stroke-width="3" stroke-linecap="round">${ridges}</g>
    </g>`;
  });
}

export function drawTailComb(): string {
  const teeth = repeatSvg(
    36,
    index => `<path d="M0 ${index * 8.6 - 326}l-76 1.4q-3 1.4 0 2.8l76 1.4Z" fill="#1f1c1b"/>`,
  );
  return `<g transform="translate(14 -10) rotate(32)">${teeth}
    <path d="M6 60h11L13 372q-1.5 5 -3 0Z" fill="url(#steelX)" stroke="#6a6e73" stroke-width=".8"/>
    <path d="M-76 -332q0 -12 30 -14H4q26 0 26 28V-10L21 84H2C0 30 -14 6 -76 -6v-9H-6V-330Z" fill="#1a1716"/>
    <rect x="-6" y="-338" width="36" height="338" rx="14" fill="url(#blackX)"/>
    <path d="M12 -290v110" stroke="#d9b861" stroke-width="2.5" stroke-linecap="round"/>
    <rect x="0" y="72" width="23" height="22" rx="3" fill="url(#goldX)"/>
  </g>`;
}

export function drawExtensionBrush(): string {
  const tuftCount = 150;
  const tufts = createRange(tuftCount).map(index => {
    const radius = Math.sqrt((index + 0.5) / tuftCount);
    const x = 82 * radius * Math.cos(index * 2.39996);
    const y = 132 * radius * Math.sin(index * 2.39996);
    const [tipX, tipY] = [x * 0.16 + 5, y * 0.08 - 9];
    const bristles = repeatSvg(
      5,
      bristleIndex => `<path d="M${x} ${y}l${tipX * 0.7 + bristleIndex * 2.5 - 5} ${tipY * 0.8}"/>`,
    );
    return `<g stroke="#7d624a" stroke-width=".9">${bristles}</g>
      <path d="M${x} ${y}l${tipX} ${tipY}" stroke="#d8cdb8" stroke-width="1.6"/>
      <circle cx="${x + tipX}" cy="${y + tipY}" r="2.7" fill="#f8efd9"/>`;
  });
  const grain = repeatSvg(
    6,
    index => `<path d="M${index * 5 - 13} 50q${index * 3 - 6} 120 ${index * 3 - 8} 250"/>`,
  );
  return `${WOOD}<g transform="rotate(26)">
    <path d="M0 -325C78 -325 120 -245 120 -150C120 -30 30 0 22 80C18 150 38 220 36 285q-2 42 -36 42t-36 -42C-38 220 -18 150 -22 80C-30 0 -120 -30 -120 -150C-120 -245 -78 -325 0 -325Z" fill="url(#wood)" stroke="#7d4f2788" stroke-width="2"/>
    <g fill="none" stroke="#7d4f2733">${grain}</g>
    <circle cy="292" r="10" fill="#d8ceb9" stroke="url(#goldY)" stroke-width="4"/>
    <g transform="translate(0 -158)">
      <ellipse rx="99" ry="149" fill="#171413" stroke="url(#goldY)" stroke-width="5"/>
      <ellipse rx="95" ry="145" fill="url(#blackX)" opacity=".6"/>${tufts.join('')}
    </g>
  </g>`;
}

export function drawFusionIron(): string {
  const arm = `<path d="M0 -480h15l13 130H0Z" fill="url(#steelX)" stroke="#64686d"/>
    <rect x="-4" y="-480" width="9" height="62" rx="2" fill="url(#goldX)"/>
    <path d="M-2 -356H32q16 30 18 90L44 -10H0Z" fill="url(#blackX)"/>
    <rect x="-3" y="-362" width="38" height="13" rx="3" fill="url(#goldX)"/>
    ${repeatSvg(6, index => `<path d="M12 ${index * 10 - 312}h26" stroke="#000" stroke-width="3" stroke-linecap="round"/>`)}`;
  return `<g transform="translate(-66 168) rotate(24)">
    <path d="M0 80C0 160 110 130 170 50S300 -40 300 -150" fill="none" stroke="#1a1716" stroke-width="10" stroke-linecap="round"/>
    <path d="M-12 30h24l-4 60h-16Z" fill="url(#blackX)"/>
    <g transform="rotate(-4) scale(-1 1)">${arm}</g>
    <g transform="rotate(4)">${arm}
      <circle cx="23" cy="-200" r="5" fill="#ff6a4a"/>
      <circle cx="23" cy="-150" r="17" fill="#000"/><g transform="translate(23 0)">${drawScrew(-150, 13)}</g>
    </g>
    <rect x="-46" y="-44" width="92" height="88" rx="34" fill="url(#blackX)"/>${drawScrew(0, 17)}
  </g>`;
}
