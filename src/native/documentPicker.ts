import { stat } from '@dr.pogodin/react-native-fs';
import { errorCodes, keepLocalCopy, pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { AppError } from '../../contracts/errors';
import { MEDIA_TYPES } from '../../contracts/media';
import { deviceErrors, type DocumentPicker, type LocalFile } from '../core/services/deviceServices';
import { getFilePath } from './fileUris';
import { getErrorCode } from './getErrorCode';
import { cropToJpeg } from './photoPicker';

/** Phone cameras save photos in these formats, so they are accepted and converted to JPEG. */
const HEIF_MEDIA_TYPES = ['image/heic', 'image/heif'];
const IOS_TYPE_IDENTIFIERS = ['com.adobe.pdf', 'public.jpeg', 'public.heic', 'public.heif'];

/** A picked URI is readable only briefly, and on Android it is not a file that can be uploaded. */
async function copyToCache(uri: string, mediaType: string): Promise<string> {
  // Each copy gets its own directory. The original name can hold characters that a path cannot.
  const fileName = `document.${mediaType.split('/')[1]}`;
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw deviceErrors.create('unreadable_file', 'keepLocalCopy failed', copy.copyError);
  }
  return copy.localUri;
}

async function importDocument(): Promise<LocalFile | null> {
  const [document] = await pick({
    type: Platform.OS === 'ios' ? IOS_TYPE_IDENTIFIERS : [...MEDIA_TYPES, ...HEIF_MEDIA_TYPES],
  });
  const name = document.name ?? 'Document';

  if (document.type && HEIF_MEDIA_TYPES.includes(document.type)) {
    const copyUri = await copyToCache(document.uri, document.type);
    return cropToJpeg(copyUri, name.replace(/(\.hei[cf])?$/i, '.jpg'));
  }

  // Some Android document providers ignore the requested types.
  const mediaType = MEDIA_TYPES.find(type => type === document.type);
  if (!mediaType) {
    throw deviceErrors.create('unsupported_file', `Unsupported media type ${document.type}`);
  }
  const uri = await copyToCache(document.uri, mediaType);
  // The upload URL signs the exact size, which a provider can omit or misreport.
  const { size } = await stat(getFilePath(uri));
  return { uri, name, mediaType, byteCount: size };
}

export const documentPicker: DocumentPicker = {
  async pickDocument() {
    try {
      return await importDocument();
    } catch (error) {
      if (error instanceof AppError) throw error;
      const code = getErrorCode(error);
      // IN_PROGRESS rejects the second tap of a double tap, while the first picker stays open.
      if (code === errorCodes.OPERATION_CANCELED || code === errorCodes.IN_PROGRESS) return null;
      throw deviceErrors.create(
        'unreadable_file',
        `Document picker failed with code ${code}`,
        error,
      );
    }
  },
};
