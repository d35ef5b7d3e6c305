import { fileURLToPath } from 'node:url';
import { chromium } from '@playwright/test';

const CARBON = '#3D2C8D';

/** An order slip with a torn foot, on a 100-unit square. With no `ink`, its writing is cut out of it. */
function slip(scale: number, ink?: string): string {
  const writing = `
    <path d="M29 31h42" stroke-width="2"/>
    <path d="M37 42h3m6 0h17M37 52h3m6 0h11" stroke-width="3.6" stroke-linecap="round"/>
    <path d="M37 61h27" stroke-width="1.8" stroke-linecap="round" stroke-dasharray="0 4.3"/>
    <path d="M51 69h12" stroke-width="4.4" stroke-linecap="round"/>`;
  const paper = 'M29 23a3 3 0 0 1 3-3h36a3 3 0 0 1 3 3v58l-5.25-4-5.25 4-5.25-4-5.25 4-5.25-4-5.25 4-5.25-4-5.25 4z';
  return `
    <g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
      <mask id="cut"><rect width="100" height="100" fill="#fff"/><g stroke="#000">${writing}</g></mask>
      <path d="${paper}" fill="#fff" ${ink ? '' : 'mask="url(#cut)"'}/>
      ${ink ? `<path d="M29 31v-8a3 3 0 0 1 3-3h36a3 3 0 0 1 3 3v8z" fill="#BBAEFF"/><g stroke="${ink}">${writing}</g>` : ''}
    </g>`;
}

const onCarbon = `<rect width="100" height="100" fill="${CARBON}"/>${slip(1.05, CARBON)}`;

// Android shows only the middle two thirds of an adaptive icon.
const icons: [file: string, size: number, drawing: string][] = [
  ['icon.png', 1024, onCarbon],
  ['icon-foreground.png', 1024, slip(0.72, CARBON)],
  ['icon-mask.png', 1024, slip(0.72)],
  ['icon-notification.png', 96, slip(1.45)],
  ['../public/icon-192.png', 192, onCarbon],
  ['../public/icon-512.png', 512, onCarbon],
];

const browser = await chromium.launch({ executablePath: process.argv[2] });
for (const [file, size, drawing] of icons) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`<body style="margin:0"><svg viewBox="0 0 100 100" style="display:block">${drawing}</svg>`);
  await page.screenshot({ path: fileURLToPath(new URL(file, import.meta.url)), omitBackground: true });
}
await browser.close();
