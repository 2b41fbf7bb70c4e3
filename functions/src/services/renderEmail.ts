import escapeHtml from 'escape-html';
import type { Email } from './Mailer';

const TAGLINE = 'For hair professionals';

// Mail clients ignore style sheets and web fonts, so the layout is tables with inline styles.
const DISPLAY_FONT = "'Playfair Display',Georgia,'Times New Roman',serif";
const TEXT_FONT = "Inter,-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif";
const TABLE_ATTRIBUTES = 'role="presentation" width="100%" cellpadding="0" cellspacing="0"';

function renderCode(code: string): string {
  return `<div style="margin:0 0 24px;padding:20px 0 20px 8px;border:1px solid #D9C28A;border-radius:14px;background:#FFF9EC;color:#1F1A19;font:600 32px/40px ${TEXT_FONT};letter-spacing:8px;text-align:center">${escapeHtml(code)}</div>`;
}

function renderParagraph(paragraph: string): string {
  const html = escapeHtml(paragraph).replaceAll('\n', '<br>');
  return `<p style="margin:0 0 16px;color:#1F1A19;font:400 16px/24px ${TEXT_FONT}">${html}</p>`;
}

export function renderEmailHtml({ subject, heading, paragraphs, code }: Email): string {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<meta name="color-scheme" content="only light">
<title>${escapeHtml(subject)}</title>
</head>
<body style="margin:0;background:#F4EFE3">
<table ${TABLE_ATTRIBUTES} style="background:#F4EFE3"><tr><td align="center" style="padding:32px 16px">
  <table ${TABLE_ATTRIBUTES} style="max-width:520px;table-layout:fixed;word-wrap:break-word">
    <tr><td style="padding:32px 24px 28px;border-radius:22px 22px 0 0;background:#0F0F0F">
      <div style="color:#FFFFFF;font:600 28px/34px ${DISPLAY_FONT}">Weftline</div>
      <div style="padding-top:4px;color:#D9B861;font:600 11px/16px ${TEXT_FONT};letter-spacing:1px;text-transform:uppercase">${TAGLINE}</div>
    </td></tr>
    <tr><td style="background:#0F0F0F">
      <div style="height:32px;border-radius:22px 22px 0 0;background:#FFFFFF"></div>
    </td></tr>
    <tr><td style="padding:0 24px 16px;border-radius:0 0 22px 22px;background:#FFFFFF">
      <h1 style="margin:0 0 16px;color:#1F1A19;font:600 28px/34px ${DISPLAY_FONT}">${escapeHtml(heading)}</h1>
      ${code ? renderCode(code) : ''}
      ${paragraphs.map(renderParagraph).join('\n')}
    </td></tr>
    <tr><td align="center" style="padding:24px 24px 0;color:#6B625E;font:400 13px/18px ${TEXT_FONT}">
      Weftline will never call or text to ask for your sign-in code.
    </td></tr>
  </table>
</td></tr></table>
</body>
</html>`;
}

export function renderEmailText({ heading, paragraphs, code }: Email): string {
  return [heading, ...(code ? [code] : []), ...paragraphs, `Weftline\n${TAGLINE}`].join('\n\n');
}
