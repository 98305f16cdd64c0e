import type { Schematic } from '@blinkbench/engine/circuit';
import { bindRoles, listMissingRoles } from '@blinkbench/engine/scenes';
import { MeasuredView } from '@blinkbench/mobile/components/features/circuit-canvas';
import { Banner } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { SHADOWS } from '@blinkbench/mobile/src/theme';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { ReadoutChips, SceneDescription } from './SceneReadouts';
import { SceneStage } from './stage/SceneStage';
import { STAGE_HEIGHT, STAGE_WIDTH } from './stage/stage-context';
import { useSceneStage, type SceneSource } from './useSceneStage';

const PADDING = 8;
const READOUT_ROW_HEIGHT = 44;
const READOUT_COLUMN_WIDTH = 120;

interface SceneViewProps extends SceneSource {
  schematic: Schematic;
  /** Nothing in the scene can be dragged. */
  isLocked?: boolean;
  /** Icon buttons in a column at the left edge. */
  tools?: ReactNode;
  /** An icon button after the readouts. */
  trailing?: ReactNode;
}

function SceneContent({ schematic, isLocked, tools, trailing, ...source }: SceneViewProps): ReactElement {
  const { t } = useTranslation('scenes');
  const { setup } = source;
  const binding = bindRoles(setup, schematic);
  const missingRoles = listMissingRoles(setup, binding).map((role) => t(`roles.${role}`));
  const { store, actions } = useSceneStage(source, binding);
  return (
    <View className="flex-1 flex-row bg-canvas">
      {tools && (
        <View className="mb-3 ml-3 self-end rounded-full border border-line bg-card" style={SHADOWS.soft}>
          {tools}
        </View>
      )}
      <MeasuredView role="group" aria-label={t(`names.${setup.type}`)} className="flex-1">
        {({ width, height }) => {
          const getScale = (usedWidth: number, usedHeight: number): number =>
            Math.max(
              0.1,
              Math.min((width - PADDING - usedWidth) / STAGE_WIDTH, (height - PADDING - usedHeight) / STAGE_HEIGHT),
            );
          const [stackedScale, sideScale] = [
            getScale(PADDING, READOUT_ROW_HEIGHT),
            getScale(READOUT_COLUMN_WIDTH, PADDING),
          ];
          const isStacked = stackedScale >= sideScale || missingRoles.length > 0;
          return (
            <View className={`absolute inset-0 items-center justify-center ${isStacked ? 'pt-2' : 'flex-row pl-1'}`}>
              <SceneStage
                store={store}
                scale={isStacked ? stackedScale : sideScale}
                actions={isLocked ? undefined : actions}
              >
                <SceneDescription store={store} />
              </SceneStage>
              <View
                className={`flex-row items-center justify-center gap-1.5 ${isStacked ? 'self-stretch px-2' : 'flex-wrap px-1'}`}
                style={isStacked ? { minHeight: READOUT_ROW_HEIGHT } : { width: READOUT_COLUMN_WIDTH }}
              >
                {missingRoles.length > 0 ? (
                  <Banner
                    tone="warning"
                    className="max-w-[480px] flex-1 py-0.5"
                    message={t('missing', { roles: missingRoles.join(', ') })}
                  />
                ) : (
                  <ReadoutChips
                    store={store}
                    binding={binding}
                    rowWidth={isStacked ? width - 2 * PADDING - (trailing ? READOUT_ROW_HEIGHT : 0) : undefined}
                  />
                )}
                {trailing}
              </View>
            </View>
          );
        }}
      </MeasuredView>
    </View>
  );
}

/** A circuit's scene, at rest or live, with its readouts. It fills its parent. */
export function SceneView(props: SceneViewProps): ReactElement {
  return <SceneContent key={props.setup.type} {...props} />;
}
