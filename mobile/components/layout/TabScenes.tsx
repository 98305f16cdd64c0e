import { RetainedView } from '@blinkbench/mobile/components/ui';
import type { TabLayoutProps } from '@blinkbench/mobile/src/navigation/create-tab-navigator';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';

import { ErrorBoundary } from './ErrorBoundary';
import { IsInsideTabsContext } from './FloatingTabBar';

const PRERENDER_DELAY_MS = 100;

interface TabScenesProps extends TabLayoutProps {
  /** When true, the tabs that were not visited yet mount in the background, one at a time. */
  canPrerender: boolean;
}

/** Shows the selected tab, and keeps the others laid out. */
export function TabScenes({ state, descriptors, canPrerender }: TabScenesProps): ReactElement {
  const isFocused = useIsFocused();
  const selectedKey = state.routes[state.index].key;
  const [mountedKeys, setMountedKeys] = useState([selectedKey]);
  if (!mountedKeys.includes(selectedKey)) setMountedKeys([...mountedKeys, selectedKey]);
  const nextKey = state.routes.find(({ key }) => !mountedKeys.includes(key))?.key;

  useEffect(() => {
    if (!canPrerender || !isFocused || nextKey === undefined) return undefined;
    const timer = setTimeout(() => setMountedKeys((keys) => [...keys, nextKey]), PRERENDER_DELAY_MS);
    return () => clearTimeout(timer);
  }, [canPrerender, isFocused, nextKey]);

  return (
    <IsInsideTabsContext value>
      {state.routes
        .filter(({ key }) => mountedKeys.includes(key))
        .map(({ key }) => (
          <RetainedView key={key} isVisible={key === selectedKey} className="absolute inset-0">
            <ErrorBoundary>{descriptors[key].render()}</ErrorBoundary>
          </RetainedView>
        ))}
    </IsInsideTabsContext>
  );
}
