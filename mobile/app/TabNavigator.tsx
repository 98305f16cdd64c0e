import { ErrorBoundary, FloatingTabBar, IsInsideTabsContext } from '@blinkbench/mobile/components/layout';
import type { IconName } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import type { TabParamList } from '@blinkbench/mobile/src/navigation/routes';
import { syncIfStale } from '@blinkbench/mobile/src/services/sync.service';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { enableScreens, screensEnabled } from 'react-native-screens';

import { deferRoute } from './defer-route';
import { LearnRoute } from './routes/LearnRoute';
import { useDeferredComponents } from './useDeferredComponents';

const BuildRoute = deferRoute((components) => components.BuildRoute);
const ControlRoute = deferRoute((components) => components.ControlRoute);
const PlayRoute = deferRoute((components) => components.PlayRoute);
const ProfileRoute = deferRoute((components) => components.ProfileRoute);

// It is the default only on phones. Without it, the controls of inactive tabs stay focusable.
if (!screensEnabled()) enableScreens();

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Learn: 'book-open',
  Build: 'cpu',
  Play: 'play-circle',
  Control: 'bluetooth',
  Profile: 'user',
};

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const { components } = useDeferredComponents();
  return (
    <>
      <Tab.Navigator
        backBehavior="fullHistory"
        screenListeners={{ focus: syncIfStale }}
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => (
          <IsInsideTabsContext value>
            <ErrorBoundary>{children}</ErrorBoundary>
          </IsInsideTabsContext>
        )}
        tabBar={(props) => <FloatingTabBar {...props} iconsByRouteName={TAB_ICONS} />}
      >
        <Tab.Screen name="Learn" component={LearnRoute} options={{ title: t('tabs.learn') }} />
        <Tab.Screen name="Build" component={BuildRoute} options={{ title: t('tabs.build') }} />
        <Tab.Screen name="Play" component={PlayRoute} options={{ title: t('tabs.play') }} />
        <Tab.Screen name="Control" component={ControlRoute} options={{ title: t('tabs.control') }} />
        <Tab.Screen name="Profile" component={ProfileRoute} options={{ title: t('tabs.profile') }} />
      </Tab.Navigator>
      {components && <components.BadgeCelebration />}
    </>
  );
}
