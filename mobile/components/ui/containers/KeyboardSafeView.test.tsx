import { render, screen } from '@testing-library/react-native';
import { Keyboard, Text } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { KeyboardSafeView } from './KeyboardSafeView';

it.each([
  [false, '47 34'],
  [true, '47 0'],
])('with a visible keyboard %s, gives the top and bottom insets %s', (isKeyboardVisible, expected) => {
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(isKeyboardVisible);
  render(
    <SafeAreaInsetsContext value={{ top: 47, bottom: 34, left: 0, right: 0 }}>
      <KeyboardSafeView>
        <SafeAreaInsetsContext.Consumer>
          {({ top, bottom }) => <Text>{`${top} ${bottom}`}</Text>}
        </SafeAreaInsetsContext.Consumer>
      </KeyboardSafeView>
    </SafeAreaInsetsContext>,
  );
  expect(screen.getByText(expected)).toBeOnTheScreen();
});
