import { describe, expect, test } from 'vitest';

import { findTestEntry } from '../../../../test/support/findTestEntry';
import { planInitialCues, planSlideCues, planSpellingCues, planSteps } from './planCues';
import { formatLetters } from './wordParts';
import { findIrregularSpellings } from './wordSounds';

const DEFAULT_OPTIONS = { phonicsModel: 'blended', phonogramsAsUnit: true } as const;

function formatUtterance({ text, letter, phonemes, syllables }) {
  return text ?? (letter ? `name ${letter}` : (phonemes ?? syllables.flat()).join(' '));
}

function formatCues(word, cues) {
  return cues
    .map((cue) => `${formatLetters(word, cue.letterIndexes)}=${formatUtterance(cue.utterance)}`)
    .join(', ');
}

async function planStep(word, name, options = {}) {
  const steps = planSteps(await findTestEntry(word), { ...DEFAULT_OPTIONS, ...options });
  return steps.find((step) => step.name === name);
}

async function formatStep(word, name, options = {}) {
  return formatCues(word, (await planStep(word, name, options)).cues);
}

test.each([
  ['blended', ['chunks', 'sounds', 'blend', 'word']],
  ['synthetic', ['sounds', 'blend', 'word']],
  ['analytic', ['chunks', 'sounds', 'blend', 'word']],
] as const)('the %s model has the steps %j', async (phonicsModel, expected) => {
  const steps = planSteps(await findTestEntry('rabbit'), { ...DEFAULT_OPTIONS, phonicsModel });
  expect(steps.map((step) => step.name)).toEqual(expected);
});

describe('the sounds step', () => {
  test.each([
    ['blended', 'night', 'n=N, igh=AY, t=T'],
    ['blended', 'cake', 'c=K, a_e=EY, k=K'],
    ['blended', 'fox', 'f=F, o=AA, x=K S'],
    ['blended', 'queen', 'qu=K W, ee=IY, n=N'],
    ['blended', 'nation', 'n=N, a=EY, tion=SH AH N'],
    ['blended', "it's", 'i=IH, t=T, s=S'],
    ['blended', 'rabbit', 'r=R, a=AE, b=B, b=B, i=IH, t=T'],
    ['synthetic', 'rabbit', 'r=R, a=AE, bb=B, i=IH, t=T'],
    ['synthetic', 'little', 'l=L, i=IH, tt=T, le=AH L'],
    ['synthetic', 'mission', 'm=M, i=IH, ssion=SH AH N'],
    ['synthetic', 'hurry', 'h=HH, urr=ER, y=IY'],
    ['synthetic', 'excel', 'e=EH, xc=K S, e=EH, l=L'],
    ['synthetic', 'success', 's=S, u=AH, c=K, c=S, e=EH, ss=S'],
    ['analytic', 'night', 'n=N, ight=AY T, night=N AY T'],
    ['analytic', 'splash', 'spl=S P L, ash=AE SH, splash=S P L AE SH'],
    ['analytic', 'apple', 'ap=AE P, p=P, le=AH L, ple=P AH L'],
    ['analytic', 'I', 'I=AY'],
  ])('%s voices "%s" as %s', async (phonicsModel, word, expected) => {
    expect(await formatStep(word, 'sounds', { phonicsModel })).toBe(expected);
  });

  test.each([
    ['blended', 'night', 'n=N, i=name i, g=name g, h=name h, t=T'],
    ['blended', 'cake', 'c=K, a=name a, k=K, e=name e'],
    ['synthetic', 'happy', 'h=HH, a=AE, p=name p, p=name p, y=IY'],
    ['analytic', 'ship', 's=name s, h=name h, ip=IH P, ship=SH IH P'],
    ['analytic', 'rain', 'r=R, a=name a, i=name i, n=N, ain=EY N, rain=R EY N'],
  ])('%s without phonogramsAsUnit voices "%s" as %s', async (phonicsModel, word, expected) => {
    const options = { phonicsModel, phonogramsAsUnit: false };
    expect(await formatStep(word, 'sounds', options)).toBe(expected);
  });

  test('marks a letter with a dot, a phonogram with a bar and a split digraph with an arc', async () => {
    const { parts } = await planStep('shine', 'sounds');
    expect(parts.map((part) => part.mark)).toEqual(['bar', 'arc', 'dot']);
  });

  test('focuses on one syllable at a time, except in the synthetic model', async () => {
    const { cues } = await planStep('sunset', 'sounds');
    const syllables = cues.map((cue) => formatLetters('sunset', cue.focusIndexes));
    expect(syllables).toEqual(['sun', 'sun', 'sun', 'set', 'set', 'set']);
    const syntheticStep = await planStep('sunset', 'sounds', { phonicsModel: 'synthetic' });
    expect(syntheticStep.cues.filter((cue) => cue.focusIndexes)).toEqual([]);
  });
});

describe('the blend step', () => {
  test('sweeps each syllable and then joins them', async () => {
    const { cues } = await planStep('sunset', 'blend');
    expect(formatCues('sunset', cues)).toBe('sun=S AH N, set=S EH T, sunset=sunset');
    expect(cues.map((cue) => cue.isSweep)).toEqual([true, true, true]);
  });

  test('has nothing to join in a one-syllable word', async () => {
    expect(await formatStep('night', 'blend')).toBe('night=N AY T');
  });

  test('slides through whole phonograms even without phonogramsAsUnit', async () => {
    const { parts } = await planStep('shine', 'blend', { phonogramsAsUnit: false });
    expect(formatCues('shine', planSlideCues('shine', parts))).toBe('sh=SH, shi_e=AY, shine=N');
  });
});

describe('the word step', () => {
  test('pauses after the prompt, before the word', async () => {
    const { cues } = await planStep('night', 'word');
    expect(formatCues('night', cues)).toBe('night=Now you say it., night=night');
    expect(cues[0].holdMs).toBeGreaterThanOrEqual(2000);
  });

  test('voices the chosen reading of a heteronym, alone and in its phrase', async () => {
    const entry = await findTestEntry('read', 1);
    const [, wordCue, phraseCue] = planSteps(entry, DEFAULT_OPTIONS).at(-1).cues;
    expect(formatCues('read', [wordCue])).toBe('read=R EH D');
    expect(formatUtterance(phraseCue.utterance)).toMatch(/\bred\b/);
  });

  test.each(['a', 'the', 'shh'])('voices "%s" from its phonemes', async (word) => {
    expect((await planStep(word, 'word')).parts[0].utterance.kind).toBe('word');
  });
});

test('planInitialCues starts with a longer pause than a replay has', async () => {
  const steps = planSteps(await findTestEntry('night'), DEFAULT_OPTIONS);
  expect(planInitialCues(steps)[0].delayMs).toBeGreaterThan(steps[0].cues[0].delayMs);
});

test('planSpellingCues names each character in turn', () => {
  expect(formatCues("a'b", planSpellingCues("a'b"))).toBe("a=name a, '=name ', b=name b");
});

test('findIrregularSpellings locates only untaught spellings', async () => {
  expect(findIrregularSpellings(await findTestEntry('said'))).toEqual([[1, 2]]);
  expect(findIrregularSpellings(await findTestEntry('rain'))).toEqual([]);
});
