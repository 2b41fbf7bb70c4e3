import {
  doc,
  onSnapshot,
  type FirestoreError,
  type Query,
  type SnapshotMetadata,
} from 'firebase/firestore';
import { useCallback, useEffect, useState } from 'react';
import type { z } from 'zod';
import { commonErrors, type AppError } from '../../../contracts/errors';
import { useServices } from '../services/ServicesContext';
import { parseDocument, toAppError } from './documents';

export interface LiveData<Value> {
  /** `undefined` while loading and after an error. */
  data: Value | undefined;
  error: AppError | null;
  retry: () => void;
}

interface Update<Value> {
  metadata: SnapshotMetadata;
  isEmpty: boolean;
  parse: () => Value;
}

type Subscribe<Value> = (
  onUpdate: (update: Update<Value>) => void,
  onError: (error: FirestoreError) => void,
) => (() => void) | undefined;

/** Reports when the server confirms an empty result that first came from the cache. */
const LISTEN_OPTIONS = { includeMetadataChanges: true };

function useSubscription<Value>(subscribe: Subscribe<Value>): LiveData<Value> {
  const [state, setState] = useState<Omit<LiveData<Value>, 'retry'>>({
    data: undefined,
    error: null,
  });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    let hasServerResult = false;
    const handleError = (error: unknown): void =>
      setState({ data: undefined, error: toAppError(error) });
    return subscribe(({ metadata, isEmpty, parse }) => {
      hasServerResult ||= !metadata.fromCache;
      // An empty result from the cache means that the server has not answered, not that there is no data.
      if (isEmpty && !hasServerResult) {
        handleError(commonErrors.create('unreachable', 'The listener has no server result'));
        return;
      }
      try {
        setState({ data: parse(), error: null });
      } catch (error) {
        handleError(error);
      }
    }, handleError);
  }, [subscribe, attemptCount]);

  const retry = useCallback(() => {
    setState(current => ({ ...current, error: null }));
    setAttemptCount(count => count + 1);
  }, []);
  return { ...state, retry };
}

/**
 * Follows a memoized query, or nothing when it is `null`. The last result stays in `data` until a
 * changed query has answered, so raising a limit does not blank a list.
 */
export function useLiveQuery<Value>(
  query: Query | null,
  schema: z.ZodType<Value>,
): LiveData<Value[]> {
  const subscribe = useCallback<Subscribe<Value[]>>(
    (onUpdate, onError) => {
      if (query === null) {
        return undefined;
      }
      return onSnapshot(
        query,
        LISTEN_OPTIONS,
        snapshot =>
          onUpdate({
            metadata: snapshot.metadata,
            isEmpty: snapshot.empty,
            parse: () => snapshot.docs.map(document => parseDocument(document, schema)),
          }),
        onError,
      );
    },
    [query, schema],
  );
  return useSubscription(subscribe);
}

/** Follows the document at `path`, or nothing when it is `null`. `data` is `null` when missing. */
export function useLiveDocument<Value>(
  path: string | null,
  schema: z.ZodType<Value>,
): LiveData<Value | null> {
  const { firestore } = useServices();
  const subscribe = useCallback<Subscribe<Value | null>>(
    (onUpdate, onError) => {
      if (path === null) {
        return undefined;
      }
      return onSnapshot(
        doc(firestore, path),
        LISTEN_OPTIONS,
        snapshot =>
          onUpdate({
            metadata: snapshot.metadata,
            isEmpty: !snapshot.exists(),
            parse: () => (snapshot.exists() ? parseDocument(snapshot, schema) : null),
          }),
        onError,
      );
    },
    [firestore, path, schema],
  );
  return useSubscription(subscribe);
}
