import { CircuitThumbnail } from '@blinkbench/mobile/components/features/circuit-canvas';
import { CodeLines, CopyCodeButton } from '@blinkbench/mobile/components/features/code-view';
import { Banner, BottomSheet, Icon, IconButton, SectionLabel, Text } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { StepList } from '../StepList';
import { EXAMPLE_SCHEMATIC, EXAMPLE_SKETCH, MODULE_WIRES } from './example';

const STEP_KEYS = ['help.upload', 'help.wire', 'help.connect'];

function WiringCard(): ReactElement {
  const { t } = useTranslation('control');
  return (
    <View className="overflow-hidden rounded-input border border-line">
      <View className="h-44 bg-canvas">
        <CircuitThumbnail schematic={EXAMPLE_SCHEMATIC} />
      </View>
      <View className="flex-row py-2.5">
        {MODULE_WIRES.map(({ modulePin, boardLabel }) => (
          <View
            key={modulePin}
            accessible
            role="img"
            aria-label={t('help.wireLabel', { modulePin: modulePin.toUpperCase(), boardLabel })}
            className="flex-1 items-center"
          >
            <Text variant="mono" className="text-muted">
              {modulePin.toUpperCase()}
            </Text>
            <Icon name="arrow-down" size={14} color="accentInk" />
            <Text variant="mono" className="font-mono-bold text-ink">
              {boardLabel}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

/** Opens the sheet with a module's wiring and a sketch that matches the default layout. */
export function HelpButton(): ReactElement {
  const { t } = useTranslation('control');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton variant="tint" icon="help-circle" label={t('help.open')} onPress={() => setIsOpen(true)} />
      <BottomSheet isOpen={isOpen} title={t('help.title')} onClose={() => setIsOpen(false)}>
        <WiringCard />
        <StepList stepKeys={STEP_KEYS} />
        <Banner tone="warning" message={t('help.voltage')} />
        <SectionLabel
          hasMarker
          title={t('help.sketch')}
          className="-mb-2"
          trailing={<CopyCodeButton source={EXAMPLE_SKETCH} />}
        />
        <Text variant="caption" className="px-2">
          {t('help.sketchSummary')}
        </Text>
        <View className="overflow-hidden rounded-input bg-code py-2">
          <CodeLines source={EXAMPLE_SKETCH} />
        </View>
        <SectionLabel hasMarker title={t('help.modules')} className="mt-2" />
        <Text variant="caption" className="px-2">
          {t('help.moduleList')} {t('scan.classic')}
        </Text>
        <Banner tone="accent" icon="cpu" title={t('help.simulatorTitle')} message={t('help.simulator')} />
      </BottomSheet>
    </>
  );
}
