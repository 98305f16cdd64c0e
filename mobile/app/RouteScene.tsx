import { ErrorBoundary } from '@blinkbench/mobile/components/layout';
import { useIsFocused } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

/** Unlike `display` and `visibility`, `content-visibility` keeps the styles and layout for the route's return. */
const HIDDEN_CLASS = 'web:invisible web:[content-visibility:hidden] web:supports-[content-visibility:hidden]:visible';

/** Contains a route's errors. On web it also hides an unfocused route, whose controls the keyboard would reach. */
export function RouteScene(boundaryProps: ComponentProps<typeof ErrorBoundary>): ReactElement {
  return (
    <View className={useIsFocused() ? 'flex-1' : `flex-1 ${HIDDEN_CLASS}`}>
      <ErrorBoundary {...boundaryProps} />
    </View>
  );
}
