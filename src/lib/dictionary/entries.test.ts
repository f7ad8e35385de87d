import { describe, expect, test } from 'vitest';

import { describeEntry } from '../../../bench/dictionary/describeEntry';
import { splitRows, splitWords } from '../../../scripts/dictionary/tables/parseTable';
import { createDictionary } from './createDictionary';

const dictionary = createDictionary();

async function describeWord(word) {
  const [entry] = await dictionary.findEntries(word);
  return describeEntry(entry);
}

describe('syllables', () => {
  test.each([
    ['a doubled consonant', 'rab|bit hop|ping hur|ry mis|sion call|ing egg|nog grand|daugh|ter'],
    ['two letters for one consonant', 'ad|just ac|quire ex|cite'],
    ['a long vowel', 'ti|ger ho|ping ha|ted ri|ding e|ven he|ro'],
    ['a short vowel', 'rob|in rec|i|pe col|our pick|le'],
    ['a weak vowel', 'hos|pi|tal ci|gar ca|tas|tro|phe with|in dis|ease lem|on|ade'],
    ['a stem that ends in two consonants', 'tast|ing chang|ing danc|ing'],
    ['an s between word parts', 'bean|stalk sea|scape sports|wear news|pa|per'],
    ['consonant-le', 'ta|ble cas|tle mus|cle'],
    ['two vowel sounds together', 'li|on cre|ate sci|ence qui|et'],
    ['word parts', 'mis|hap hot|house wart|hog sing|er want|ed but|ter|flies it|self lip|stick'],
    ['false word parts', 'cor|ner ar|my num|ber sil|ly for|ty er|rand vam|pire muf|fin'],
    ['a soft g', 'stran|ger ur|gent pi|geon'],
    ['r between vowels', 'a|round stor|y cam|er|a mem|o|ry ar|rive'],
    ['silent letters', 'is|land shep|herd lis|ten eve|ning busi|ness colo|nel cup|board'],
    ['careful speech', 'beau|ti|ful|ly ev|er|y choc|o|late ba|si|cal|ly fire hour'],
    ['contractions', "did|n't don't could|'ve o'|clock"],
  ])('are split correctly with %s', async (_, table) => {
    for (const syllables of splitWords(table)) {
      expect(await describeWord(syllables.replaceAll('|', ''))).toMatchObject({ syllables });
    }
  });
});

describe('units', () => {
  test.each([
    ['consonant phonograms', 'kn.igh.t b.r.i.dge qu.ee.n l.e.ng.th w.i.tch l.a.mb'],
    ['vowel phonograms', 'f.l.ow.er c.or.n.er l.au.gh ch.air eye c.r.ie.d'],
    ['split digraphs', 'c.a_e.k s.u.n.sh.i_e.n h.o_e.m.l.e.ss f.i_e.r h.a.v.e'],
    ['endings', 't.a.b.le n.a.tion p.i.c.ture j.u.m.p.ed p.l.ay.ed w.a.n.t.ed'],
    ['letters that only look like a digraph', 'm.i.s.h.a.p f.i.n.g.er d.a.n.g.er u.p.h.i.ll'],
  ])('follow the taught %s', async (_, table) => {
    for (const graphemes of splitWords(table)) {
      const word = graphemes.replace(/_e\.(\w+)/, '$1e').replaceAll('.', '');
      expect(await describeWord(word)).toMatchObject({ graphemes });
    }
  });

  test.each([
    ['said', ['ai']],
    ['of', ['o', 'f']],
    ['friend', ['ie']],
    ['grandson', ['o']],
    ['sometimes', ['o']],
    ['OK', ['K']],
    ['banana', []],
    ['night', []],
  ])('of %s mark %j as irregular', async (word, expected) => {
    const [entry] = await dictionary.findEntries(word);
    const irregularUnits = entry.units.flat().filter((unit) => unit.isIrregular);
    expect(irregularUnits.map((unit) => unit.grapheme)).toEqual(expected);
  });
});

describe('phonemes', () => {
  test.each([
    ['function words', 'and AE N D, in IH N, was W AA Z, a AH, the DH AH'],
    ['false plurals', 'his HH IH Z, has HH AE Z, theses TH IY S IY Z, hearses HH ER S IH Z'],
    ['forms that keep the vowel of the root', 'fallen F AO L AH N, genres ZH AA N R AH Z'],
    ['forms of one reading', 'closer K L OW S ER, closing K L OW Z IH NG, reused R IY Y UW Z D'],
    ['open prefixes', 'replied R IY P L AY D, beyond B IY Y AA N D, enough IY N AH F'],
    ['weak i and e', 'rabbit R AE B IH T, pocket P AA K IH T, boxes B AA K S IH Z'],
    ['other weak endings', 'women W IH M IH N, knowledge N AA L IH JH, undies AH N D IY Z'],
    ['a dropped vowel', 'emotionally IY M OW SH AH N AH L IY'],
    ['false compounds', 'nighties N AY T IY Z, peashooters P IY SH UW T ER Z'],
    ['compounds', 'zookeepers Z UW K IY P ER Z, beanstalk B IY N S T AO K'],
    ['names', 'Rapunzel R AH P AH N Z AH L, Sadie S EY D IY, Illinois IH L IH N OY'],
    ['the three sounds of ed', 'yelped Y EH L P T, played P L EY D, wanted W AA N T IH D'],
    ['adjectives in -ed', 'wicked W IH K IH D, ragged R AE G IH D'],
    ['stems that change', 'houses HH AW Z IH Z, longer L AO NG G ER, says S EH Z'],
    ['cot and caught', 'caught K AO T, log L AA G, costs K AO S T S, wallet W AA L IH T'],
    ['vowels before r', 'here HH IH R, poor P UH R, marry M EH R IY, around AH R AW N D'],
    ['faults in CMUdict', 'tern T ER N, mowing M OW IH NG, animating AE N IH M EY T IH NG'],
    ['British spellings', 'neighbour N EY B ER, centre S EH N T ER, plough P L AW'],
    ['picture-book words', 'splosh S P L AA SH, baa B AA, shh SH'],
    ['abbreviations', 'Mrs M IH S IH Z, TV T IY V IY, b B IY'],
  ])('are right for %s', async (_, table) => {
    for (const [word, phonemes] of splitRows(table)) {
      expect(await describeWord(word)).toMatchObject({ phonemes });
    }
  });
});

describe('lemmas', () => {
  test.each([
    ['regular forms', 'replied reply, hoping hope, hopping hop, singing sing, travelled travel'],
    ['irregular forms', 'mice mouse, went go, children child, wives wife, firemen fireman'],
    ['comparatives', 'happiest happy, bigger big, better good, eldest old'],
    ['forms with two possible stems', 'foes foe, lapses lapse, tinged tinge'],
  ])('reach the root of %s', async (_, table) => {
    for (const [word, lemma] of splitRows(table)) {
      expect(await describeWord(word)).toMatchObject({ lemma });
    }
  });

  test.each(
    splitWords(`
    ring bed seed news boss number evening his liver ground wedding teacher dive stranger pyjamas
    pliers sunglasses
  `),
  )('keep %s whole', async (word) => {
    expect(await describeWord(word)).toMatchObject({ lemma: word });
  });
});

test.each([
  ['read', ['R IY D read', 'R EH D read']],
  ['wind', ['W IH N D wind', 'W AY N D wind']],
  ['lives', ['L IH V Z live', 'L AY V Z life']],
  ['tears', ['T IH R Z tear', 'T EH R Z tear']],
  ['tearing', ['T EH R IH NG tear', 'T IH R IH NG tear']],
  ['putting', ['P UH T IH NG put', 'P AH T IH NG putt']],
  ['well-read', ['W EH L R IY D well-read', 'W EH L R EH D well-read']],
  ['does', ['D AH Z do', 'D OW Z doe']],
  ['axes', ['AE K S IH Z axe', 'AE K S IY Z axis']],
  ['wound', ['W UW N D wound', 'W AW N D wind']],
])(
  'the heteronym %s has each reading with its lemma, the commonest first',
  async (word, expected) => {
    const descriptions = (await dictionary.findEntries(word)).map(describeEntry);
    expect(descriptions.map(({ phonemes, lemma }) => `${phonemes} ${lemma}`)).toEqual(expected);
  },
);
