import { IconButton } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { SHADOWS } from '@blinkbench/mobile/src/theme';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { findHiddenEdge, revealEdge, type Framing } from './framing';
import type { ViewportController } from './viewport-controller';

/** While a wire waits for its second pin, pans to the end of the circuit that is out of view. */
export function PanButton({
  controller,
  framing,
}: {
  controller: ViewportController;
  framing: Framing;
}): ReactElement | null {
  const { t } = useTranslation('circuitCanvas');
  const { highlight } = framing;
  const isWireStarted = highlight?.tone === 'selection' && !highlight.componentIds && !highlight.wireIds;
  const edge = useStore(controller.store, (viewport) =>
    isWireStarted ? findHiddenEdge(viewport, framing) : undefined,
  );
  if (!edge) return null;
  return (
    <View
      className="absolute right-3 mb-3 rounded-full bg-card"
      style={[SHADOWS.soft, { bottom: framing.bottomInset }]}
    >
      <IconButton
        variant="tint"
        icon={edge === 'top' ? 'arrow-up' : 'arrow-down'}
        label={t('showRest')}
        onPress={() => controller.animateTo(revealEdge(controller.target, framing, edge))}
      />
    </View>
  );
}
