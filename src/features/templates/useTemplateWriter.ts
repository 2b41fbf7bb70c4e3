import { doc, runTransaction, serverTimestamp, type Transaction } from 'firebase/firestore';
import { commonErrors } from '../../../contracts/errors';
import type { TemplateContent } from '../../../contracts/templates';
import { toAppError } from '../../core/firebase/documents';
import { useServices } from '../../core/services/ServicesContext';
import { useAccount, useIsOnline } from '../../core/session/sessionHooks';

interface TemplateWriter {
  saveTemplate: (content: TemplateContent, sourceOrderId: string | null) => Promise<void>;
  deleteTemplate: () => Promise<void>;
}

export function useTemplateWriter(templateId: string): TemplateWriter {
  const { firestore } = useServices();
  const { userId } = useAccount();
  const isOnline = useIsOnline();
  const reference = doc(firestore, 'templates', templateId);

  // A plain write never settles without the server. A transaction fails, so the screen can say so.
  async function commitWrite(write: (transaction: Transaction) => unknown): Promise<void> {
    if (!isOnline) {
      throw commonErrors.create('offline', `Writing ${reference.path} needs a connection`);
    }
    await runTransaction(firestore, async transaction => void write(transaction)).catch(
      (error: unknown) => {
        throw toAppError(error);
      },
    );
  }

  return {
    saveTemplate: (content, sourceOrderId) =>
      commitWrite(transaction =>
        transaction.set(reference, {
          ...content,
          userId,
          sourceOrderId,
          updatedAt: serverTimestamp(),
        }),
      ),
    deleteTemplate: () => commitWrite(transaction => transaction.delete(reference)),
  };
}
