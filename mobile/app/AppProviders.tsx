import { TapShield, ToastHost } from '@blinkbench/mobile/components/ui';
import { AdaptersContext, type Adapters } from '@blinkbench/mobile/src/adapters/adapters';
import { ThemeProvider } from '@blinkbench/mobile/src/theme';
import type { PropsWithChildren, ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

export function AppProviders({ adapters, children }: PropsWithChildren<{ adapters: Adapters }>): ReactElement {
  return (
    <AdaptersContext value={adapters}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ThemeProvider>
            {children}
            <ToastHost />
            <TapShield />
          </ThemeProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </AdaptersContext>
  );
}
