import escapeHtml from 'escape-html';
import sharp from 'sharp';

/** Returns a JPEG of a certificate that is marked as a sample. */
export function renderEvidenceImage(title: string, holderName: string): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="800" font-family="Georgia, serif" text-anchor="middle">
    <rect width="1200" height="800" fill="#FAF7F0"/>
    <rect x="40" y="40" width="1120" height="720" fill="none" stroke="#8B6A1E" stroke-width="6"/>
    <text x="600" y="290" font-size="64" fill="#1F1A19">${escapeHtml(title)}</text>
    <text x="600" y="420" font-size="48" fill="#1F1A19">${escapeHtml(holderName)}</text>
    <text x="600" y="640" font-size="30" fill="#6B625E">Sample for development. Not a real document.</text>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
