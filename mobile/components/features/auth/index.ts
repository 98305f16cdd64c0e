export { AccountField } from './AccountField';
export { describeRequestError } from './error-messages';
export { SignInScreen } from './SignInScreen';
export { SignUpScreen } from './SignUpScreen';
export { SubmitButton } from './SubmitButton';
export { useAccountForm } from './useAccountForm';
export { GuestNameDialog } from './GuestNameDialog';
