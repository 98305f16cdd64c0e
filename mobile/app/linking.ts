import type { RootStackParamList } from '@blinkbench/mobile/src/navigation/routes';
import type { LinkingOptions } from '@react-navigation/native';

export const LINKING: LinkingOptions<RootStackParamList> = {
  prefixes: ['blinkbench://'],
  config: {
    // Puts the tabs under a screen that was opened by its URL, so that Back has a destination.
    initialRouteName: 'Tabs',
    screens: {
      Welcome: 'welcome',
      SignIn: 'sign-in',
      SignUp: 'sign-up',
      Circuit: {
        path: 'circuits/:circuitId/:example?',
        initialRouteName: 'circuit',
        screens: { circuit: '', code: 'code' },
      },
      Catalog: 'catalog/:kind',
      Lesson: 'lessons/:lessonId',
      Tabs: { screens: { Learn: 'learn', Build: 'build', Play: 'play', Control: 'control', Profile: 'profile' } },
    },
  },
};
