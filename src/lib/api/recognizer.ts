import type { AxiosInstance } from 'axios';
import { z } from 'zod';

import type { TemporaryFiles } from '../images/types';

const recognitionSchema = z.object({ text: z.string(), confidence: z.number() });

export interface Recognizer {
  /** Reads the JPEG file at `cropUri`. `text` is empty if it holds no word. Rejects on abort. */
  recognizeWord(cropUri: string, signal: AbortSignal): Promise<z.infer<typeof recognitionSchema>>;
}

export function createHttpRecognizer(
  client: AxiosInstance,
  files: Pick<TemporaryFiles, 'createUploadPart'>,
): Recognizer {
  return {
    async recognizeWord(cropUri, signal) {
      const form = new FormData();
      form.append('image', await files.createUploadPart(cropUri));
      const { data } = await client.postForm('/recognize', form, { signal });
      return recognitionSchema.parse(data);
    },
  };
}
