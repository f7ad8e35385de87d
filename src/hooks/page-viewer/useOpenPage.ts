import { useEffect, useState } from 'react';

import type { SourceImage } from '../../lib/images/types';
import type { PageCapture } from '../../lib/store/pages';
import { useStoredImage } from '../capture/useStoredImage';
import { useServices } from '../useServices';

export interface OpenPage {
  record: PageCapture;
  uri: string;
  /** Decoded once, so that each crop is quick. */
  source: SourceImage;
}

/** Opens the image of `record`. While a rotated image loads, the previous one is still returned. */
export function useOpenPage(record: PageCapture): OpenPage | 'loading' | 'missing' {
  const { imageEditor } = useServices();
  const image = useStoredImage(record.localUri);
  const [page, setPage] = useState<OpenPage | 'loading' | 'missing'>('loading');
  const uri = image.status === 'ready' ? image.uri : null;

  useEffect(() => {
    if (uri === null) return;
    let isCurrent = true;
    const pendingSource = imageEditor.openImage(uri).catch(() => null);
    void pendingSource.then((source) => {
      if (isCurrent) setPage(source ? { record, uri, source } : 'missing');
    });
    return () => {
      isCurrent = false;
      void pendingSource.then((source) => source?.release());
    };
  }, [imageEditor, record, uri]);

  return image.status === 'missing' ? 'missing' : page;
}
