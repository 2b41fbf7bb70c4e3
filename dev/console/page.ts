import { html, raw } from 'hono/html';

export type Html = ReturnType<typeof html>;

const STYLES = `
  * { box-sizing: border-box; }
  body { margin: 0; font: 14px/1.5 Inter, system-ui, sans-serif; color: #1F1A19; background: #FAF7F0; }
  header { display: flex; gap: 24px; align-items: baseline; padding: 14px 24px; background: #0F0F0F; color: #FFF; }
  header a { color: #D9B861; }
  h1 { margin: 0 auto 0 0; font: 600 22px Georgia, serif; }
  h2 { margin: 0 0 8px; font: 600 19px Georgia, serif; }
  main { display: grid; gap: 16px; max-width: 1080px; margin: auto; padding: 24px; }
  section { padding: 18px; border: 1px solid #E7E1D6; border-radius: 18px; background: #FFF; overflow-x: auto; }
  table { width: 100%; border-collapse: collapse; }
  td, th { padding: 7px 12px 7px 0; border-top: 1px solid #E7E1D6; text-align: left; }
  th, small, .muted { color: #6B625E; font-weight: 400; }
  a { color: #8B6A1E; font-weight: 600; text-decoration: none; }
  form { display: inline-flex; vertical-align: bottom; flex-wrap: wrap; gap: 8px; align-items: end; }
  label { display: grid; font-size: 12px; color: #6B625E; }
  input, select, textarea, button { padding: 7px 12px; border: 1px solid #C9C0B2; border-radius: 10px; font: inherit; background: #FFF; }
  button { border-color: #0F0F0F; background: #0F0F0F; color: #FFF; cursor: pointer; }
`;

/** `content` is one or more `<section>` elements. */
export function renderConsolePage(title: string, content: Html | Html[]): Html {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Weftline</title>
        <style>
          ${raw(STYLES)}
        </style>
      </head>
      <body>
        <header>
          <h1>${title}</h1>
          <a href="/">Console</a>
          <a href="/reviews">Applications</a>
          <a href="/phone" target="weftline-phone">Open the app</a>
        </header>
        <main>${content}</main>
      </body>
    </html>`;
}
