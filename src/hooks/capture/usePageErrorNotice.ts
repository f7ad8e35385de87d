import { useCallback, useState } from 'react';

import { PageError, type PageErrorCode } from '../../lib/images/pageError';
import { openDialog } from '../../lib/store/dialog';
import { useServices } from '../useServices';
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
  tooLarge: {
    title: 'That picture is too big',
    message: 'Try a smaller one, or take a new one with Camera.',
  },
  captureFailed: {
    title: 'The camera missed that one',
    message: 'Hold still, and try again.',
  },
  storageFull: {
    title: 'There is no room for this page',
    message: 'The storage on this device is full. Ask a grown-up to make some space.',
  },
  recordRejected: null,
};

/** Returns a function that shows and speaks why a page could not be imported or rotated. */
export function usePageErrorNotice(): (error: unknown) => void {
  const { temporaryFiles } = useServices();
  const [spokenText, setSpokenText] = useState<string | null>(null);
  useSpokenMessage(spokenText);

  return useCallback(
    (error) => {
      const code = error instanceof PageError ? error.code : 'unreadable';
      // The errors of a phone's picker and camera do not say when the cause is a full disk.
      const notice =
        NOTICES[code] && temporaryFiles.isStorageFull() ? NOTICES.storageFull : NOTICES[code];
      if (!notice) return;
      setSpokenText(`${notice.title}. ${notice.message}`);
      void openDialog({ ...notice, confirmLabel: 'OK' }).then(() => setSpokenText(null));
    },
    [temporaryFiles],
  );
}
