import type { BottomTabNavigatorProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

export type TabLayoutProps = Parameters<NonNullable<BottomTabNavigatorProps['layout']>>[0];

export interface TabScenesProps extends TabLayoutProps {
  /** On web, whether the tabs that were not visited yet may mount in the background. */
  canPrerender: boolean;
}

/** Phones show the navigator's own scenes, which detach the native views of hidden tabs. */
export function TabScenes({ children }: TabScenesProps): ReactNode {
  return children;
}
