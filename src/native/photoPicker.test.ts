import { Platform } from 'react-native';
import ImagePicker from 'react-native-image-crop-picker';
import { photoPicker } from './photoPicker';

jest.mock('react-native-image-crop-picker', () => ({
  openCamera: jest.fn(),
  openPicker: jest.fn(),
}));

const pickFromLibrary = (isCropEnabled = false) =>
  photoPicker.pickPhoto({ source: 'library', isCropEnabled });
const pickFromCamera = () => photoPicker.pickPhoto({ source: 'camera', isCropEnabled: false });
const getPickerOptions = () => ImagePicker.openPicker.mock.lastCall[0];

beforeEach(() => ImagePicker.openPicker.mockResolvedValue({ path: '/cache/a.jpg', size: 2048 }));
afterEach(() => jest.restoreAllMocks());

describe('photoPicker', () => {
  it.each(['/cache/a.jpg', 'file:///cache/a.jpg'])(
    'returns a file URI for the path %s',
    async path => {
      ImagePicker.openCamera.mockResolvedValue({ path, size: 2048 });
      expect(await pickFromCamera()).toEqual({
        uri: 'file:///cache/a.jpg',
        name: 'Photo.jpg',
        mediaType: 'image/jpeg',
        byteCount: 2048,
      });
    },
  );

  it('limits both sides to 1600 px', async () => {
    await pickFromLibrary();
    expect(getPickerOptions()).toMatchObject({
      compressImageMaxWidth: 1600,
      compressImageMaxHeight: 1600,
    });
  });

  it('requests a quality that makes Android re-encode as JPEG', async () => {
    await pickFromLibrary();
    expect(getPickerOptions().compressImageQuality).toBeLessThan(1);
  });

  it('crops at full size on iOS', async () => {
    await pickFromLibrary(true);
    expect(getPickerOptions()).toMatchObject({ cropping: true, width: 1600, height: 1600 });
  });

  it('sets no crop size on Android, which would stretch the photo', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    await pickFromLibrary(true);
    expect(getPickerOptions()).not.toHaveProperty('width');
  });

  it('returns null when cancelled', async () => {
    ImagePicker.openPicker.mockRejectedValue({ code: 'E_PICKER_CANCELLED' });
    expect(await pickFromLibrary()).toBeNull();
  });

  it.each([
    ['E_NO_CAMERA_PERMISSION', 'camera_denied'],
    ['E_NO_LIBRARY_PERMISSION', 'library_denied'],
    ['E_CAMERA_IS_NOT_AVAILABLE', 'camera_unavailable'],
    ['E_PICKER_CANNOT_RUN_CAMERA_ON_SIMULATOR', 'camera_unavailable'],
    ['E_NO_IMAGE_DATA_FOUND', 'unreadable_file'],
  ])('maps %s to %s', async (pickerCode, code) => {
    ImagePicker.openCamera.mockRejectedValue({ code: pickerCode });
    await expect(pickFromCamera()).rejects.toMatchObject({ code });
  });
});
