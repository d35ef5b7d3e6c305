import { LIMITS } from '@garson/domain';
import { menuText } from '../../../text/menu';

/** Sharp across a phone's screen, and light enough for a guest's mobile data. */
const LONG_SIDE = 960;
const QUALITIES = [0.82, 0.6, 0.4];

/** A photo as a small JPEG, in base64. Drawing it afresh also drops the camera's record of where it was taken. */
export async function shrinkPhoto(file: File): Promise<string> {
  const unreadable = new Error(menuText.photo.unreadable);
  const picture = await createImageBitmap(file).catch(() => Promise.reject(unreadable));
  const scale = Math.min(1, LONG_SIDE / Math.max(picture.width, picture.height));
  const [width, height] = [Math.ceil(picture.width * scale), Math.ceil(picture.height * scale)];
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const pen = canvas.getContext('2d');
  if (!pen) throw unreadable;

  // JPEG would turn a transparent ground black.
  pen.fillStyle = 'white';
  pen.fillRect(0, 0, width, height);
  pen.imageSmoothingQuality = 'high';
  pen.drawImage(picture, 0, 0, width, height);
  picture.close();

  for (const quality of QUALITIES) {
    const [, base64 = ''] = canvas.toDataURL('image/jpeg', quality).split(',');
    if ((base64.length / 4) * 3 <= LIMITS.photoBytes) return base64;
  }
  throw unreadable;
}
