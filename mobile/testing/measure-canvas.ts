import { fireEvent, screen } from '@testing-library/react-native';

/** Gives the canvas a size, which a test renderer never measures. */
export function measureCanvas() {
  fireEvent(screen.getByLabelText('Circuit'), 'layout', { nativeEvent: { layout: { width: 390, height: 700 } } });
}
