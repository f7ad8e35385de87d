import type { Box, Size } from '../page/types';

/** Files outside the page image store: cache files on a phone, object URLs in a browser. */
export interface TemporaryFiles {
  readBytes(uri: string): Promise<Uint8Array<ArrayBuffer>>;
  /** Returns a JPEG file as the value that this platform's `FormData.append` takes. */
  createUploadPart(uri: string): Promise<Blob>;
  /** Returns the URI of the new file. */
  writePng(bytes: ArrayBuffer): string;
  /** Never throws. */
  removeFile(uri: string): void;
  /** Returns whether there is too little space for a photo. */
  isStorageFull(): boolean;
}

/** `uri` is valid until `release` is called. */
export interface ImageHandle {
  uri: string;
  release(): void;
}

/** An encoded image in a temporary file, which `release` deletes. */
export interface RenderedImage extends ImageHandle, Size {
  readBytes(): Promise<Uint8Array<ArrayBuffer>>;
}

/** A temporary file from the camera; the size has its EXIF orientation applied. */
export interface CapturedPhoto extends Size {
  uri: string;
}

/** Applied in this order: crop, resize, rotate. */
export interface RenderOptions {
  /** In source pixels; rounded, and clamped to the image. */
  crop?: Box;
  /** Scales down, never up, so that the longer side is at most this many pixels. */
  maxSide?: number;
  /** Scales to exactly this size, instead of `maxSide`. */
  size?: Size;
  /** Clockwise, from 0 to 3. */
  quarterTurns?: number;
  /** Defaults to JPEG. */
  format?: 'jpeg' | 'png';
  /** JPEG quality, from 0 to 1. */
  quality?: number;
}

export type PhotoEdits = Pick<RenderOptions, 'crop' | 'quarterTurns'>;

/** An open image, with its EXIF orientation applied. */
export interface SourceImage extends Size {
  /** The result has no metadata. Calls may overlap. */
  renderImage(options: RenderOptions): Promise<RenderedImage>;
  /** Renders that have started still complete. */
  release(): void;
}

export interface ImageEditor {
  /** Rejects when the file cannot be decoded. `uri` must stay valid until the image is released. */
  openImage(uri: string): Promise<SourceImage>;
}

/** Durable storage, by file name, of page images and the files derived from them. */
export interface PageImageStore {
  /** Copies the temporary file at `uri`. Rejects when storage is full. */
  saveImage(fileName: string, uri: string): Promise<void>;
  /** Resolves to null when the file does not exist. */
  openImage(fileName: string): Promise<ImageHandle | null>;
  writeText(fileName: string, text: string): Promise<void>;
  /** Resolves to null when the file does not exist. */
  readText(fileName: string): Promise<string | null>;
  listFileNames(): Promise<string[]>;
  /** Ignores names that do not exist. */
  removeFiles(fileNames: string[]): Promise<void>;
}

/** Each method resolves to the URI of a temporary copy, or to null when no photo was chosen. */
export interface PhotoPicker {
  pickPhoto(studentId: string): Promise<string | null>;
  /** Returns, once, the photo that this student chose after Android had closed the app. */
  takePendingPhoto(studentId: string): Promise<string | null>;
}
