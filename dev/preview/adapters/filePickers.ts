import { MEDIA_TYPES, type MediaType } from '../../../contracts/media';
import {
  deviceErrors,
  MAX_PHOTO_SIDE_PX,
  type DocumentPicker,
  type LocalFile,
  type PhotoPicker,
} from '../../../src/core/services/deviceServices';

/** Set this `localStorage` key to "true" to simulate a denied camera permission. */
const CAMERA_DENIED_KEY = 'preview:isCameraDenied';
const JPEG_QUALITY = 0.9;

function chooseFile(accept: string): Promise<File | null> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = accept;
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

function createLocalFile(blob: Blob, name: string, mediaType: MediaType): LocalFile {
  return { uri: URL.createObjectURL(blob), name, mediaType, byteCount: blob.size };
}

async function resizeToJpeg(file: File): Promise<Blob> {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(1, MAX_PHOTO_SIDE_PX / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(
    Math.round(bitmap.width * scale),
    Math.round(bitmap.height * scale),
  );
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
}

export const photoPicker: PhotoPicker = {
  async pickPhoto({ source }) {
    if (source === 'camera' && localStorage.getItem(CAMERA_DENIED_KEY) === 'true') {
      throw deviceErrors.create('camera_denied', `${CAMERA_DENIED_KEY} is "true"`);
    }
    const file = await chooseFile('image/*');
    if (!file) return null;
    try {
      const name = file.name.replace(/(\.\w+)?$/, '.jpg');
      return createLocalFile(await resizeToJpeg(file), name, 'image/jpeg');
    } catch (error) {
      throw deviceErrors.create('unreadable_file', `Cannot decode type "${file.type}"`, error);
    }
  },
};

export const documentPicker: DocumentPicker = {
  async pickDocument() {
    const file = await chooseFile(MEDIA_TYPES.join(','));
    if (!file) return null;
    const mediaType = MEDIA_TYPES.find(type => type === file.type);
    if (!mediaType) {
      throw deviceErrors.create('unsupported_file', `Unsupported media type "${file.type}"`);
    }
    return createLocalFile(file, file.name, mediaType);
  },
};
