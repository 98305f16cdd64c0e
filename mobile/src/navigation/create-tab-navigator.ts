import {
  createNavigatorFactory,
  TabRouter,
  useNavigationBuilder,
  type DefaultNavigatorOptions,
  type EventMapBase,
  type NavigationListBase,
  type ParamListBase,
  type TabNavigationState,
  type TabRouterOptions,
  type TypedNavigator,
} from '@react-navigation/native';
import type { ReactNode } from 'react';

type TabOptions = { title?: string };

type NavigatorProps = TabRouterOptions &
  DefaultNavigatorOptions<
    ParamListBase,
    string | undefined,
    TabNavigationState<ParamListBase>,
    TabOptions,
    EventMapBase,
    unknown
  >;

export type TabLayoutProps = Omit<Parameters<NonNullable<NavigatorProps['layout']>>[0], 'children'>;

function Navigator(props: NavigatorProps): ReactNode {
  return useNavigationBuilder(TabRouter, props).render(null);
}

/** Returns a tab navigator with no view of its own: its `layout` prop draws it. */
export function createTabNavigator<ParamList extends ParamListBase>(): TypedNavigator<{
  ParamList: ParamList;
  NavigatorID: string | undefined;
  State: TabNavigationState<ParamList>;
  ScreenOptions: TabOptions;
  EventMap: EventMapBase;
  NavigationList: NavigationListBase<ParamList>;
  Navigator: typeof Navigator;
}> {
  return createNavigatorFactory(Navigator)();
}
