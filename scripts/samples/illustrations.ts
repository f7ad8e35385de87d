import type { Box } from '../../src/lib/page/types';

// Each scene is drawn in a viewBox of 1000 by 620.

const FOX = `
  <path d="M40 95C150 115 205 40 170-45C150 5 100 25 40 45Z" fill="#d9722e"/>
  <path d="M170-45C182-15 183 12 174 36C160 26 150 12 146-6C156-16 165-30 170-45Z" fill="#fff6e8"/>
  <path d="M-62 100C-70 30-40-30 0-30S70 30 62 100Z" fill="#e5813a"/>
  <path d="M-26 100C-34 50-22 5 0 5S34 50 26 100Z" fill="#fff6e8"/>
  <path d="M-62-62L-58-138L-12-96ZM62-62L58-138L12-96Z" fill="#b95a22"/>
  <path d="M-78-48C-60-118 60-118 78-48C55-14 22 6 0 12C-22 6-55-14-78-48Z" fill="#e5813a"/>
  <path d="M-78-48C-40-52-14-30 0 4C14-30 40-52 78-48C55-14 22 6 0 12C-22 6-55-14-78-48Z" fill="#fff6e8"/>
  <g fill="#2a2420">
    <circle cx="-27" cy="-56" r="6"/><circle cx="27" cy="-56" r="6"/><circle cy="3" r="9"/>
    <ellipse cx="-36" cy="100" rx="22" ry="9"/><ellipse cx="36" cy="100" rx="22" ry="9"/>
  </g>`;

const OWL = `
  <path d="M-40-58L-16-42H16L40-58C58 10 42 56 0 56S-58 10-40-58Z" fill="#8a6240"/>
  <ellipse cy="26" rx="25" ry="27" fill="#e8d5b5"/>
  <g fill="#fff6e8"><circle cx="-18" cy="-18" r="17"/><circle cx="18" cy="-18" r="17"/></g>
  <g fill="#2a2420"><circle cx="-15" cy="-16" r="7"/><circle cx="21" cy="-16" r="7"/></g>
  <path d="M-7-5H7L0 10Z" fill="#f2b13c"/>`;

const TREE = `
  <path d="M-24 0L-16-250H16L24 0Z" fill="#6f4f35"/>
  <path d="M0-120Q80-140 175-132" fill="none" stroke="#6f4f35" stroke-width="15" stroke-linecap="round"/>
  <g fill="#5c844f">
    <circle cy="-320" r="100"/><circle cx="-72" cy="-262" r="66"/><circle cx="66" cy="-282" r="62"/>
  </g>`;

const STAR_POSITIONS = [
  [60, 50],
  [370, 70],
  [470, 190],
  [560, 60],
  [660, 230],
  [700, 100],
  [930, 250],
  [950, 50],
];

function drawHills(farColor: string, nearColor: string): string {
  return `<path d="M0 430C180 320 360 360 540 440S860 470 1000 400V620H0Z" fill="${farColor}"/>
    <path d="M0 530C300 460 680 490 1000 530V620H0Z" fill="${nearColor}"/>`;
}

function drawScene({ x, y, width, height }: Box, skyColor: string, content: string): string {
  return `<svg x="${x}" y="${y}" width="${width}" height="${height}" viewBox="0 0 1000 620"
    preserveAspectRatio="xMidYMid slice">
    <rect width="1000" height="620" fill="${skyColor}"/>${content}</svg>`;
}

export function drawMorningScene(box: Box): string {
  return drawScene(
    box,
    '#cfe3e8',
    `<circle cx="830" cy="150" r="112" fill="#e6e6c8"/><circle cx="830" cy="150" r="82" fill="#f3c24f"/>
    <path d="M450 150a32 32 0 0 1 20-57a48 48 0 0 1 92-6a33 33 0 0 1 20 63Z" fill="#f7fafa"/>
    ${drawHills('#9db87a', '#7c9c5d')}
    <g transform="translate(175 510)">${TREE}</g>
    <g transform="translate(305 320) scale(.9)">${OWL}</g>
    <g transform="translate(640 455)">${FOX}</g>`,
  );
}

export function drawNightScene(box: Box): string {
  const stars = STAR_POSITIONS.map(([x, y]) => `<circle cx="${x}" cy="${y}" r="4"/>`);
  return drawScene(
    box,
    '#27345a',
    `<g fill="#f7ecc4">${stars.join('')}<path d="M830 60a80 80 0 1 0 66 116a66 66 0 0 1-66-116Z"/></g>
    ${drawHills('#3d5a58', '#2f4a47')}
    <g transform="translate(175 510)">${TREE}</g>
    <g transform="translate(305 320) scale(.9)">${OWL}</g>`,
  );
}
