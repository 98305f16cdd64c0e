export { ProfileScreen as ProfileRoute } from '@blinkbench/mobile/components/features/profile';
