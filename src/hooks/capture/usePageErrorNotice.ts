import { useCallback, useState } from 'react';

import { PageError } from '../../lib/images/pageError';
import { openDialog } from '../../lib/store/dialog';
import { useServices } from '../useServices';
import { useSpokenMessage } from '../useSpokenMessage';

const NOTICES = {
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
};

/** Returns a function that shows and speaks why a page could not be imported or rotated. */
export function usePageErrorNotice(): (error: unknown) => void {
  const { temporaryFiles } = useServices();
  const [spokenText, setSpokenText] = useState<string | null>(null);
  useSpokenMessage(spokenText);

  return useCallback(
    (error) => {
      const code = error instanceof PageError ? error.code : 'unreadable';
      if (code === 'recordRejected') return;
      // The errors of a phone's picker and camera do not say when the cause is a full disk.
      const notice = NOTICES[temporaryFiles.isStorageFull() ? 'storageFull' : code];
      setSpokenText(`${notice.title}. ${notice.message}`);
      void openDialog({ ...notice, confirmLabel: 'OK' }).then(() => setSpokenText(null));
    },
    [temporaryFiles],
  );
}
