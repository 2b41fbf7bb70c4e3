import { useQuery } from '@tanstack/react-query';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import { PRO_ROLES } from '../../../contracts/users';
import type { AccountScope } from '../../core/session/AccountScope';
import { useAccount } from '../../core/session/sessionHooks';
import type { StoredValue } from '../../core/storage/DeviceStorage';
import { attachmentSchema, createEvidenceStore, type EvidenceStore } from './evidenceStore';

export const STEPS = ['role', 'country', 'details', 'evidence', 'review'] as const;
export type Step = (typeof STEPS)[number];

const answersSchema = z.object({
  step: z.enum(STEPS),
  role: z.enum(PRO_ROLES).nullable(),
  country: z.string().nullable(),
  state: z.string(),
  applicantName: z.string(),
  businessName: z.string(),
  licenseNumber: z.string(),
});
export type Answers = z.infer<typeof answersSchema>;

const storedDraftSchema = z.object({
  answers: answersSchema,
  attachments: z.array(attachmentSchema),
});

/** Not `isKeptAfterSignOut`, so a guest's draft moves to the account at sign-in. */
const STORED_DRAFT: StoredValue<z.infer<typeof storedDraftSchema>> = {
  name: 'applicationDraft',
  formatVersion: 1,
  schema: storedDraftSchema,
};

export interface ApplicationDraft {
  answerStore: StoreApi<Answers>;
  evidenceStore: EvidenceStore;
  clear: () => void;
}

async function openDraft(scope: AccountScope): Promise<ApplicationDraft> {
  const { storage, userStore } = scope;
  const emptyAnswers: Answers = {
    step: 'role',
    role: null,
    country: null,
    state: '',
    applicantName: userStore.getState().user?.displayName ?? '',
    businessName: '',
    licenseNumber: '',
  };
  const stored = await storage.read(STORED_DRAFT);
  const answerStore = createStore<Answers>(() => stored?.answers ?? emptyAnswers);
  const evidenceStore = createEvidenceStore(scope, stored?.attachments ?? []);

  function saveDraft(): void {
    const { attachments } = evidenceStore.getState();
    storage
      .write(STORED_DRAFT, { answers: answerStore.getState(), attachments })
      .catch(() => console.warn('Could not save the application draft'));
  }
  answerStore.subscribe(saveDraft);
  evidenceStore.subscribe((state, previousState) => {
    if (state.attachments !== previousState.attachments) {
      saveDraft();
    }
  });

  return {
    answerStore,
    evidenceStore,
    clear: () => {
      answerStore.setState(emptyAnswers);
      evidenceStore.setState({ attachments: [], transfers: {} });
    },
  };
}

/** One draft for each account, so that uploads continue while the screen is closed. */
export function useApplicationDraft(): ApplicationDraft | undefined {
  const scope = useAccount();
  return useQuery({
    queryKey: ['applicationDraft'],
    queryFn: () => openDraft(scope),
    staleTime: 'static',
  }).data;
}
