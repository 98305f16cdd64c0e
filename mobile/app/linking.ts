import type { ChallengeParamList, RootStackParamList } from '@blinkbench/mobile/src/navigation/routes';
import type { LinkingOptions, PathConfig } from '@react-navigation/native';

const CHALLENGE_PATHS: PathConfig<ChallengeParamList> = {
  initialRouteName: 'overview',
  screens: {
    overview: '',
    editor: { path: 'editor', initialRouteName: 'circuit', screens: { circuit: '', code: 'code' } },
  },
};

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
      GameWorld: 'games/:world',
      GameLevel: 'levels/:levelId',
      Lesson: 'lessons/:lessonId',
      ChallengeList: 'challenges',
      Challenge: { path: 'challenges/:challengeId', ...CHALLENGE_PATHS },
      Competition: 'competition',
      CompetitionTask: { path: 'competition/:challengeId', ...CHALLENGE_PATHS },
      Tabs: { screens: { Learn: 'learn', Build: 'build', Play: 'play', Control: 'control', Profile: 'profile' } },
    },
  },
};
