import type { WorkbenchParamList } from '@blinkbench/mobile/src/navigation/routes';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import type { WorkbenchOptions, WorkbenchView } from './useWorkbench';

const VIEWS: readonly WorkbenchView[] = ['circuit', 'code'];

const ViewTabs = createBottomTabNavigator<WorkbenchParamList>();

interface WorkbenchViewRouterProps {
  children: (viewProps: Pick<WorkbenchOptions, 'view' | 'onViewChange'>) => ReactElement;
}

/**
 * Keeps the view in navigation state, which gives the code view a URL and a browser history entry. One workbench shows
 * both views, so the layout renders it in place of the routes' own screens.
 */
export function WorkbenchViewRouter({ children }: WorkbenchViewRouterProps): ReactElement {
  return (
    <ViewTabs.Navigator
      layout={({ state, navigation }) =>
        children({ view: VIEWS[state.index], onViewChange: (view) => navigation.navigate(view) })
      }
    >
      {VIEWS.map((view) => (
        <ViewTabs.Screen key={view} name={view}>
          {() => null}
        </ViewTabs.Screen>
      ))}
    </ViewTabs.Navigator>
  );
}
