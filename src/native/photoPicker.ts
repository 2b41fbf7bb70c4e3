import { Platform } from 'react-native';
import ImagePicker, { type Image } from 'react-native-image-crop-picker';
import {
  deviceErrors,
  MAX_PHOTO_SIDE_PX,
  type LocalFile,
  type PhotoPicker,
} from '../core/services/deviceServices';
import { colors } from '../ui/tokens';
import { getFileUri } from './fileUris';
import { getErrorCode } from './getErrorCode';

const DEVICE_ERROR_BY_PICKER_CODE: Record<string, keyof typeof deviceErrors.userMessages> = {
  E_NO_CAMERA_PERMISSION: 'camera_denied',
  E_NO_LIBRARY_PERMISSION: 'library_denied',
  E_CAMERA_IS_NOT_AVAILABLE: 'camera_unavailable',
  E_CANNOT_LAUNCH_CAMERA: 'camera_unavailable',
  E_FAILED_TO_OPEN_CAMERA: 'camera_unavailable',
  E_PICKER_CANNOT_RUN_CAMERA_ON_SIMULATOR: 'camera_unavailable',
};

const JPEG_OPTIONS = {
  mediaType: 'photo',
  forceJpg: true,
  // Below 1, Android always re-encodes: HEIC and PNG become JPEG, and location metadata is dropped.
  compressImageQuality: 0.9,
  compressImageMaxWidth: MAX_PHOTO_SIDE_PX,
  compressImageMaxHeight: MAX_PHOTO_SIDE_PX,
} as const;

const CROP_OPTIONS = {
  cropping: true,
  freeStyleCropEnabled: true,
  cropperToolbarTitle: 'Crop photo',
  cropperToolbarColor: colors.surface,
  cropperToolbarWidgetColor: colors.text,
  cropperActiveWidgetColor: colors.goldOnBlack,
  cropperChooseColor: colors.goldOnBlack,
  cropperCancelColor: colors.textOnBlack,
} as const;

/** iOS fits a crop into this size, by default 200 px. Android would stretch the crop to fill it. */
function getCropSize(): { width?: number; height?: number } {
  return Platform.OS === 'ios' ? { width: MAX_PHOTO_SIDE_PX, height: MAX_PHOTO_SIDE_PX } : {};
}

async function resolveJpeg(pendingImage: Promise<Image>, name: string): Promise<LocalFile | null> {
  try {
    const image = await pendingImage;
    return { uri: getFileUri(image.path), name, mediaType: 'image/jpeg', byteCount: image.size };
  } catch (error) {
    const pickerCode = getErrorCode(error);
    if (pickerCode === 'E_PICKER_CANCELLED') return null;
    const code = DEVICE_ERROR_BY_PICKER_CODE[pickerCode] ?? 'unreadable_file';
    throw deviceErrors.create(code, `Image picker failed with code ${pickerCode}`, error);
  }
}

/** Shows the image at `uri` in the cropper and returns it as a JPEG, or `null` when cancelled. */
export function cropToJpeg(uri: string, name: string): Promise<LocalFile | null> {
  const options = { ...JPEG_OPTIONS, ...CROP_OPTIONS, ...getCropSize(), path: uri };
  return resolveJpeg(ImagePicker.openCropper(options), name);
}

export const photoPicker: PhotoPicker = {
  pickPhoto({ source, isCropEnabled }) {
    const options = isCropEnabled
      ? { ...JPEG_OPTIONS, ...CROP_OPTIONS, ...getCropSize() }
      : JPEG_OPTIONS;
    const pendingImage =
      source === 'camera' ? ImagePicker.openCamera(options) : ImagePicker.openPicker(options);
    return resolveJpeg(pendingImage, 'Photo.jpg');
  },
};
