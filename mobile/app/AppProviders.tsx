import { GestureRoot, ToastHost } from '@blinkbench/mobile/components/ui';
import { AdaptersContext, type Adapters } from '@blinkbench/mobile/src/adapters/adapters';
import { ThemeProvider } from '@blinkbench/mobile/src/theme';
import type { PropsWithChildren, ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

export function AppProviders({ adapters, children }: PropsWithChildren<{ adapters: Adapters }>): ReactElement {
  return (
    <AdaptersContext value={adapters}>
      <GestureRoot>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ThemeProvider>
            {children}
            <ToastHost />
          </ThemeProvider>
        </SafeAreaProvider>
      </GestureRoot>
    </AdaptersContext>
  );
}
