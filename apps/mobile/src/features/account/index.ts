export { AccountRow } from './account-row';
export { AccountScreen } from './account-screen';
export { DeleteAccountScreen } from './delete-account-screen';
export { SessionEffects } from './session-effects';
export { SignInNeeded } from './sign-in-needed';
export { SignInScreen } from './sign-in-screen';
export { useRequireSignIn } from './use-require-sign-in';
export { useSession } from './use-session';
