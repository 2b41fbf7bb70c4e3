import sharp, { type Sharp } from 'sharp';
import { getShadeDefinition } from '../catalog/shadeDefinitions';
import { colorizeHair } from './colorizeHair';
import { createFullBleedLayout } from './hairLayouts';
import { rasterizeHair, type HairLayout } from './rasterizeHair';
import type { RenderedImage } from './RenderedImage';
import { renderFullBleedHair } from './renderHairImages';
import { STRAND_PATTERNS } from './strandPatterns';
import { BACKGROUND_COLOR, createSvgDocument, defineGradient } from './svg';

const SHADE = getShadeDefinition('B4/27');
/** A short root, because the onboarding screen covers the lower part of its image. */
const PATTERN = {
  ...STRAND_PATTERNS[SHADE.family],
  fadeStart: 0.06,
  fadeLength: 0.27,
  fadeVariation: 0.13,
};
const TIP_SIZE = { width: 300, height: 360 };

const HEAD_LAYOUT: HairLayout = {
  width: 400,
  height: 600,
  pieces: [
    {
      centerX: 200,
      top: 0,
      width: 230,
      length: 590,
      flare: 1.16,
      endFlare: 1.2,
      waveAmplitude: 12,
      waveAngle: 14,
      lockWidth: 13,
      lockCount: 120,
    },
  ],
};

function renderCloseUp(width: number, height: number): Sharp {
  const map = rasterizeHair(createFullBleedLayout(width, height), PATTERN, 7);
  return renderFullBleedHair(map, SHADE);
}

/** Returns SVG for a client in a cape, seen from behind. The origin is the top of the head. */
async function drawClient(): Promise<string> {
  const hair = await colorizeHair(rasterizeHair(HEAD_LAYOUT, PATTERN, 9), SHADE.colors)
    .png()
    .toBuffer();
  const outline =
    'M-200 600L-140 260C-126 190 -122 150 -112 110C-96 40 -56 4 0 4S96 40 112 110C122 150 126 190 140 260L200 600Z';
  return `<clipPath id="head"><path d="${outline}"/></clipPath>
    <path d="M-60 290C-120 340 -220 340 -240 440L-280 760H280L240 440C220 340 120 340 60 290Z" fill="#1f1a19"/>
    <image x="-200" width="400" height="600" clip-path="url(#head)" href="data:image/png;base64,${hair.toString('base64')}"/>`;
}

function renderDaylightTip(client: string): Sharp {
  const svg = `${defineGradient('sky', 'y', ['#a9d3ee', '#e9f5fb'])}
    ${defineGradient('beam', 'x', ['#fff3c4ee', '#fff3c499', '#fff3c400'])}
    <rect x="20" y="26" width="108" height="160" fill="url(#sky)"/>
    <circle cx="74" cy="72" r="17" fill="#f7c948"/>
    <circle cx="74" cy="72" r="28" fill="none" stroke="#f7c948" stroke-width="10" stroke-dasharray="3 11.66"/>
    <path d="M132 24L300 110V360H170L18 190H132Z" fill="url(#beam)"/>
    <path d="M20 26h108v160H20ZM20 120h108M74 120v66M12 190h124" fill="none" stroke="#fff" stroke-width="7" filter="url(#contactShadow)"/>
    <g transform="translate(200 92) scale(.42)">${client}</g>`;
  return sharp(createSvgDocument(svg, TIP_SIZE)).flatten({ background: '#e9e0cd' });
}

function renderFillFrameTip(): Sharp {
  const viewfinder = `<path d="M24 74V24h50M226 24h50v50M276 286v50h-50M74 336H24v-50"
    fill="none" stroke="#fff" stroke-width="7" stroke-linecap="round" stroke-linejoin="round" filter="url(#contactShadow)"/>`;
  return renderCloseUp(TIP_SIZE.width, TIP_SIZE.height).composite([
    { input: createSvgDocument(viewfinder, TIP_SIZE) },
  ]);
}

function renderRootsTopTip(client: string): Sharp {
  const svg = `<g transform="translate(128 34) scale(.53)">${client}</g>
    <g fill="none" stroke="#8b6a1e" stroke-linecap="round" stroke-linejoin="round">
      <rect x="46" y="20" width="164" height="88" rx="16" stroke-width="3.5" stroke-dasharray="9 9"/>
      <path d="M254 180V30m-21 23l21 -23l21 23" stroke-width="8"/>
    </g>`;
  return sharp(createSvgDocument(svg, TIP_SIZE)).flatten({ background: BACKGROUND_COLOR });
}

/** The images that ship inside the app. */
export async function* renderAppImages(): AsyncGenerator<RenderedImage> {
  yield { path: 'onboarding-hair.jpg', image: renderCloseUp(780, 1300) };
  const client = await drawClient();
  yield { path: 'tip-daylight.jpg', image: renderDaylightTip(client) };
  yield { path: 'tip-fill-frame.jpg', image: renderFillFrameTip() };
  yield { path: 'tip-roots-top.jpg', image: renderRootsTopTip(client) };
}
