import { loadFont } from '../page-renderer/loadFont';
import type { PageDesign } from '../page-renderer/renderPage';
import type { PhotoConditions } from '../page-renderer/simulatePhoto';
import { drawMorningScene, drawNightScene } from './illustrations';

interface SamplePage {
  design: PageDesign;
  conditions: PhotoConditions;
}

const font = loadFont('@expo-google-fonts/literata/400Regular/Literata_400Regular.ttf');

const STORY_LINES = [
  'The rain had stopped at last.',
  'Fox put one paw out of',
  'the den and sniffed the air.',
  '“Is it morning?” he asked.',
  '“Nearly,” replied the owl.',
  '“Wait for the sunshine.”',
  'So Fox sat very still and',
  'watched the night slip away.',
];

const LEFT_PAGE_LINES = [
  'Owl stayed awake while the',
  'whole forest was sleeping.',
  'She counted eight bright stars',
  'and listened to the wind.',
];

const RIGHT_PAGE_LINES = [
  'At daybreak Fox came running.',
  '“Come and play!” he shouted.',
  'But Owl only yawned.',
  '“Tomorrow.”',
];

const CHAPTER_LINES = [
  'By the time Fox reached the river, the stepping stones had',
  'vanished. Brown water rushed past his paws, carrying twigs',
  'and leaves and one very surprised beetle. He sat down on the',
  'bank to think. His mother had always told him that some-',
  'thing would turn up if he waited, but she had never said how',
  'long the waiting might take.',
  '',
  '“You could build a bridge,” said a small voice. It belonged to',
  'a rabbit, who was sheltering under a dock leaf and eating her',
  'breakfast. Fox had never built anything in his life. Still, he',
  'did not like to say so, and he nodded as wisely as he could.',
  '',
  'They worked together all through the morning. Rabbit chose',
  'the straightest branches, and Fox dragged them down to the',
  'edge of the water. Twice the current snatched one away, and',
  'once Fox tumbled in after it, right up to his whiskers. Rabbit',
  'laughed until she had hiccups.',
  '',
  'At last the bridge was finished. It wobbled in the middle and',
  'creaked at both ends, but they agreed that it was beautiful.',
  'Fox took a deep breath, lifted his tail out of the way, and',
  'stepped carefully towards the other side.',
];

export const SAMPLE_PAGES = {
  story: {
    design: {
      width: 1200,
      height: 1800,
      paperColor: '#f1e9d8',
      artwork: drawMorningScene({ x: 90, y: 80, width: 1020, height: 600 }),
      blocks: [{ lines: STORY_LINES, x: 90, y: 810, font, fontSize: 68, lineHeight: 1.82 }],
    },
    conditions: {},
  },
  spread: {
    design: {
      width: 2200,
      height: 1200,
      paperColor: '#f6f0e2',
      artwork: `${drawNightScene({ x: 0, y: 0, width: 1100, height: 680 })}
        ${drawMorningScene({ x: 1100, y: 0, width: 1100, height: 680 })}
        <linearGradient id="gutter">
          <stop stop-opacity="0"/><stop offset=".5" stop-opacity=".25"/><stop offset="1" stop-opacity="0"/>
        </linearGradient>
        <rect x="1060" width="80" height="1200" fill="url(#gutter)"/>`,
      blocks: [
        { lines: LEFT_PAGE_LINES, x: 120, y: 815, font, fontSize: 56, lineHeight: 1.65 },
        { lines: RIGHT_PAGE_LINES, x: 1230, y: 815, font, fontSize: 56, lineHeight: 1.65 },
      ],
    },
    conditions: {},
  },
  chapter: {
    design: {
      width: 1300,
      height: 1750,
      paperColor: '#f3ecdc',
      blocks: [
        {
          lines: ['The Bridge'],
          x: 650,
          y: 230,
          font,
          fontSize: 60,
          lineHeight: 1,
          isCentered: true,
        },
        {
          lines: CHAPTER_LINES,
          x: 135,
          y: 370,
          font,
          fontSize: 34,
          lineHeight: 1.65,
          justifiedWidth: 1030,
        },
      ],
    },
    conditions: { tiltDegrees: 3, shadowDepth: 0.35, blurSigma: 0.6, noiseSigma: 1.5 },
  },
} satisfies Record<string, SamplePage>;
