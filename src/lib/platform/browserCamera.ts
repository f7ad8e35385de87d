import { MAX_PAGE_SIDE } from '../images/savePageImage';

/** Prefers the rear camera, in its own mode that is nearest to a page's size, with no cropping. */
const VIDEO_CONSTRAINTS = {
  facingMode: 'environment',
  width: MAX_PAGE_SIDE,
  height: MAX_PAGE_SIDE,
  resizeMode: 'none',
};

export function openCameraStream(): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({ video: VIDEO_CONSTRAINTS });
}

export function stopCameraStream(stream: MediaStream): void {
  stream.getTracks().forEach((track) => track.stop());
}

/** Returns the object URL of a JPEG of the current frame. */
export async function captureFrame(video: HTMLVideoElement, quality: number): Promise<string> {
  const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
  canvas.getContext('2d')?.drawImage(video, 0, 0);
  return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg', quality }));
}
