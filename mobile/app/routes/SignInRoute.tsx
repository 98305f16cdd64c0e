export { SignInScreen as SignInRoute } from '@blinkbench/mobile/components/features/auth';
