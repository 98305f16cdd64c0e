import { describeBoardPins, type Component, type Schematic } from '@blinkbench/engine/circuit';
import {
  ARENA_NAMES,
  assignRole,
  bindRoles,
  createSceneState,
  getSceneModel,
  listFittingParts,
  SCENE_TYPES,
  type SceneSetup,
  type SceneType,
} from '@blinkbench/engine/scenes';
import { usePartName } from '@blinkbench/mobile/components/features/circuit-canvas';
import { BottomSheet, Button, Chip, Icon, SectionLabel, SpringPressable, Text } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { SceneStage } from './stage/SceneStage';
import { createStageStore } from './stage/stage-context';

const THUMBNAIL_SCALE = 0.25;

interface SetupProps {
  setup: SceneSetup;
  schematic: Schematic;
  onChange: (setup: SceneSetup | undefined) => void;
}

function SceneThumbnail({ type }: { type: SceneType }): ReactElement {
  const [store] = useState(() =>
    createStageStore(createSceneState({ type }, new Set(Object.keys(getSceneModel(type).roles)))),
  );
  return <SceneStage isThumbnail store={store} scale={THUMBNAIL_SCALE} />;
}

function SceneOption({
  type,
  isSelected,
  onPress,
}: {
  type?: SceneType;
  isSelected: boolean;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation('scenes');
  const name = t(`names.${type ?? 'none'}`);
  return (
    <SpringPressable
      role="radio"
      aria-label={name}
      aria-checked={isSelected}
      className={`w-[104px] items-center gap-1 rounded-panel border-2 p-1 ${isSelected ? 'border-accent-deep bg-accent-tint' : 'border-line'}`}
      onPress={onPress}
    >
      <View aria-hidden className="h-[75px] items-center justify-center">
        {type ? <SceneThumbnail type={type} /> : <Icon name="slash" size={28} color="muted" />}
      </View>
      <Text variant="label" className="text-center text-xs">
        {name}
      </Text>
    </SpringPressable>
  );
}

function RoleField({ role, setup, schematic, onChange }: SetupProps & { role: string }): ReactElement {
  const { t } = useTranslation('scenes');
  const formatName = usePartName();
  const { kind, isRequired } = getSceneModel(setup.type).roles[role];
  const parts = listFittingParts(kind, schematic);
  const binding = bindRoles(setup, schematic);

  function formatLabel(part: Component): string {
    const equalParts = parts.filter((other) => formatName(other) === formatName(part));
    const partName = formatName(part);
    if (equalParts.length === 1) return partName;
    const pinName = describeBoardPins(schematic).find(({ connections }) =>
      connections.some(({ componentId }) => componentId === part.id),
    )?.pinName;
    return pinName ? t('run:problems.partOnPin', { partName, pinName }) : `${partName} ${equalParts.indexOf(part) + 1}`;
  }

  return (
    <View role="group" aria-label={t(`roles.${role}`)} className="gap-1">
      <Text variant="label">{t(`roles.${role}`)}</Text>
      {parts.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {[...parts, undefined].map((part) => (
            <Chip
              key={part?.id ?? ''}
              label={part ? formatLabel(part) : t('sheet.noPart')}
              isSelected={binding.get(role) === part}
              onPress={() => onChange(assignRole(setup, binding, role, part))}
            />
          ))}
        </View>
      )}
      {!binding.has(role) && parts.every((part) => [...binding.values()].includes(part)) && (
        <Text variant="caption" className={isRequired ? 'text-warning-ink' : undefined}>
          {t(isRequired ? 'sheet.required' : 'sheet.optional', { part: t(`kinds.${kind}`) })}
        </Text>
      )}
    </View>
  );
}

function ArenaField({ setup: { type, roles, arena }, onChange }: SetupProps): ReactElement {
  const { t } = useTranslation('scenes');
  return (
    <View role="group" aria-label={t('sheet.arena')}>
      <SectionLabel title={t('sheet.arena')} />
      <View className="flex-row flex-wrap gap-2 pt-1">
        {ARENA_NAMES.map((name) => (
          <Chip
            key={name}
            label={t(`arenas.${name}`)}
            isSelected={name === (arena ?? ARENA_NAMES[0])}
            onPress={() => onChange({ type, arena: name, ...(roles && { roles }) })}
          />
        ))}
      </View>
    </View>
  );
}

interface SceneSheetProps extends Omit<SetupProps, 'setup'> {
  setup: SceneSetup | undefined;
  /** A task sets the scene and its arena, and leaves only the roles to choose. */
  isSceneFixed: boolean;
  onClose: () => void;
}

/** Chooses a circuit's scene, and the part for each of its roles. Each choice applies at once. */
export function SceneSheet({ setup, isSceneFixed, onClose, ...props }: SceneSheetProps): ReactElement {
  const { t } = useTranslation('scenes');
  const { onChange } = props;

  function resetInputs({ inputs: _inputs, ...otherFields }: SceneSetup): void {
    onChange(otherFields);
  }

  return (
    <BottomSheet isOpen title={t('views.scene')} subtitle={t('sheet.subtitle')} onClose={onClose}>
      {!isSceneFixed && (
        <View role="radiogroup" aria-label={t('views.scene')} className="flex-row flex-wrap justify-center gap-2">
          {[...SCENE_TYPES, undefined].map((type) => (
            <SceneOption
              key={type ?? ''}
              type={type}
              isSelected={type === setup?.type}
              onPress={() => type !== setup?.type && onChange(type && { type })}
            />
          ))}
        </View>
      )}
      {setup && (
        <>
          {setup.type === 'rover' && !isSceneFixed && <ArenaField setup={setup} {...props} />}
          {setup.inputs && (
            <Button
              variant="tint"
              size="sm"
              icon="rotate-ccw"
              label={t('sheet.reset')}
              onPress={() => resetInputs(setup)}
            />
          )}
          <SectionLabel title={t('sheet.roles')} />
          {Object.keys(getSceneModel(setup.type).roles).map((role) => (
            <RoleField key={role} role={role} setup={setup} {...props} />
          ))}
        </>
      )}
    </BottomSheet>
  );
}
