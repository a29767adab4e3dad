/** Draws assets/icons: an open book on its stand, under the reed pen's dot. */
import { chromium } from "@playwright/test";

import { palettes } from "@/constants/colors";

import { launchOptions } from "./browser/chromium";

const { light, dark } = palettes;

interface Picture {
  size: number;
  /** The mark's share of the picture's width. */
  scale: number;
  book: string;
  dot: string;
  ground?: string;
  corner?: number;
}

const onInk = { book: light.page, dot: dark.gold };
const white = { book: "#FFFFFF", dot: "#FFFFFF" };
/** Android may cut an adaptive icon down to the middle 66 of its 108 units. */
const ADAPTIVE = { size: 1024, scale: 0.48 };

const PICTURES: Record<string, Picture> = {
  icon: { size: 1024, scale: 0.7, ...onInk, ground: light.ink },
  "icon-dark": { size: 1024, scale: 0.7, book: dark.text, dot: dark.gold },
  "icon-tinted": { size: 1024, scale: 0.7, ...white, ground: "#000000" },
  adaptive: { ...ADAPTIVE, ...onInk },
  monochrome: { ...ADAPTIVE, ...white },
  notification: { size: 96, scale: 0.92, ...white },
  favicon: { size: 96, scale: 0.78, ...onInk, ground: light.ink, corner: 22 },
  splash: { size: 640, scale: 0.8, book: light.ink, dot: light.gold },
  "splash-dark": { size: 640, scale: 0.8, book: dark.text, dot: dark.gold },
};

const RIGHT_HALF = `
  <path d="M3.5 -3 C10 -15 22 -22 37 -24 L37 -3 L3.5 17 Z" stroke-width="3"/>
  <path d="M46 2 L-24 44" stroke-width="6"/>`;

const draw = ({ size, scale, book, dot, ground = "none", corner = 0 }: Picture) => `
  <body style="margin: 0">
    <svg width="${size}" height="${size}" viewBox="-50 -50 100 100" style="display: block">
      <rect x="-50" y="-50" width="100" height="100" rx="${corner}" fill="${ground}"/>
      <g transform="scale(${scale})" fill="${book}" stroke="${book}" stroke-linejoin="round" stroke-linecap="round">
        ${RIGHT_HALF}
        <g transform="scale(-1 1)">${RIGHT_HALF}</g>
        <path d="M0 -45 L10 -34 L0 -23 L-10 -34 Z" fill="${dot}" stroke="${dot}" stroke-width="3"/>
      </g>
    </svg>
  </body>`;

async function writeIcons() {
  const browser = await chromium.launch(launchOptions);
  const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });
  for (const [name, picture] of Object.entries(PICTURES)) {
    await page.setContent(draw(picture));
    await page.locator("svg").screenshot({ path: `assets/icons/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void writeIcons();
