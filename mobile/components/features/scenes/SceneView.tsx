import type { Component, Rect, Schematic } from '@blinkbench/engine/circuit';
import { bindRoles, listMissingRoles, type RoleBinding } from '@blinkbench/engine/scenes';
import {
  EnlargedDrawing,
  findDisplayRect,
  MeasuredView,
  ToolColumn,
  usePartName,
} from '@blinkbench/mobile/components/features/circuit-canvas';
import { Banner } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { getSceneLayout, READOUT_ROW_HEIGHT } from './scene-layout';
import { ReadoutChips, SceneDescription } from './SceneReadouts';
import { SceneStage } from './stage/SceneStage';
import { useSceneStage, type SceneSource } from './useSceneStage';

const MAX_DISPLAY_COUNT = 2;

interface SceneViewProps extends SceneSource {
  schematic: Schematic;
  /** Omits the circuit's displays, which are otherwise drawn next to the stage during a run. */
  isCircuitVisible?: boolean;
  /** Nothing in the scene can be dragged. */
  isLocked?: boolean;
  /** Icon buttons in a column at the left edge. */
  tools?: ReactNode;
  /** An icon button after the readouts. */
  trailing?: ReactNode;
}

/** A display that has a role, such as pixels as the lamp, is part of the picture already. */
function listDisplays({ components }: Schematic, binding: RoleBinding): { component: Component; rect: Rect }[] {
  const boundComponents = [...binding.values()];
  return components
    .flatMap((component) => {
      const rect = findDisplayRect(component);
      return rect && !boundComponents.includes(component) ? { component, rect } : [];
    })
    .slice(0, MAX_DISPLAY_COUNT);
}

function SceneContent({
  schematic,
  isCircuitVisible,
  isLocked,
  tools,
  trailing,
  ...source
}: SceneViewProps): ReactElement {
  const { t } = useTranslation('scenes');
  const { setup } = source;
  const binding = bindRoles(setup, schematic);
  const missingRoles = listMissingRoles(setup, binding).map((role) => t(`roles.${role}`));
  const { store, actions } = useSceneStage(source, binding);
  const formatPartName = usePartName();
  const isLive = useStore(store, (state) => state.isLive);
  const displays = isLive && !isCircuitVisible ? listDisplays(schematic, binding) : [];
  return (
    <View className="flex-1 flex-row bg-canvas">
      {tools && <ToolColumn>{tools}</ToolColumn>}
      <MeasuredView role="group" aria-label={t(`names.${setup.type}`)} className="flex-1">
        {(size) => {
          const hasBanner = missingRoles.length > 0;
          const contents = { displays: displays.map(({ rect }) => rect), hasButton: Boolean(trailing), hasBanner };
          const { isStacked, stageScale, columnWidth, displaySizes, chipCount } = getSceneLayout(size, contents);
          const displayViews = displays.length > 0 && (
            <View className={`items-center gap-2 ${isStacked ? 'mb-2 flex-row' : 'w-full'}`}>
              {displays.map(({ component, rect }, index) => (
                <View
                  key={component.id}
                  role="group"
                  aria-label={formatPartName(component)}
                  style={displaySizes[index]}
                >
                  <EnlargedDrawing
                    component={component}
                    live={source.controller}
                    closeUp={{ rect }}
                    size={displaySizes[index]}
                  />
                </View>
              ))}
            </View>
          );
          return (
            <View
              className={`absolute inset-0 items-center justify-center web:contain-strict ${isStacked ? 'pt-2' : 'flex-row pl-1'}`}
            >
              {isStacked && displayViews}
              <SceneStage store={store} scale={stageScale} actions={isLocked ? undefined : actions}>
                <SceneDescription store={store} />
              </SceneStage>
              <View
                className={`flex-row items-center justify-center gap-1.5 ${isStacked ? 'self-stretch px-2' : 'flex-wrap px-1'}`}
                style={isStacked ? { minHeight: READOUT_ROW_HEIGHT } : { width: columnWidth }}
              >
                {!isStacked && displayViews}
                {hasBanner ? (
                  <Banner
                    tone="warning"
                    className="max-w-[480px] flex-1 py-0.5"
                    message={t('missing', { roles: missingRoles.join(', ') })}
                  />
                ) : (
                  <ReadoutChips store={store} binding={binding} maxCount={chipCount} />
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
