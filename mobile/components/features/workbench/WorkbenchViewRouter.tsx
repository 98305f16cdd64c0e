import type { WorkbenchParamList } from '@blinkbench/mobile/src/navigation/routes';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { getFocusedRouteNameFromRoute, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';

import type { WorkbenchOptions, WorkbenchView } from './useWorkbench';

const VIEWS: readonly WorkbenchView[] = ['circuit', 'code'];

const ViewTabs = createBottomTabNavigator<WorkbenchParamList>();

type ViewProps = Pick<WorkbenchOptions, 'view' | 'onViewChange'>;

interface RouteBindingProps extends ViewProps {
  routeView: WorkbenchView;
  onNavigate: (view: WorkbenchView) => void;
}

/** Copies a change of `view` to the route, and a change of the route, such as the browser's Back, to `view`. */
function RouteBinding({ view, routeView, onViewChange, onNavigate }: RouteBindingProps): null {
  const updateRoute = useEffectEvent((nextView: WorkbenchView) => {
    if (nextView !== routeView) onNavigate(nextView);
  });
  const updateView = useEffectEvent((nextView: WorkbenchView) => {
    if (nextView !== view) onViewChange(nextView);
  });
  useEffect(() => updateRoute(view), [view]);
  useEffect(() => updateView(routeView), [routeView]);
  return null;
}

function ViewRoutes(props: ViewProps): ReactElement {
  return (
    <ViewTabs.Navigator
      layout={({ state, navigation }) => (
        <RouteBinding {...props} routeView={VIEWS[state.index]} onNavigate={(view) => navigation.navigate(view)} />
      )}
    >
      {VIEWS.map((view) => (
        <ViewTabs.Screen key={view} name={view}>
          {() => null}
        </ViewTabs.Screen>
      ))}
    </ViewTabs.Navigator>
  );
}

/** Holds the view, and mirrors it in routes that draw nothing, so that the code view has a URL and a history entry. */
export function WorkbenchViewRouter({ children }: { children: (viewProps: ViewProps) => ReactElement }): ReactElement {
  const routeName = getFocusedRouteNameFromRoute(useRoute());
  const [view, setView] = useState<WorkbenchView>(routeName === 'code' ? 'code' : 'circuit');
  return (
    <>
      {children({ view, onViewChange: setView })}
      <ViewRoutes view={view} onViewChange={setView} />
    </>
  );
}
