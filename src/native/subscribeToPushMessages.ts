import {
  collection,
  limit,
  onSnapshot,
  orderBy,
  query,
  where,
  type Firestore,
} from 'firebase/firestore';
import { timestampSchema } from '../../contracts/common';
import { pushMessageSchema, type PushMessage } from '../../contracts/push';

/** Bounds the reads at launch. Of a longer backlog, only the newest messages are delivered. */
const MAX_MESSAGE_COUNT = 5;

const storedMessageSchema = pushMessageSchema.extend({ createdAt: timestampSchema });

/**
 * Calls `listener` once for each message of `userId` that is created after the first answer from
 * the server. Only server timestamps are compared, because the phone's clock can be wrong.
 */
export function subscribeToPushMessages(
  firestore: Firestore,
  userId: string,
  listener: (message: PushMessage) => void,
): () => void {
  const newestMessages = query(
    collection(firestore, 'pushMessages'),
    where('userId', '==', userId),
    orderBy('createdAt', 'desc'),
    limit(MAX_MESSAGE_COUNT),
  );
  const deliveredIds = new Set<string>();
  let startTime: number | undefined;

  return onSnapshot(
    newestMessages,
    // Without this, no event follows a cached result that the server confirms unchanged.
    { includeMetadataChanges: true },
    snapshot => {
      if (snapshot.metadata.fromCache) return;
      const messages = snapshot.docs.flatMap(
        document => storedMessageSchema.safeParse(document.data()).data ?? [],
      );
      startTime ??= messages[0]?.createdAt ?? 0;

      for (const { createdAt, ...message } of messages.reverse()) {
        if (createdAt <= startTime || deliveredIds.has(message.id)) continue;
        deliveredIds.add(message.id);
        listener(message);
      }
    },
    error => console.warn(`The pushMessages listener failed with code ${error.code}`),
  );
}
