import { ErrorBoundary } from '@blinkbench/mobile/components/layout';
import { useIsFocused } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

/** The tab navigator toggles `pointer-events`, which would be inherited and so restyle every element of the route. */
const SCENE_CLASS = 'flex-1 web:pointer-events-auto';
/** Unlike `display` and `visibility`, `content-visibility` keeps the styles and layout for the route's return. */
const HIDDEN_CLASS = 'web:invisible web:[content-visibility:hidden] web:supports-[content-visibility:hidden]:visible';

/** Contains a route's errors. On web it also hides an unfocused route, whose controls the keyboard would reach. */
export function RouteScene(boundaryProps: ComponentProps<typeof ErrorBoundary>): ReactElement {
  return (
    <View className={useIsFocused() ? SCENE_CLASS : `${SCENE_CLASS} ${HIDDEN_CLASS}`}>
      <ErrorBoundary {...boundaryProps} />
    </View>
  );
}
