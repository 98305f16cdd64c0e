import { DailyFixScreen } from '@blinkbench/mobile/components/features/daily-fix';
import type { RootRouteProps } from '@blinkbench/mobile/src/navigation/routes';
import type { ReactElement } from 'react';

export function DailyFixRoute({ navigation }: RootRouteProps<'DailyFix'>): ReactElement {
  return <DailyFixScreen onBack={navigation.goBack} />;
}
