import { browserWindow } from '@blinkbench/mobile/src/lib/browser';
import type { ChallengeParamList, RootStackParamList } from '@blinkbench/mobile/src/navigation/routes';
import { getPathFromState, getStateFromPath, type LinkingOptions, type PathConfig } from '@react-navigation/native';

const CHALLENGE_PATHS: PathConfig<ChallengeParamList> = {
  initialRouteName: 'overview',
  screens: {
    overview: '',
    editor: { path: 'editor', initialRouteName: 'circuit', screens: { circuit: '', code: 'code' } },
  },
};

export const LINKING: LinkingOptions<RootStackParamList> = {
  // The system passes the app only the https links that app.config.js claims.
  prefixes: ['blinkbench://', 'https://*'],
  // React Navigation does not parse fragments, and a query would send a link's circuit to the web server.
  getStateFromPath: (path, config) => getStateFromPath(path.replace(/^\/?shared\b[^#]*#/, 'shared?fragment='), config),
  getPathFromState: (state, config) =>
    getPathFromState(state, config).replace(/\?fragment=(.*)/, (_, fragment: string) => {
      const hash = `#${decodeURIComponent(fragment)}`;
      // It appends the current hash itself.
      return hash === browserWindow?.location.hash ? '' : hash;
    }),
  config: {
    // Puts the tabs under a screen that was opened by its URL, so that Back has a destination.
    initialRouteName: 'Tabs',
    screens: {
      Welcome: 'welcome',
      SignIn: 'sign-in',
      SignUp: 'sign-up',
      Shared: 'shared',
      Circuit: {
        path: 'circuits/:circuitId/:example?',
        initialRouteName: 'circuit',
        screens: { circuit: '', code: 'code' },
      },
      Search: 'search',
      DailyFix: 'daily-fix',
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
