import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { getUploadPrefix } from '../../../contracts/media';
import { analyzePhoto, type MatchOutcome } from '../../../contracts/shadeMatches';
import { createId } from '../../core/createId';
import type { LocalFile } from '../../core/services/deviceServices';
import { useAccount } from '../../core/session/sessionHooks';

interface PhotoAnalysis {
  result: MatchOutcome | undefined;
  error: Error | null;
  /** 0 to 1. */
  uploadFraction: number;
  retry: () => void;
}

/** Uploads and analyzes `photo` on mount. Retries reuse the upload key, so a match counts once. */
export function usePhotoAnalysis(photo: LocalFile): PhotoAnalysis {
  const { userId, mediaStore, callFunction } = useAccount();
  const [uploadKey] = useState(() => `${getUploadPrefix(userId ?? '')}${createId()}.jpg`);
  const [uploadFraction, setUploadFraction] = useState(0);
  const { data, error, mutate } = useMutation({
    mutationFn: async () => {
      // The server removes the upload after each attempt.
      setUploadFraction(0);
      await mediaStore.put(uploadKey, photo, setUploadFraction);
      setUploadFraction(1);
      return callFunction(analyzePhoto, { uploadKey, hasConsent: true });
    },
  });
  useEffect(() => mutate(), [mutate]);
  return { result: data, error, uploadFraction, retry: mutate };
}
