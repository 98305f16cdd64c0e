import type { Schematic } from '@blinkbench/engine/circuit';
import { Panel } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { PreviewStore } from '../preview.store';
import { usePinText } from '../usePinText';

interface WireDragHintProps {
  schematic: Schematic;
  previewStore: PreviewStore;
}

/** Describes the effect of releasing a dragged wire. */
export function WireDragHint({ schematic, previewStore }: WireDragHintProps): ReactElement | null {
  const { t } = useTranslation('circuitEditor');
  const { formatPinWithPart } = usePinText(schematic);
  const fixedPinId = useStore(previewStore, ({ wireDrag }) => wireDrag?.fixedPinId);
  const pinId = useStore(previewStore, ({ wireDrag }) => wireDrag?.pinId);
  if (!fixedPinId) return null;
  return (
    <Panel
      title={t('wiring.title', { pin: formatPinWithPart(fixedPinId) })}
      subtitle={pinId ? t('wiring.releaseHint', { pin: formatPinWithPart(pinId) }) : t('wiring.dragHint')}
      contentClassName="pb-0"
    />
  );
}
