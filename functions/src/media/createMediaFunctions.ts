import { createUploadUrl, getDownloadUrl, removeUpload } from '../../../contracts/media';
import { createCallable } from '../platform/callables';
import type { FunctionGroup } from '../platform/FunctionGroup';
import type { GetServices } from '../services/ServerServices';
import { handleCreateUploadUrl, handleGetDownloadUrl, handleRemoveUpload } from './mediaHandlers';

export function createMediaFunctions(getServices: GetServices): FunctionGroup {
  return {
    createUploadUrl: createCallable(getServices, createUploadUrl, handleCreateUploadUrl),
    getDownloadUrl: createCallable(getServices, getDownloadUrl, handleGetDownloadUrl),
    removeUpload: createCallable(getServices, removeUpload, handleRemoveUpload),
  };
}
