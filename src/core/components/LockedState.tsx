import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { SignInDestination } from '../../stores/sessionStore';
import type { ButtonProps } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import type { IconName } from '../../ui/Icon';
import { useAccess, useUser } from '../session/sessionHooks';

/** Returns the button that leads to Pro Access: the application, or its status once one exists. */
export function useProAccessAction(): Pick<ButtonProps, 'label' | 'onPress'> {
  const navigation = useNavigation();
  const hasApplied = (useUser()?.proStatus ?? 'none') !== 'none';
  return hasApplied
    ? { label: 'View application', onPress: () => navigation.navigate('ApplicationStatus') }
    : { label: 'Apply for Pro Access', onPress: () => navigation.navigate('Application') };
}

interface LockedStateProps {
  requirement: 'signIn' | 'proAccess';
  icon: IconName;
  title: string;
  message: string;
  /** Where a guest returns to after signing in. */
  destination?: SignInDestination;
}

/** Fills a screen that the user cannot use yet, with the way to unlock it. */
export function LockedState({
  requirement,
  destination,
  ...content
}: LockedStateProps): ReactElement {
  const navigation = useNavigation();
  const isGuest = useAccess() === 'guest';
  const proAccessAction = useProAccessAction();
  const signInAction = {
    label: 'Sign in',
    onPress: () => navigation.navigate('SignIn', { destination }),
  };
  if (requirement === 'signIn') {
    return <EmptyState {...content} action={signInAction} />;
  }
  return (
    <EmptyState
      {...content}
      action={proAccessAction}
      secondaryAction={isGuest ? signInAction : undefined}
    />
  );
}
