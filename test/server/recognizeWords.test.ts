import sharp from 'sharp';
import { afterAll, describe, expect, test } from 'vitest';

import { openImage } from '../../scripts/page-renderer/labeledPage';
import { renderPage } from '../../scripts/page-renderer/renderPage';
import { simulatePhoto } from '../../scripts/page-renderer/simulatePhoto';
import { postCrop } from '../support/postCrop';
import { renderCrop } from '../support/renderCrop';
import { startTestBackend } from '../support/startTestBackend';

const PARAGRAPH = 'the owl sat on a branch\nall the [night] long and\nwatched the yellow moon';

const backend = await startTestBackend();
afterAll(backend.close);

describe.each([
  ['tight', 0.25],
  ['loose', 1.5],
])('a %s crop', (_, padding) => {
  async function recognizeText(text, options = {}) {
    return (await postCrop(backend.url, await renderCrop(text, { padding, ...options }))).text;
  }

  test.each([
    ['upright', {}],
    ['tilted clockwise', { tiltDegrees: 15 }],
    ['tilted counterclockwise', { tiltDegrees: -15 }],
    ['small', { scale: 0.4 }],
    ['blurred', { blurSigma: 1.6 }],
    ['dim and noisy', { exposure: 0.3, noiseSigma: 5 }],
    ['partly in shadow', { shadowDepth: 0.6 }],
    ['highlighted', { backdropColor: '#ff8fc0' }],
    ['light on dark', { isInverted: true }],
    ['italic', { font: 'italic' }],
    ['in a handwriting font', { font: 'handwriting' }],
  ])('gives the center word of print that is %s', async (_, options) => {
    expect(await recognizeText(PARAGRAPH, options)).toBe('night');
  });

  test('gives a word inside a colored box', async () => {
    const options = { inkColor: 'white', backdropColor: '#c62828', font: 'sans' };
    expect(await recognizeText('[splash]', options)).toBe('splash');
  });

  test.each([
    ['she said, [“Hello!”] and ran', 'Hello'],
    ['a big [(enormous)] cake', 'enormous'],
    ['she said [‘never’] again', 'never'],
    ['we [don’t] know', "don't"],
    ['a [well-known] story', 'well-known'],
    ['it was a [beau-]\ntiful morning', 'beau-'],
    ['in the [field] we saw', 'field'],
    ['a big [fluffy] cloud', 'fluffy'],
    ['the post [office] door', 'office'],
    ['we had [four] cats', 'four'],
    ['and then [Kopano] said', 'Kopano'],
    ['he cried [“Whaaat?”] and', 'Whaaat'],
    ['a green [zorblat] came', 'zorblat'],
    ['it was [brillig] and', 'brillig'],
    ['a loud [RATTLE!] came', 'RATTLE'],
    ['said Mr [Feld] to them', 'Feld'],
    ['there were [25] ducks', '25'],
  ])('of "%s" gives %s', async (text, expected) => {
    expect(await recognizeText(text)).toBe(expected);
  });

  describe.each(['serif', 'sans'])('in a %s font', (font) => {
    test.each([
      ['what did [I] do', 'I'],
      ['it was [a] dog', 'a'],
      ['he was [ill] today', 'ill'],
      ['and now [I’m] here', "I'm"],
      ['and then [I’ll] go', "I'll"],
    ])('of "%s" gives %s', async (text, expected) => {
      expect(await recognizeText(text, { font })).toBe(expected);
    });
  });
});

test('a crop of 1024 px is read with high confidence', async () => {
  const crop = await sharp(await renderCrop(PARAGRAPH, { padding: 1 }))
    .resize(1024)
    .toBuffer();
  const { text, confidence } = await postCrop(backend.url, crop);
  expect(text).toBe('night');
  expect(confidence).toBeGreaterThanOrEqual(0.9);
});

test('an illegible word has low confidence', async () => {
  const crop = await renderCrop(PARAGRAPH, { blurSigma: 5 });
  expect((await postCrop(backend.url, crop)).confidence).toBeLessThan(0.9);
});

test.each([
  ['grayscale', (image) => image.toColorspace('b-w')],
  ['CMYK', (image) => image.toColorspace('cmyk')],
  ['progressive', (image) => image.jpeg({ progressive: true })],
  ['EXIF-rotated', (image) => image.rotate(-90).withMetadata({ orientation: 6 })],
])('a %s JPEG is read', async (_, convertImage) => {
  const crop = await convertImage(sharp(await renderCrop(PARAGRAPH))).toBuffer();
  expect(await postCrop(backend.url, crop)).toMatchObject({ text: 'night' });
});

test.each([
  ['blank paper', ''],
  ['the edge of a page', '<rect x="150" width="90" height="120" fill="#432"/>'],
  ['a pole', '<rect x="115" width="10" height="120" fill="#432"/>'],
  ['stripes', '<path d="M0 60H240" stroke="#246" stroke-width="120" stroke-dasharray="6 18"/>'],
  [
    'hills and a sun',
    '<circle cx="150" cy="60" r="30" fill="#fb2"/><path d="M0 120V90Q60 20 120 80T240 70V120" fill="#483"/>',
  ],
])('a crop of %s gives empty text', async (_, artwork) => {
  const page = await renderPage({
    width: 240,
    height: 120,
    paperColor: '#eed',
    artwork,
    blocks: [],
  });
  const crop = await openImage(await simulatePhoto(page, { noiseSigma: 5 }))
    .jpeg()
    .toBuffer();
  expect(await postCrop(backend.url, crop)).toEqual({ status: 200, text: '', confidence: 0 });
});
