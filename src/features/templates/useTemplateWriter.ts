import { doc, serverTimestamp } from 'firebase/firestore';
import type { TemplateContent } from '../../../contracts/templates';
import { useCommitWrite } from '../../core/firebase/useCommitWrite';
import { useServices } from '../../core/services/ServicesContext';
import { useAccount } from '../../core/session/sessionHooks';

interface TemplateWriter {
  saveTemplate: (content: TemplateContent, sourceOrderId: string | null) => Promise<void>;
  deleteTemplate: () => Promise<void>;
}

export function useTemplateWriter(templateId: string): TemplateWriter {
  const { firestore } = useServices();
  const { userId } = useAccount();
  const commitWrite = useCommitWrite();
  const reference = doc(firestore, 'templates', templateId);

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
