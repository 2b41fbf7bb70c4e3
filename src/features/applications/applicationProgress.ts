import type { Application, ApplicationStatus } from '../../../contracts/applications';
import { formatDateTime } from '../../core/dates';
import type { IconName } from '../../ui/Icon';
import type { StepState, TimelineStep } from '../../ui/Timeline';

/** A status, refined by whether the store account is linked and whether an approval was revoked. */
export type Stage = ApplicationStatus | 'setting_up' | 'revoked';

interface StageContent {
  icon: IconName;
  title: string;
  message: string;
  /** The timeline's second step. */
  review: TimelineStep;
  setupState: StepState;
}

export const STAGE_CONTENT: Record<Stage, StageContent> = {
  submitted: {
    icon: 'shield-search',
    title: 'We’re checking your license',
    message: 'This usually takes a few seconds. If we can’t confirm it, our team will take a look.',
    review: {
      title: 'License check',
      state: 'current',
      description: 'Asking your state’s registry',
    },
    setupState: 'upcoming',
  },
  auto_verified: {
    icon: 'shield-check-outline',
    title: 'Your license is verified',
    message: 'We’re setting up your account. Your pro prices will appear as soon as it’s ready.',
    review: { title: 'License verified', state: 'done' },
    setupState: 'current',
  },
  in_review: {
    icon: 'file-search-outline',
    title: 'We’re reviewing your application',
    message: 'We’ll let you know here and by email as soon as there’s a decision.',
    review: {
      title: 'In review',
      state: 'current',
      description: 'Our team is checking your documents',
    },
    setupState: 'upcoming',
  },
  needs_info: {
    icon: 'message-question-outline',
    title: 'We need a little more',
    message: 'Answer our team’s note and we’ll pick up where we left off.',
    review: { title: 'More information needed', state: 'current', description: 'Waiting for you' },
    setupState: 'upcoming',
  },
  setting_up: {
    icon: 'account-clock-outline',
    title: 'You’re approved',
    message: 'We’re setting up your account. Your pro prices will appear as soon as it’s ready.',
    review: { title: 'Approved', state: 'done' },
    setupState: 'current',
  },
  approved: {
    icon: 'check-decagram-outline',
    title: 'You have Pro Access',
    message: 'Your own prices show on every product. Quick Order and client records are unlocked.',
    review: { title: 'Approved', state: 'done' },
    setupState: 'done',
  },
  rejected: {
    icon: 'file-cancel-outline',
    title: 'We couldn’t approve your application',
    message: 'You’re welcome to apply again. Browsing and Color Match are still yours to use.',
    review: { title: 'Not approved', state: 'stopped' },
    setupState: 'upcoming',
  },
  revoked: {
    icon: 'lock-outline',
    title: 'Your Pro Access has ended',
    message: 'You’re welcome to apply again. Browsing and Color Match are still yours to use.',
    review: { title: 'Access ended', state: 'stopped' },
    setupState: 'upcoming',
  },
};

export function getStage(status: ApplicationStatus, isRevoked: boolean, isLinked: boolean): Stage {
  if (isRevoked) {
    return 'revoked';
  }
  return status === 'approved' && !isLinked ? 'setting_up' : status;
}

export function createTimeline(stage: Stage, application: Application | undefined): TimelineStep[] {
  const { review, setupState } = STAGE_CONTENT[stage];
  const decisionTime = application?.decidedAt ? formatDateTime(application.decidedAt) : undefined;
  const decisionSteps: TimelineStep[] = [
    {
      title: 'Submitted',
      state: 'done',
      description: application && formatDateTime(application.submittedAt),
    },
    { description: decisionTime, ...review },
  ];
  if (review.state === 'stopped') {
    return decisionSteps;
  }
  return [
    ...decisionSteps,
    {
      title: 'Account setup',
      state: setupState,
      description: setupState === 'current' ? 'Nothing for you to do' : undefined,
    },
    { title: 'Pro prices unlocked', state: setupState === 'done' ? 'done' : 'upcoming' },
  ];
}
