import type { ReactNode } from 'react';

import { useHardWordLog } from '../../hooks/sound-out/useHardWordLog';
import { useWordLookup } from '../../hooks/sound-out/useWordLookup';
import { useGoBack } from '../../hooks/useGoBack';
import { useTextParam } from '../../hooks/useTextParam';
import { normalizeWord } from '../../lib/dictionary/normalizeWord';
import { isTypeableWord, MAX_WORD_LENGTH } from '../../lib/typing/typedWord';
import { Button } from '../Button';
import { ProblemScreen } from '../ProblemScreen';
import { FoundWord } from './FoundWord';
import { LookupStatus } from './LookupStatus';
import { UnknownWord } from './UnknownWord';

export function SoundOutScreen(): ReactNode {
  const word = useTextParam('word');
  const pageId = useTextParam('pageId');
  const goBack = useGoBack();
  const lookup = useWordLookup(word);
  const entries = lookup.status === 'loaded' ? lookup.entries : [];
  useHardWordLog(word, entries.at(0)?.lemma, pageId);

  if (lookup.status !== 'loaded') return <LookupStatus lookup={lookup} />;
  if (entries.length > 0) return <FoundWord entries={entries} isFromPage={pageId !== ''} />;

  const normalizedWord = normalizeWord(word);
  if (isTypeableWord(normalizedWord)) {
    return <UnknownWord word={normalizedWord} suggestions={lookup.suggestions} />;
  }
  return (
    <ProblemScreen
      icon="help-circle"
      title="That does not look like a word"
      message={`Try one word, with up to ${MAX_WORD_LENGTH} letters and no numbers.`}
    >
      <Button label="Try another word" icon="arrow-left" onPress={goBack} />
    </ProblemScreen>
  );
}
