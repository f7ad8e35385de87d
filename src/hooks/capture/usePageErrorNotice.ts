import { useCallback, useState } from 'react';

import { PageError, type PageErrorCode } from '../../lib/images/pageError';
import { openDialog } from '../../lib/store/dialog';
import { useSpokenMessage } from '../useSpokenMessage';

const NOTICES: Record<PageErrorCode, { title: string; message: string } | null> = {
  unreadable: {
    title: 'I can’t open that picture',
    message: 'It is damaged, or it is not a kind of photo that I know. Try another one.',
  },
  truncated: {
    title: 'Part of that picture is missing',
    message: 'It may not have finished downloading. Try another one.',
  },
  tooSmall: {
    title: 'That picture is too small',
    message: 'The words would be too blurry to read. Try a bigger one.',
  },
  tooLong: {
    title: 'That picture is too long',
    message: 'The words would be too tiny to read. Try a picture of one page.',
  },
  storageFull: {
    title: 'There is no room for this page',
    message: 'The storage on this device is full. Ask a grown-up to make some space.',
  },
  recordRejected: null,
};

/** Returns a function that shows and speaks why a page could not be imported or rotated. */
export function usePageErrorNotice(): (error: unknown) => void {
  const [spokenText, setSpokenText] = useState<string | null>(null);
  useSpokenMessage(spokenText);

  return useCallback((error) => {
    const notice = NOTICES[error instanceof PageError ? error.code : 'unreadable'];
    if (!notice) return;
    setSpokenText(`${notice.title}. ${notice.message}`);
    void openDialog({ ...notice, confirmLabel: 'OK' }).then(() => setSpokenText(null));
  }, []);
}
