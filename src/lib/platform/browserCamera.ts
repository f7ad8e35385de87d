import { MAX_PAGE_SIDE } from '../images/savePageImage';

/** The camera's own mode that is nearest to a page's size, with no cropping. */
const VIDEO_CONSTRAINTS = { width: MAX_PAGE_SIDE, height: MAX_PAGE_SIDE, resizeMode: 'none' };

/**
 * Sets up the video element inside `container` for reading a page, and resolves once it has a frame
 * to capture. expo-camera opens the camera at 640×480, and crops and mirrors the preview, with no
 * option for any of them.
 */
export async function prepareBrowserCamera(container: HTMLElement | null): Promise<void> {
  const video = container?.querySelector('video');
  if (!video) return;
  video.style.objectFit = 'contain';
  if (video.readyState < video.HAVE_ENOUGH_DATA) {
    await new Promise((resolve) =>
      video.addEventListener('canplaythrough', resolve, { once: true }),
    );
  }
  video.style.transform = 'none';
  const [track] = (video.srcObject as MediaStream).getVideoTracks();
  // A camera that refuses still works at its default resolution.
  await track.applyConstraints(VIDEO_CONSTRAINTS).catch(() => undefined);
}
