import { useEffect, useState } from 'react';

import { useServices } from '../useServices';

export type StoredImage =
  { status: 'loading' } | { status: 'missing' } | { status: 'ready'; uri: string };

const LOADING_IMAGE: StoredImage = { status: 'loading' };

/** Opens a file of the page image store; its URI is valid until `fileName` changes or unmount. */
export function useStoredImage(fileName: string): StoredImage {
  const { pageImages } = useServices();
  const [result, setResult] = useState<{ fileName: string; image: StoredImage }>();

  useEffect(() => {
    let isCurrent = true;
    const pendingHandle = pageImages.openImage(fileName).catch(() => null);
    void pendingHandle.then((handle) => {
      if (!isCurrent) return;
      const image: StoredImage = handle
        ? { status: 'ready', uri: handle.uri }
        : { status: 'missing' };
      setResult({ fileName, image });
    });
    return () => {
      isCurrent = false;
      void pendingHandle.then((handle) => handle?.release());
    };
  }, [pageImages, fileName]);

  return result?.fileName === fileName ? result.image : LOADING_IMAGE;
}
