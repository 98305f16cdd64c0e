import { ErrorBoundary } from '@blinkbench/mobile/components/layout';
import { blockRepeatTap } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import type { RootStackParamList } from '@blinkbench/mobile/src/navigation/routes';
import { useSessionStore } from '@blinkbench/mobile/src/stores/session.store';
import { useTheme } from '@blinkbench/mobile/src/theme';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { deferRoute } from './defer-route';
import { LINKING } from './linking';
import { CatalogRoute } from './routes/CatalogRoute';
import { WelcomeRoute } from './routes/WelcomeRoute';
import { TabNavigator } from './TabNavigator';

const ChallengeListRoute = deferRoute((components) => components.ChallengeListRoute);
const ChallengeRoute = deferRoute((components) => components.ChallengeRoute);
const CircuitRoute = deferRoute((components) => components.CircuitRoute);
const CompetitionRoute = deferRoute((components) => components.CompetitionRoute);
const CompetitionTaskRoute = deferRoute((components) => components.CompetitionTaskRoute);
const DailyFixRoute = deferRoute((components) => components.DailyFixRoute);
const GameLevelRoute = deferRoute((components) => components.GameLevelRoute);
const GameWorldRoute = deferRoute((components) => components.GameWorldRoute);
const LessonRoute = deferRoute((components) => components.LessonRoute);
const SearchRoute = deferRoute((components) => components.SearchRoute);
const SharedRoute = deferRoute((components) => components.SharedRoute);
const SignInRoute = deferRoute((components) => components.SignInRoute);
const SignUpRoute = deferRoute((components) => components.SignUpRoute);

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactElement {
  const { t } = useTranslation();
  const { scheme, colors } = useTheme();
  const hasSession = useSessionStore((session) => session.status !== 'signedOut');
  const userId = useSessionStore((session) => session.user?.id);
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;

  return (
    <NavigationContainer
      linking={LINKING}
      onStateChange={blockRepeatTap}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.page } }}
      documentTitle={{ formatter: (options) => [options?.title, t('appName')].filter(Boolean).join(' · ') }}
    >
      <Stack.Navigator
        // A link that was opened before Welcome is followed once its route exists.
        UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
        screenOptions={{ headerShown: false }}
        screenLayout={({ navigation, children }) => (
          <ErrorBoundary onBack={navigation.canGoBack() ? () => navigation.goBack() : undefined}>
            {children}
          </ErrorBoundary>
        )}
      >
        {hasSession ? (
          // A change of user removes the previous user's screens.
          <Stack.Group navigationKey={userId ?? 'guest'}>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="Search" component={SearchRoute} options={{ title: t('search:title') }} />
            <Stack.Screen name="Catalog" component={CatalogRoute} options={{ title: t('tabs.learn') }} />
            <Stack.Screen
              name="ChallengeList"
              component={ChallengeListRoute}
              options={{ title: t('challenges:title') }}
            />
            <Stack.Screen name="Challenge" component={ChallengeRoute} options={{ gestureEnabled: false }} />
            <Stack.Screen name="Competition" component={CompetitionRoute} options={{ title: t('competition:title') }} />
            <Stack.Screen name="CompetitionTask" component={CompetitionTaskRoute} options={{ gestureEnabled: false }} />
            {/* A swipe back would compete with dragging on the canvas. */}
            <Stack.Screen name="Circuit" component={CircuitRoute} options={{ gestureEnabled: false }} />
            <Stack.Screen
              name="Lesson"
              component={LessonRoute}
              options={{ gestureEnabled: false, title: t('lessonPlayer:title') }}
            />
            <Stack.Screen
              name="DailyFix"
              component={DailyFixRoute}
              options={{ gestureEnabled: false, title: t('dailyFix:title') }}
            />
            <Stack.Screen name="GameWorld" component={GameWorldRoute} options={{ title: t('games:title') }} />
            <Stack.Screen
              name="GameLevel"
              component={GameLevelRoute}
              options={{ gestureEnabled: false, title: t('games:title') }}
            />
          </Stack.Group>
        ) : (
          <Stack.Screen name="Welcome" component={WelcomeRoute} options={{ title: t('welcome:title') }} />
        )}
        {userId === undefined && (
          <Stack.Group>
            <Stack.Screen name="SignIn" component={SignInRoute} options={{ title: t('auth:signIn.title') }} />
            <Stack.Screen name="SignUp" component={SignUpRoute} options={{ title: t('auth:signUp.title') }} />
          </Stack.Group>
        )}
        <Stack.Screen name="Shared" component={SharedRoute} options={{ gestureEnabled: false }} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
