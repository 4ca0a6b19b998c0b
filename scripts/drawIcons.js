// Draws the app's icons into mobile/assets. Run it after changing the mark or the theme's colours.
import { launchChromium } from '../e2e/support/browser.js';
import theme from '../mobile/src/utils/theme.js';

const { info, admin } = theme.tones;
const white = theme.colors.onSolid;

// Two speech bubbles, the nearer one ticked: someone is booked to carry the conversation.
const MARK = `
  <path fill="${admin.tint}" opacity="0.6"
    d="M52 0h30a18 18 0 0 1 18 18v16a18 18 0 0 1-8 15v17L75 52H52a18 18 0 0 1-18-18V18A18 18 0 0 1 52 0z" />
  <path fill="${white}" stroke="${info.solid}" stroke-width="7" stroke-linejoin="round" paint-order="stroke"
    d="M19 26h38a19 19 0 0 1 19 19v20a19 19 0 0 1-19 19H28L9 100V81a19 19 0 0 1-9-16V45a19 19 0 0 1 19-19z" />
  <path fill="none" stroke="${info.solid}" stroke-width="9" stroke-linecap="round" stroke-linejoin="round"
    d="M22 56l11 11 22-24" />`;

// `share` is the mark's part of the width. Android may crop its icon to the middle 61%.
const ICONS = {
  icon: { pixels: 1024, share: 0.62, corner: 0 },
  'icon-foreground': { pixels: 1024, share: 0.44 },
  splash: { pixels: 512, share: 0.62 },
  favicon: { pixels: 96, share: 0.72, corner: 22 },
};

const svgOf = ({ share, corner }) => `
  <svg viewBox="0 0 100 100" style="position: fixed; inset: 0">
    ${corner === undefined ? '' : `<rect width="100" height="100" rx="${corner}" fill="${info.solid}" />`}
    <g transform="translate(50 50) scale(${share}) translate(-50 -50)">${MARK}</g>
  </svg>`;

const browser = await launchChromium();
for (const [name, icon] of Object.entries(ICONS)) {
  const page = await browser.newPage({ viewport: { width: icon.pixels, height: icon.pixels } });
  await page.setContent(svgOf(icon));
  await page.screenshot({ path: `mobile/assets/${name}.png`, omitBackground: icon.corner !== 0 });
}
await browser.close();
