import { createNavigatorFactory, StackRouter, useNavigationBuilder } from '@react-navigation/native';
import type { createNativeStackNavigator, NativeStackNavigatorProps } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { View } from 'react-native';

/** Unlike `display` and `visibility`, `content-visibility` keeps the styles and layout for the route's return. */
const HIDDEN_CLASSES = 'web:invisible web:[content-visibility:hidden] web:supports-[content-visibility:hidden]:visible';

function Navigator(props: NativeStackNavigatorProps): ReactNode {
  const { state, descriptors, render } = useNavigationBuilder(StackRouter, props);
  return render(
    <View className="flex-1">
      {state.routes.map(({ key }, index) => (
        <View
          key={key}
          aria-hidden={index !== state.index}
          className={`absolute inset-0 bg-page web:contain-strict ${index === state.index ? '' : HIDDEN_CLASSES}`}
        >
          {descriptors[key].render()}
        </View>
      ))}
    </View>,
  );
}

/** The native stack's web view sets `display: none` on covered routes, and loads headers that no route shows. */
export const createStackNavigator: typeof createNativeStackNavigator = createNavigatorFactory(Navigator);
