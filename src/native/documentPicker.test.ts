import { stat } from '@dr.pogodin/react-native-fs';
import { keepLocalCopy, pick } from '@react-native-documents/picker';
import ImagePicker from 'react-native-image-crop-picker';
import { documentPicker } from './documentPicker';

jest.mock('@dr.pogodin/react-native-fs', () => ({ stat: jest.fn() }));
jest.mock('react-native-image-crop-picker', () => ({ openCropper: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED', IN_PROGRESS: 'ASYNC_OP_IN_PROGRESS' },
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));

function pickDocument(name, type) {
  pick.mockResolvedValue([{ uri: 'content://provider/1', name, type, size: null }]);
  return documentPicker.pickDocument();
}

beforeEach(() => {
  stat.mockResolvedValue({ size: 4096 });
  keepLocalCopy.mockImplementation(async ({ files }) => [
    { status: 'success', localUri: `file:///cache/${files[0].fileName}` },
  ]);
});

describe('documentPicker', () => {
  it('returns a local copy with the original name and the measured size', async () => {
    expect(await pickDocument('License 1/2 #3.pdf', 'application/pdf')).toEqual({
      uri: 'file:///cache/document.pdf',
      name: 'License 1/2 #3.pdf',
      mediaType: 'application/pdf',
      byteCount: 4096,
    });
  });

  it('converts HEIC to JPEG', async () => {
    ImagePicker.openCropper.mockResolvedValue({ path: '/cache/a.jpg', size: 512 });
    expect(await pickDocument('IMG_1.HEIC', 'image/heic')).toEqual({
      uri: 'file:///cache/a.jpg',
      name: 'IMG_1.jpg',
      mediaType: 'image/jpeg',
      byteCount: 512,
    });
  });

  it.each(['image/png', null])('rejects the media type %s', async type => {
    await expect(pickDocument('scan', type)).rejects.toMatchObject({ code: 'unsupported_file' });
  });

  it('rejects a file that cannot be copied', async () => {
    keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'No space left' }]);
    await expect(pickDocument('a.pdf', 'application/pdf')).rejects.toMatchObject({
      code: 'unreadable_file',
    });
  });

  it.each(['OPERATION_CANCELED', 'ASYNC_OP_IN_PROGRESS'])('returns null for %s', async code => {
    pick.mockRejectedValue({ code });
    expect(await documentPicker.pickDocument()).toBeNull();
  });

  it('maps any other picker failure to unreadable_file', async () => {
    pick.mockRejectedValue({ code: 'UNABLE_TO_OPEN_FILE_TYPE' });
    await expect(documentPicker.pickDocument()).rejects.toMatchObject({ code: 'unreadable_file' });
  });
});
