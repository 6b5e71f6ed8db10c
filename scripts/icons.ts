// Draws the app icon, Android's adaptive layers and the splash from one picture of a badge.
import { launchChromium } from '../dev/chromium';
import { LIGHT } from '../src/theme/palette';

type Colours = { leftStrap: string; rightStrap: string; card: string; clip: string; mark: string };

const { ink, graphic } = LIGHT.primary;
const ON_BLUE: Colours = {
  leftStrap: '#a9c4ff',
  rightStrap: '#d6e3ff',
  card: '#fff',
  clip: LIGHT.text,
  mark: ink,
};
const ON_PAPER: Colours = {
  leftStrap: ink,
  rightStrap: graphic,
  card: ink,
  clip: LIGHT.outline,
  mark: '#fff',
};
const STENCIL: Colours = {
  leftStrap: '#fff',
  rightStrap: '#fff',
  card: '#fff',
  clip: '#fff',
  mark: '#000',
};

/** `reach` is how far the straps rise from the clip, and `scale` shrinks it about the centre. */
function badge(colours: Colours, reach: number, scale: number): string {
  const strap = (side: number): string => `M 512 300 l ${side * reach * 0.62} ${-reach}`;
  return `<g transform="translate(512 512) scale(${scale}) translate(-512 -512)" fill="none">
    <path d="${strap(-1)}" stroke="${colours.leftStrap}" stroke-width="96"/>
    <path d="${strap(1)}" stroke="${colours.rightStrap}" stroke-width="96"/>
    <path d="${strap(-1)} ${strap(1)}" stroke="${colours.mark}" stroke-width="9" stroke-dasharray="28 22"/>
    <rect x="282" y="390" width="460" height="500" rx="84" fill="${colours.card}"/>
    <rect x="442" y="432" width="140" height="36" rx="18" fill="${colours.mark}"/>
    <rect x="444" y="262" width="136" height="76" rx="26" fill="${colours.clip}"/>
    <rect x="492" y="320" width="40" height="138" rx="20" fill="${colours.clip}"/>
    <path d="M 402 680 l 78 78 l 146 -160" stroke="${colours.mark}" stroke-width="64"
      stroke-linecap="round" stroke-linejoin="round"/>
  </g>`;
}

function whiteStencil(picture: string): string {
  return `<mask id="shape">${picture}</mask><rect width="1024" height="1024" fill="#fff" mask="url(#shape)"/>`;
}

const ICONS = [
  {
    name: 'icon',
    size: 1024,
    picture: `<rect width="1024" height="1024" fill="${ink}"/>${badge(ON_BLUE, 400, 1)}`,
  },
  { name: 'adaptive', size: 1024, picture: badge(ON_BLUE, 800, 0.6) },
  { name: 'monochrome', size: 1024, picture: whiteStencil(badge(STENCIL, 190, 0.56)) },
  { name: 'notification', size: 96, picture: whiteStencil(badge(STENCIL, 190, 1.15)) },
  { name: 'splash', size: 1024, picture: badge(ON_PAPER, 190, 1) },
];

async function main(): Promise<void> {
  const browser = await launchChromium();
  for (const { name, size, picture } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<body style="margin:0"><svg viewBox="0 0 1024 1024" style="display:block">${picture}</svg>`,
    );
    await page.screenshot({ path: `src/assets/icons/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void main();
