import path from 'node:path';

import sharp, { type Sharp } from 'sharp';

import { runCommand } from '../catalogue/commands/runCommand';
import { ROOT_DIRECTORY } from '../catalogue/directories';
import { palettes } from '../src/ui/tokens';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'assets/app');

/** In pixels of a 1024 px image. Android masks the adaptive icon and the splash image to a circle. */
const LOGO_WIDTHS = { icon: 700, adaptiveIcon: 470, splash: 640 };

const { light, dark } = palettes;

function renderSvg(content: string, width: number, height: number): Sharp {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${content}</svg>`;
  return sharp(Buffer.from(svg));
}

/** The letter A as a peak with a snow line, and a square full stop, drawn on 100 by 76 units. */
function renderLogo(width: number, letterColour: string, fullStopColour: string): Sharp {
  const logo = `
    <g transform="translate(512 512) scale(${width / 100}) translate(-50 -41)">
      <path fill="${letterColour}" d="M39 0 53.4 28 46.2 35 39 28 31.8 35 24.6 28Z"/>
      <path fill="${letterColour}" d="M22.2 32.7 31.8 42 39 35 46.2 42 55.8 32.7 78 76H56L49 62H29L22 76H0Z"/>
      <rect fill="${fullStopColour}" x="84" y="60" width="16" height="16"/>
    </g>`;
  return renderSvg(logo, 1024, 1024);
}

/** Bars stand for the caption, because one image serves all languages. */
const WIDGET_PREVIEW = `
  <rect width="960" height="450" fill="${light.background}"/>
  <g transform="translate(36 36)">
    <rect width="520" height="378" fill="#E9E2CE"/>
    <path d="M0 270V214L92 132 150 178 268 56 372 172 430 126 520 206V270Z" fill="#8296A3"/>
    <path d="M268 56 324 118 292 108 270 136 246 108 206 120Z" fill="#FFFFFF"/>
    <rect y="270" width="520" height="108" fill="#B4CBCB"/>
    <path d="M0 196 196 300 0 342Z M520 226 330 312 520 378Z" fill="#56694B"/>
  </g>
  <path d="M592 142H772 M592 304H812" stroke="${light.controlBorder}" stroke-width="16"/>
  <path d="M592 198H912 M592 248H842" stroke="${light.textPrimary}" stroke-width="28"/>`;

const IMAGES = {
  // App Store Connect rejects an icon with an alpha channel.
  icon: renderLogo(LOGO_WIDTHS.icon, light.background, light.textPrimary).flatten({
    background: light.accent,
  }),
  'adaptive-icon': renderLogo(LOGO_WIDTHS.adaptiveIcon, light.background, light.textPrimary),
  'monochrome-icon': renderLogo(LOGO_WIDTHS.adaptiveIcon, light.textPrimary, light.textPrimary),
  'splash-light': renderLogo(LOGO_WIDTHS.splash, light.textPrimary, light.accent),
  'splash-dark': renderLogo(LOGO_WIDTHS.splash, dark.textPrimary, dark.accent),
  'widget-preview': renderSvg(WIDGET_PREVIEW, 960, 450),
};

runCommand(async () => {
  for (const [imageName, image] of Object.entries(IMAGES)) {
    await image.png().toFile(path.join(OUTPUT_DIRECTORY, `${imageName}.png`));
  }
});
