import { IconButton, Panel } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import type { ReactElement, ReactNode } from 'react';

import { copySerialLog } from './copy-serial-log';
import { SerialMonitor } from './SerialMonitor';
import type { SimulationController } from '../run/simulation-controller';
import { usePaneContentHeight } from '../pane/usePaneContentHeight';

/** Space for the plotter's legend and time axis, and for the panel's title. */
const PLOTTER_EXTRA_HEIGHT = 132;

export interface LastOutputProps {
  controller: SimulationController;
  /** Replaces the serial monitor. */
  plotter: ReactNode;
}

/** What a finished run printed or plotted. */
export function SerialOutputPanel({
  controller,
  plotter,
  onClose,
}: LastOutputProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation('run');
  return (
    <Panel
      title={t(plotter ? 'debugger:tools.plotter.title' : 'serial.title')}
      subtitle={t('serial.lastRun')}
      trailing={
        !plotter && (
          <IconButton
            variant="ghost"
            icon="copy"
            label={t('serial.copy')}
            onPress={() => copySerialLog(controller.store.getState().serialLines)}
          />
        )
      }
      onClose={onClose}
      style={{ height: usePaneContentHeight() + (plotter ? PLOTTER_EXTRA_HEIGHT : 0) }}
      className="min-h-44"
      contentClassName="flex-1"
    >
      {plotter || <SerialMonitor controller={controller} />}
    </Panel>
  );
}
