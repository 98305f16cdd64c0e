import { RetainedView } from '@blinkbench/mobile/components/ui';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';

import type { TabScenesProps } from './TabScenes';

const PRERENDER_DELAY_MS = 100;

/**
 * Shows the selected tab, keeps the others laid out, and mounts unvisited ones one at a time. The navigator's own scenes
 * would restyle every element of a tab on each switch.
 */
export function TabScenes({ state, descriptors, canPrerender }: TabScenesProps): ReactNode {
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

  return state.routes
    .filter(({ key }) => mountedKeys.includes(key))
    .map(({ key }) => (
      <RetainedView key={key} isVisible={key === selectedKey} className="absolute inset-0">
        {descriptors[key].render()}
      </RetainedView>
    ));
}
