import { ControlScreen } from '@blinkbench/mobile/components/features/control';
import type { ReactElement } from 'react';

export function ControlRoute(): ReactElement {
  return <ControlScreen />;
}
