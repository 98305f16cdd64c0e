export { SignUpScreen as SignUpRoute } from '@blinkbench/mobile/components/features/auth';
