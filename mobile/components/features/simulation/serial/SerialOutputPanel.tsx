import { Panel } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import type { ReactElement } from 'react';

import { SerialMonitor } from './SerialMonitor';
import type { SimulationController } from '../run/simulation-controller';
import { usePaneContentHeight } from '../pane/usePaneContentHeight';

interface SerialOutputPanelProps {
  controller: SimulationController;
  onClose: () => void;
}

/** What a finished run printed. */
export function SerialOutputPanel({ controller, onClose }: SerialOutputPanelProps): ReactElement {
  const { t } = useTranslation('run');
  return (
    <Panel
      title={t('serial.title')}
      subtitle={t('serial.lastRun')}
      onClose={onClose}
      style={{ height: usePaneContentHeight() }}
      className="min-h-44"
      contentClassName="flex-1"
    >
      <SerialMonitor controller={controller} />
    </Panel>
  );
}
