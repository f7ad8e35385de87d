import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { createWorkingImage } from '../../../../scripts/inspect-page/createWorkingImage';
import { getBounds, openImage } from '../../../../scripts/page-renderer/labeledPage';
import { loadFont } from '../../../../scripts/page-renderer/loadFont';
import { renderPage } from '../../../../scripts/page-renderer/renderPage';
import { simulatePhoto } from '../../../../scripts/page-renderer/simulatePhoto';
import { wrapText } from '../../../../scripts/page-renderer/typesetText';
import { drawMorningScene } from '../../../../scripts/samples/illustrations';
import { SAMPLE_PAGES } from '../../../../scripts/samples/samplePages';
import { findNearestWord } from '../findNearestWord';
import { getCenter, getCenterX, getOverlapArea } from '../boxes';
import { detectPageLayout, getWorkingSize } from './detectPageLayout';

// The networks were not trained on these three font files.
const SERIF = loadFont('@expo-google-fonts/literata/500Medium/Literata_500Medium.ttf');
const ITALIC = loadFont('@expo-google-fonts/andika/Andika_400Regular_Italic.ttf');
const HEAVY = loadFont('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf');

const LINES = [
  '“It isn’t far,” said Mole, picking',
  'up his well-worn walking stick.',
  'Badger did not quite believe',
  'him.',
];
const PARAGRAPH = { lines: LINES, x: 60, y: 110, font: SERIF, fontSize: 36, lineHeight: 1.4 };
const PAGE = { width: 720, height: 420, paperColor: '#f4eee0', blocks: [PARAGRAPH] };

/** Detects at the page's own size, which is quicker than at the working size. */
async function detectRenderedPage(design, conditions = {}) {
  const page = await simulatePhoto(await renderPage({ ...PAGE, ...design }), conditions);
  const layout = await detectPageLayout(await openImage(page).jpeg().toBuffer(), page);
  return { page, layout };
}

/** Asserts the reading order, and that a tap on each word selects a box that holds it. */
function expectEveryWord({ page, layout }) {
  expect(layout.lines.map(({ words }) => words.length)).toEqual(
    page.lines.map((words) => words.length),
  );
  page.lines.forEach((words, lineIndex) => {
    words.forEach(({ text, outline }, wordIndex) => {
      const ink = getBounds(outline);
      const match = findNearestWord(layout, getCenter(ink), 0);
      expect(match, text).toMatchObject({ lineIndex, wordIndex });
      expect(getOverlapArea(match.word.box, ink) / (ink.width * ink.height), text).toBeGreaterThan(
        0.92,
      );
    });
  });
}

describe('detectPageLayout finds every word in reading order', () => {
  test.each(Object.entries(SAMPLE_PAGES))(
    'on the %s sample, at the working size',
    async (_, sample) => {
      const page = await simulatePhoto(await renderPage(sample.design), sample.conditions);
      const { workingJpeg, pageSize } = await createWorkingImage(
        await openImage(page).jpeg().toBuffer(),
      );
      expectEveryWord({ page, layout: await detectPageLayout(workingJpeg, pageSize) });
    },
  );

  test.each([
    ['tilted clockwise', { tiltDegrees: 15 }],
    ['tilted counterclockwise', { tiltDegrees: -15 }],
    ['curled and in perspective', { curl: 0.1, keystone: 0.12 }],
    ['light on dark', { isInverted: true }],
    ['under a hard shadow', { shadowDepth: 0.6, shadowSoftness: 0.02 }],
    ['dim and noisy', { exposure: 0.25, noiseSigma: 3 }],
    ['blurred', { blurSigma: 1.8 }],
    ['small', { scale: 0.55 }],
  ])('on a page that is %s', async (_, conditions) => {
    expectEveryWord(await detectRenderedPage({}, conditions));
  });

  test.each([
    ['italic type', { blocks: [{ ...PARAGRAPH, lines: LINES.slice(1), font: ITALIC }] }],
    ['lines that touch', { blocks: [{ ...PARAGRAPH, lineHeight: 0.95 }] }],
    ['highlighter', { artwork: '<rect x="150" y="130" width="330" height="40" fill="#ff8ac2"/>' }],
    ['an underline', { artwork: '<path d="M60 165H600" stroke="#222" stroke-width="3"/>' }],
    [
      'a picture behind the text',
      { artwork: `<g opacity=".35">${drawMorningScene({ x: 0, y: 0, ...PAGE })}</g>` },
    ],
    [
      'display type above body text',
      {
        blocks: [
          { ...PARAGRAPH, lines: ['Big Splash'], y: 140, font: HEAVY, fontSize: 120 },
          { ...PARAGRAPH, y: 235 },
        ],
      },
    ],
    [
      'text of both polarities',
      {
        height: 640,
        artwork: '<rect y="320" width="720" height="320" fill="#27345a"/>',
        blocks: [PARAGRAPH, { ...PARAGRAPH, y: 410, color: 'white' }],
      },
    ],
    [
      'scattered captions, which are read from the top',
      {
        height: 800,
        blocks: [
          { ...PARAGRAPH, lines: ['Up went the kite.'], x: 390 },
          { ...PARAGRAPH, lines: ['Down it came.'], y: 650 },
        ],
      },
    ],
    [
      'a spread whose left text is lower than its right',
      {
        width: 1000,
        blocks: [
          { ...PARAGRAPH, lines: ['Up went the kite.'], y: 350 },
          { ...PARAGRAPH, lines: ['Down it came.'], x: 620 },
        ],
      },
    ],
  ])('with %s', async (_, design) => {
    expectEveryWord(await detectRenderedPage(design, { tiltDegrees: 2 }));
  });
});

test('detectPageLayout reads a heading, each justified column and a footer as separate blocks', async () => {
  const style = { ...PARAGRAPH, fontSize: 26, justifiedWidth: 330 };
  const column = {
    ...style,
    y: 130,
    lines: wrapText([...LINES, ...LINES].join(' '), 330, style).slice(0, 7),
  };
  const result = await detectRenderedPage(
    {
      width: 820,
      height: 480,
      blocks: [
        { ...PARAGRAPH, lines: ['The Long Way to the River'], x: 180, y: 70 },
        column,
        { ...column, x: 425 },
        { ...PARAGRAPH, lines: ['Turn over to see what happened'], x: 140, y: 420 },
      ],
    },
    { tiltDegrees: -6 },
  );

  expectEveryWord(result);
  expect(result.layout.lines.map((line) => line.blockIndex).join('')).toBe('0111111122222223');
});

test.each([-12, 0, 12])(
  'at %d degrees, the bottom edge of each line passes between it and the next',
  async (tiltDegrees) => {
    const { page, layout } = await detectRenderedPage({}, { tiltDegrees });

    expect(layout.lines).toHaveLength(LINES.length);
    layout.lines.slice(0, -1).forEach(({ box, slope, bottomY, textHeight }, lineIndex) => {
      const getDepths = (words) =>
        words.flatMap(({ outline }) =>
          outline.map(({ x, y }) => y - bottomY - slope * (x - getCenterX(box))),
        );
      expect(slope).toBeCloseTo(Math.tan((tiltDegrees * Math.PI) / 180), 2);
      expect(Math.max(...getDepths(page.lines[lineIndex]))).toBeLessThan(1);
      expect(Math.min(...getDepths(page.lines[lineIndex + 1]))).toBeGreaterThan(0);
      expect(Math.abs(textHeight / PARAGRAPH.fontSize - 1)).toBeLessThan(0.15);
    });
  },
);

test.each([
  ['a blank page', {}, { shadowDepth: 0.5, noiseSigma: 3 }],
  ['a picture', { artwork: drawMorningScene({ x: 0, y: 0, ...PAGE }) }, { tiltDegrees: 4 }],
  ['noise', { paperColor: 'gray' }, { noiseSigma: 60 }],
  [
    'a pattern of more dashes than it analyzes',
    {
      width: 1000,
      height: 1000,
      artwork: `<pattern id="dashes" width="7" height="14" patternUnits="userSpaceOnUse">
        <rect width="2" height="8"/></pattern><rect width="1000" height="600" fill="url(#dashes)"/>`,
    },
    {},
  ],
  ['a 1×1 image', { width: 1, height: 1 }, {}],
  ['a 3000×2 image', { width: 3000, height: 2 }, {}],
  ['a 20×3000 image', { width: 20, height: 3000 }, { noiseSigma: 5 }],
])('detectPageLayout finds no lines in %s', async (_, design, conditions) => {
  const { page, layout } = await detectRenderedPage({ ...design, blocks: [] }, conditions);
  expect(layout).toEqual({ width: page.width, height: page.height, lines: [] });
});

test('detectPageLayout rejects when its signal is aborted', async () => {
  const jpeg = await openImage(await renderPage(PAGE))
    .jpeg()
    .toBuffer();
  await expect(detectPageLayout(jpeg, PAGE, AbortSignal.abort())).rejects.toThrow('aborted');
});

test('getWorkingSize keeps the aspect ratio, in whole pixels and at most about two million', () => {
  const side = fc.integer({ min: 1, max: 9000 });
  fc.assert(
    fc.property(side, side, (pageWidth, pageHeight) => {
      const { width, height } = getWorkingSize({ width: pageWidth, height: pageHeight });
      expect([width, height].every((length) => Number.isInteger(length) && length >= 1)).toBe(true);
      expect(width * height).toBeLessThan(2_010_000);
      expect(Math.abs(width * pageHeight - height * pageWidth)).toBeLessThanOrEqual(
        pageWidth + pageHeight,
      );
    }),
  );
});
