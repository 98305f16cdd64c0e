import { IconButton } from '@blinkbench/mobile/components/ui';
import { SHADOWS } from '@blinkbench/mobile/src/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

const ZOOM_STEP = 1.3;
const MARGIN_PX = 12;

interface ViewButtonsProps {
  bottomInset: number;
  hasZoomButtons: boolean;
  onZoom: (factor: number) => void;
  onFit: () => void;
}

export function ViewButtons({ bottomInset, hasZoomButtons, onZoom, onFit }: ViewButtonsProps): ReactElement {
  const { t } = useTranslation('circuitCanvas');
  return (
    <View
      className="absolute rounded-full border border-line bg-card"
      style={[SHADOWS.soft, { left: MARGIN_PX, bottom: bottomInset + MARGIN_PX }]}
    >
      {hasZoomButtons && (
        <>
          <IconButton variant="ghost" icon="plus" label={t('zoomIn')} onPress={() => onZoom(ZOOM_STEP)} />
          <IconButton variant="ghost" icon="minus" label={t('zoomOut')} onPress={() => onZoom(1 / ZOOM_STEP)} />
        </>
      )}
      <IconButton variant="ghost" icon="maximize" label={t('fitView')} onPress={onFit} />
    </View>
  );
}
