import type { Schematic } from '@blinkbench/engine/circuit';
import { PartIcon } from '@blinkbench/mobile/components/features/circuit-canvas';
import { Button, Icon, Text } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { SHADOWS } from '@blinkbench/mobile/src/theme';
import type { ReactElement } from 'react';
import { View } from 'react-native';

interface EmptyCanvasProps {
  /** Omits the picture, where a panel takes part of the space. */
  isCompact: boolean;
  /** Undefined when the board is not among the allowed parts. */
  onAddBoard?: () => void;
  onOpenPalette: () => void;
}

function EmptyCanvas({ isCompact, onAddBoard, onOpenPalette }: EmptyCanvasProps): ReactElement {
  const { t } = useTranslation('circuitEditor');
  return (
    <View className="w-full max-w-[340px] items-center gap-2 px-4">
      {!isCompact && (
        <View className="mb-2 flex-row items-end gap-3 rounded-card border-2 border-dashed border-track px-6 py-5">
          <PartIcon type="uno" width={132} height={96} />
          <PartIcon type="led" width={26} height={52} />
        </View>
      )}
      <Text variant={isCompact ? 'heading' : 'title'} role="heading" aria-level={2} className="text-center">
        {t('empty.title')}
      </Text>
      {!isCompact && <Text className="mb-2 text-center text-muted">{t('empty.message')}</Text>}
      {onAddBoard && (
        <Button size={isCompact ? 'sm' : 'md'} icon="plus" label={t('empty.addBoard')} onPress={onAddBoard} />
      )}
      <Button
        size="sm"
        variant={onAddBoard ? 'link' : 'primary'}
        label={t('empty.openPalette')}
        onPress={onOpenPalette}
      />
    </View>
  );
}

interface CanvasHintsProps extends Omit<EmptyCanvasProps, 'isCompact'> {
  schematic: Schematic;
  isPaletteOpen: boolean;
  hasWiringHelp: boolean;
  bottomInset: number;
}

/** Shows the next action on a canvas that has no parts, or parts and no wires. */
export function CanvasHints({
  schematic,
  isPaletteOpen,
  hasWiringHelp,
  bottomInset,
  ...actions
}: CanvasHintsProps): ReactElement | null {
  const { t } = useTranslation('circuitEditor');
  if (schematic.components.length === 0) {
    return (
      <View
        className="absolute inset-x-0 top-0 items-center justify-center overflow-hidden"
        style={{ bottom: bottomInset }}
      >
        {isPaletteOpen ? (
          <View className="items-center gap-2 rounded-card border-2 border-dashed border-track px-8 py-6">
            <Icon name="move" color="muted" />
            <Text variant="caption">{t('empty.dropHint')}</Text>
          </View>
        ) : (
          <EmptyCanvas isCompact={bottomInset > 0} {...actions} />
        )}
      </View>
    );
  }
  if (schematic.components.length < 2 || schematic.wires.length > 0 || bottomInset > 0) return null;
  return (
    <View className="pointer-events-none absolute bottom-3 left-[64px] right-[64px] items-center">
      <View
        className="min-h-11 max-w-full flex-row items-center gap-2 rounded-tile border border-line bg-card px-3.5 py-1"
        style={SHADOWS.soft}
      >
        <Icon name="git-commit" size={16} color="accentInk" />
        <Text variant="caption" className="shrink text-ink">
          {t(hasWiringHelp ? 'connectTip' : 'wiringTip')}
        </Text>
      </View>
    </View>
  );
}
