import type { Point, Size } from '../../src/lib/page/types';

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

/** One channel in row-major order, from -1 (black) to 1 (white). */
export interface GrayImage extends Size {
  pixels: Float32Array;
}

/** A rectangle in image pixels, rotated clockwise about its center by `angle` radians. */
export interface Region extends Size {
  center: Point;
  angle: number;
}

/** Runs one PP-OCRv4 model on `input` and returns its flattened output tensor. */
export type RunModel = (task: {
  model: 'detector' | 'recognizer';
  input: GrayImage;
}) => Promise<Float32Array>;
