export interface RecognitionResult {
  /** Empty when the crop holds no word. */
  text: string;
  /** From 0 to 1. */
  confidence: number;
}

export interface RecognitionService {
  /** Returns the word nearest the centre of `jpeg`. Aborting `signal` drops a queued request. */
  recognizeWord(jpeg: Buffer, signal: AbortSignal): Promise<RecognitionResult>;
  close(): Promise<void>;
}
