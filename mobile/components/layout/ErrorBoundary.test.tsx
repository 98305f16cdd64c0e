import { Text } from '@blinkbench/mobile/components/ui';
import { pressControl, renderWithProviders } from '@blinkbench/mobile/testing/render';
import { screen } from '@testing-library/react-native';

import { ErrorBoundary } from './ErrorBoundary';

it('explains a render error and recovers on retry', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  let shouldThrow = true;
  function FailingScreen() {
    if (shouldThrow) throw new Error('Render failed');
    return <Text>Recovered</Text>;
  }
  renderWithProviders(
    <ErrorBoundary>
      <FailingScreen />
    </ErrorBoundary>,
  );
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  shouldThrow = false;
  await pressControl('Try again');
  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
