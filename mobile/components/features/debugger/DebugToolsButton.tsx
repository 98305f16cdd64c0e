import type { SimulationController } from '@blinkbench/mobile/components/features/simulation';
import {
  BottomSheet,
  Button,
  IconButton,
  ListGroup,
  ListRow,
  Switch,
  type IconName,
} from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { EepromSheet } from './EepromSheet';
import type { Instruments } from './useInstruments';

interface DebugToolsButtonProps {
  controller: SimulationController;
  instruments: Instruments;
}

/** Opens the sheet that holds every optional tool of a run. */
export function DebugToolsButton({ controller, instruments }: DebugToolsButtonProps): ReactElement {
  const { t } = useTranslation('debugger', 'tools');
  const [openSheet, setOpenSheet] = useState<'tools' | 'eeprom' | null>(null);
  const isSlowMotion = useStore(controller.store, (state) => state.isSlowMotion);
  const breakpointCount = useStore(controller.store, (state) => state.breakpoints.length);

  function renderSwitchRow(
    name: string,
    icon: IconName,
    value: boolean,
    onChange: (value: boolean) => void,
  ): ReactElement {
    const title = t(`${name}.title`);
    return (
      <ListRow
        icon={icon}
        title={title}
        subtitle={t(`${name}.hint`)}
        trailing={<Switch label={title} value={value} onChange={onChange} />}
      />
    );
  }

  const clearButton = breakpointCount > 0 && (
    <Button
      variant="secondary"
      size="sm"
      label={t('breakpoints.clear', { total: breakpointCount })}
      onPress={() => controller.setBreakpoints([])}
    />
  );
  return (
    <>
      <IconButton variant="ghost" icon="ion:bug-outline" label={t('title')} onPress={() => setOpenSheet('tools')} />
      <BottomSheet isOpen={openSheet === 'tools'} title={t('title')} onClose={() => setOpenSheet(null)}>
        <ListGroup>
          {renderSwitchRow('slowMotion', 'clock', isSlowMotion, (isOn) => controller.setSlowMotion(isOn))}
          {renderSwitchRow('current', 'zap', instruments.isCurrentVisible, instruments.setIsCurrentVisible)}
          {renderSwitchRow('plotter', 'activity', instruments.isPlotterVisible, instruments.setIsPlotterVisible)}
        </ListGroup>
        <ListGroup>
          <ListRow
            icon="pause-circle"
            title={t('breakpoints.title')}
            subtitle={t('breakpoints.hint')}
            trailing={clearButton}
          />
          <ListRow icon="crosshair" title={t('probe.title')} subtitle={t('probe.hint')} />
          <ListRow
            icon="database"
            title={t('eeprom.title')}
            subtitle={t('eeprom.hint')}
            onPress={() => setOpenSheet('eeprom')}
          />
        </ListGroup>
      </BottomSheet>
      {openSheet === 'eeprom' && <EepromSheet controller={controller} onClose={() => setOpenSheet(null)} />}
    </>
  );
}
