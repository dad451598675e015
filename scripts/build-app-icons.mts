// Renders the launcher icons, splash image and favicon: npx tsx scripts/build-app-icons.mts
import { readFileSync, writeFileSync } from 'node:fs';

import { Resvg } from '@resvg/resvg-js';

const FOLDER = 'assets/images';

const shapes = readFileSync(`${FOLDER}/icon.svg`, 'utf8').match(/<(rect|path|circle)[^>]+>/g);
const [plate = '', arch = '', ...details] = shapes ?? [];
const mark = arch + details.join('');

function painted(svg: string, colour: string): string {
  return svg.replace(/#[0-9a-f]{6}/g, colour);
}

function render(name: string, body: string, pixels: number, margin: number = 0): void {
  const side = 96 + 2 * margin;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${-margin} ${-margin} ${side} ${side}">${body}</svg>`;
  const image = new Resvg(svg, { fitTo: { mode: 'width', value: pixels } }).render();
  writeFileSync(`${FOLDER}/${name}.png`, image.asPng());
}

// Android may crop all but the middle 61% of an adaptive icon.
const ADAPTIVE_MARGIN = 26;
const stencil = `<mask id="cut">${painted(arch, 'white')}${painted(details.join(''), 'black')}</mask>
  <rect width="96" height="96" fill="white" mask="url(#cut)"/>`;

// iOS rounds the corners itself.
render('icon', plate.replace(/ rx="\d+"/, '') + mark, 1024);
render('adaptive-icon', mark, 1024, ADAPTIVE_MARGIN);
render('monochrome-icon', stencil, 1024, ADAPTIVE_MARGIN);
render('splash', mark, 640);
render('favicon', plate + mark, 96);
