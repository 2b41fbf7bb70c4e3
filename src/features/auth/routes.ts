import type { ScreenMap } from '../../core/navigation';
import type { SignInDestination } from '../../stores/sessionStore';
import { CodeScreen } from './CodeScreen';
import { OnboardingScreen } from './OnboardingScreen';
import { SignInScreen } from './SignInScreen';

export type AuthRoutes = {
  Onboarding: undefined;
  SignIn: { destination?: SignInDestination } | undefined;
  SignInCode: { email: string; destination?: SignInDestination };
};

export const authScreens: ScreenMap<AuthRoutes> = {
  Onboarding: OnboardingScreen,
  SignIn: SignInScreen,
  SignInCode: CodeScreen,
};
