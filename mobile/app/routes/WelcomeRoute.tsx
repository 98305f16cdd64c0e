export { WelcomeScreen as WelcomeRoute } from '@blinkbench/mobile/components/features/welcome';
