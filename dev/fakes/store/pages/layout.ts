import { html, raw } from 'hono/html';
import { colors, fonts, MIN_TOUCH_SIZE, radii } from '../../../../src/ui/tokens';

export type Markup = ReturnType<typeof html>;

const THEME_CSS = [
  ':root {',
  ...Object.entries(colors).map(([name, value]) => `--color-${name}: ${value};`),
  ...Object.entries(radii).map(([name, value]) => `--radius-${name}: ${value}px;`),
  `--touch-size: ${MIN_TOUCH_SIZE}px; }`,
  createFontFace('Inter', 400, fonts.regular),
  createFontFace('Inter', 500, fonts.medium),
  createFontFace('Inter', 600, fonts.semibold),
  createFontFace('Playfair Display', 600, fonts.display),
].join('\n');

/** Outlines on a 24 × 24 grid. */
const ICON_PATHS = {
  pin: 'M12 21s-6-6.6-6-11.5a6 6 0 0 1 12 0C18 14.4 12 21 12 21zm0-13a1.5 1.5 0 1 0 0 3 1.5 1.5 0 0 0 0-3z',
  truck:
    'M5 17H2V6h12v11H9m5-8h4l3 4v4h-2m-5 0h1M7 15a2 2 0 1 0 0 4 2 2 0 0 0 0-4zm10 0a2 2 0 1 0 0 4 2 2 0 0 0 0-4z',
  check: 'M5 12.5l4.5 4.5L19 7.5',
  clock: 'M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18zm0 4.5V12l3 2',
  alert: 'M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18zm0 4.5V13m0 3.4v.1',
};
export type IconName = keyof typeof ICON_PATHS;

function createFontFace(family: string, weight: number, fileName: string): string {
  return `@font-face { font-family: '${family}'; font-weight: ${weight}; font-display: swap; src: url(/fonts/${fileName}.ttf); }`;
}

export function renderIcon(name: IconName): Markup {
  return html`<svg class="icon" viewBox="0 0 24 24" aria-hidden="true">
    <path d="${ICON_PATHS[name]}" />
  </svg>`;
}

/** Has no header, because the app draws its own above the page. `action` is pinned at the bottom. */
export function renderPage(title: string, content: Markup, action?: Markup): Markup {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="format-detection" content="telephone=no, address=no" />
        <title>${title}</title>
        <link rel="icon" href="data:," />
        ${raw(`<style>${THEME_CSS}</style>`)}
        <link rel="stylesheet" href="/static/checkout.css" />
        <script src="/static/checkout.js" defer></script>
      </head>
      <body>
        <main>${content}</main>
        ${action && html`<footer>${action}</footer>`}
      </body>
    </html>`;
}

/** Submits the page's form, whose ID is `step-form`. */
export function renderSubmitButton(label: string, { isDisabled = false } = {}): Markup {
  return html`<button class="button" form="step-form" ${isDisabled && 'disabled'}>
    ${label}
  </button>`;
}
