import { getRectCenter, zoomViewport } from '@blinkbench/engine/layout';
import { IconButton } from '@blinkbench/mobile/components/ui';
import { useIsWideLayout } from '@blinkbench/mobile/src/hooks/useIsWideLayout';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import type { ReactElement, ReactNode } from 'react';
import useLatestCallback from 'use-latest-callback';

import { ToolColumn } from '../ToolColumn';
import { getVisibleArea, type Framing } from './framing';
import type { ViewportController } from './viewport-controller';

const ZOOM_STEP = 1.3;

export function ViewButtons({
  controller,
  framing,
  tools,
}: {
  controller: ViewportController;
  framing: Framing;
  tools?: ReactNode;
}): ReactElement | null {
  const { t } = useTranslation('circuitCanvas');
  const isWideLayout = useIsWideLayout();
  const fitView = useLatestCallback(() => controller.fitView(framing));
  const zoomView = useLatestCallback((factor: number) =>
    controller.animateTo(zoomViewport(controller.target, getRectCenter(getVisibleArea(framing)), factor), true),
  );
  // On a phone, the host's tools include the fit button during a run.
  const hasFitButton = !framing.isLive || isWideLayout;
  if (framing.isFigure || !(tools || (framing.layout.bounds && hasFitButton))) return null;
  return (
    <ToolColumn style={{ position: 'absolute', left: 0, top: 0, bottom: framing.bottomInset }}>
      {tools}
      {isWideLayout && (
        <>
          <IconButton variant="ghost" icon="plus" label={t('zoomIn')} onPress={() => zoomView(ZOOM_STEP)} />
          <IconButton variant="ghost" icon="minus" label={t('zoomOut')} onPress={() => zoomView(1 / ZOOM_STEP)} />
        </>
      )}
      {hasFitButton && <IconButton variant="ghost" icon="maximize" label={t('fitView')} onPress={fitView} />}
    </ToolColumn>
  );
}
