import type { RenderedImage, TemporaryFiles } from '../../images/types';
import type { Size } from '../../page/types';

export function toRenderedImage(files: TemporaryFiles, uri: string, size: Size): RenderedImage {
  return {
    uri,
    width: size.width,
    height: size.height,
    readBytes: () => files.readBytes(uri),
    release: () => files.removeFile(uri),
  };
}
