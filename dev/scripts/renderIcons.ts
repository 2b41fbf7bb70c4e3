import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { colors } from '../../src/ui/tokens';
import { drawLogoMark, MARK_SIZE } from './drawLogoMark';

interface Icon {
  /** Relative to the project root. */
  filePath: string;
  sizePx: number;
  /** The width of the mark divided by the width of the image. */
  markRatio: number;
  fill: 'gold' | 'white';
  background: 'square' | 'circle' | 'none';
}

const PROJECT_ROOT = path.resolve(__dirname, '../..');
const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Weftline/Images.xcassets';
const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const LAUNCH_MARK_SIZE_PT = 120;

const GOLD_GRADIENT = `<linearGradient id="gold" gradientUnits="userSpaceOnUse" x1="-30" y1="-40" x2="20" y2="45">
  <stop stop-color="#F3E0A6"/><stop offset="0.5" stop-color="${colors.goldOnBlack}"/><stop offset="1" stop-color="#B08A33"/>
</linearGradient>`;

const APP_ICON = { markRatio: 0.64, fill: 'gold', background: 'square' } as const;
const BARE_MARK = { markRatio: 1, fill: 'gold', background: 'none' } as const;
/** Launchers crop an adaptive layer to its central 66 of 108 dp. */
const ADAPTIVE_LAYER = { ...BARE_MARK, markRatio: 0.44 } as const;

function listAndroidIcons([density, scale]: [string, number]): Icon[] {
  const mipmaps = `${ANDROID_RESOURCES}/mipmap-${density}`;
  const drawables = `${ANDROID_RESOURCES}/drawable-${density}`;
  return [
    {
      ...APP_ICON,
      background: 'circle',
      filePath: `${mipmaps}/ic_launcher.png`,
      sizePx: 48 * scale,
    },
    { ...ADAPTIVE_LAYER, filePath: `${mipmaps}/ic_launcher_foreground.png`, sizePx: 108 * scale },
    {
      ...ADAPTIVE_LAYER,
      fill: 'white',
      filePath: `${mipmaps}/ic_launcher_monochrome.png`,
      sizePx: 108 * scale,
    },
    {
      ...BARE_MARK,
      fill: 'white',
      filePath: `${drawables}/ic_notification.png`,
      sizePx: 24 * scale,
    },
    { ...BARE_MARK, filePath: `${drawables}/launch_mark.png`, sizePx: LAUNCH_MARK_SIZE_PT * scale },
  ];
}

const ICONS: Icon[] = [
  ...Object.entries(ANDROID_DENSITIES).flatMap(listAndroidIcons),
  { ...APP_ICON, filePath: 'android/play-store-icon.png', sizePx: 512 },
  // Xcode derives every other size from this one.
  { ...APP_ICON, filePath: `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`, sizePx: 1024 },
  ...[2, 3].map(scale => ({
    ...BARE_MARK,
    filePath: `${IOS_ASSETS}/LaunchMark.imageset/LaunchMark@${scale}x.png`,
    sizePx: LAUNCH_MARK_SIZE_PT * scale,
  })),
];

function drawIcon({ sizePx, markRatio, fill, background }: Icon): string {
  const side = MARK_SIZE / markRatio;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="${-side / 2} ${-side / 2} ${side} ${side}">
    ${GOLD_GRADIENT}
    ${background === 'circle' ? `<circle r="${side / 2}" fill="${colors.black}"/>` : ''}
    <g fill="${fill === 'gold' ? 'url(#gold)' : 'white'}">${drawLogoMark()}</g>
  </svg>`;
}

async function renderIcon(icon: Icon): Promise<void> {
  const outputPath = path.join(PROJECT_ROOT, icon.filePath);
  await mkdir(path.dirname(outputPath), { recursive: true });
  const image = sharp(Buffer.from(drawIcon(icon)));
  // `flatten` also removes the alpha channel, which the App Store rejects.
  if (icon.background === 'square') image.flatten({ background: colors.black });
  await image.png({ compressionLevel: 9 }).toFile(outputPath);
}

void Promise.all(ICONS.map(renderIcon)).then(() => console.log(`Rendered ${ICONS.length} images`));
