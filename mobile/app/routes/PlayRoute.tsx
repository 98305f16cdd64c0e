import { PlayScreen } from '@blinkbench/mobile/components/features/play';
import type { ReactElement } from 'react';

export function PlayRoute(): ReactElement {
  return <PlayScreen />;
}
