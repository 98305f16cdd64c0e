import { ErrorBoundary, FloatingTabBar } from '@blinkbench/mobile/components/layout';
import type { IconName } from '@blinkbench/mobile/components/ui';
import type { TabParamList } from '@blinkbench/mobile/src/navigation/routes';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BuildRoute } from './routes/BuildRoute';
import { ControlRoute } from './routes/ControlRoute';
import { LearnRoute } from './routes/LearnRoute';
import { PlayRoute } from './routes/PlayRoute';
import { ProfileRoute } from './routes/ProfileRoute';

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
  return (
    <Tab.Navigator
      backBehavior="fullHistory"
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ErrorBoundary>{children}</ErrorBoundary>}
      tabBar={(tabBarProps) => <FloatingTabBar {...tabBarProps} iconsByRouteName={TAB_ICONS} />}
    >
      <Tab.Screen name="Learn" component={LearnRoute} options={{ title: t('tabs.learn') }} />
      <Tab.Screen name="Build" component={BuildRoute} options={{ title: t('tabs.build') }} />
      <Tab.Screen name="Play" component={PlayRoute} options={{ title: t('tabs.play') }} />
      <Tab.Screen name="Control" component={ControlRoute} options={{ title: t('tabs.control') }} />
      <Tab.Screen name="Profile" component={ProfileRoute} options={{ title: t('tabs.profile') }} />
    </Tab.Navigator>
  );
}
