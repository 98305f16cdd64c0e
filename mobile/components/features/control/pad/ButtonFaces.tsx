import { GradientFill, Icon, IconBadge, Text } from '@blinkbench/mobile/components/ui';
import { mergeClasses } from '@blinkbench/mobile/src/lib/class-names';
import { SHADOWS } from '@blinkbench/mobile/src/theme';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ActionId, ButtonId, DirectionId } from '../layouts/controls';

const DIRECTION_CORNER_CLASSES: Record<DirectionId, string> = {
  up: 'rounded-t-panel',
  down: 'rounded-b-panel',
  left: 'rounded-l-panel',
  right: 'rounded-r-panel',
};

const ACTION_FACES: Record<ActionId, { letter: string; colorClass: string }> = {
  buttonA: { letter: 'A', colorClass: 'bg-pad-amber' },
  buttonB: { letter: 'B', colorClass: 'bg-pad-rose' },
  buttonC: { letter: 'C', colorClass: 'bg-pad-violet' },
  buttonD: { letter: 'D', colorClass: 'bg-pad-sky' },
};

function DirectionFace({ id, isHeld }: { id: DirectionId; isHeld: boolean }): ReactElement {
  return (
    <View
      className={mergeClasses(
        'pointer-events-none flex-1 items-center justify-center overflow-hidden',
        DIRECTION_CORNER_CLASSES[id],
      )}
      style={isHeld && SHADOWS.accent}
    >
      {isHeld && <GradientFill from="accentSoft" to="accent" direction="vertical" radius={0} />}
      <Icon name={`chevron-${id}`} size={28} color={isHeld ? 'black' : 'white'} />
    </View>
  );
}

function ActionFace({ id, isHeld }: { id: ActionId; isHeld: boolean }): ReactElement {
  const { letter, colorClass } = ACTION_FACES[id];
  return (
    <View
      className={mergeClasses('pointer-events-none flex-1 overflow-hidden rounded-full', colorClass)}
      style={{ transform: [{ scale: isHeld ? 0.9 : 1 }] }}
    >
      <View className="flex-1 bg-black/20 pb-1">
        <View className={mergeClasses('flex-1 items-center justify-center rounded-full', !isHeld && colorClass)}>
          <Text maxFontSizeMultiplier={1.2} className="font-extrabold text-xl text-black">
            {letter}
          </Text>
        </View>
      </View>
    </View>
  );
}

function isActionId(id: ButtonId): id is ActionId {
  return id in ACTION_FACES;
}

export function ButtonFace({ id, isHeld }: { id: ButtonId; isHeld: boolean }): ReactElement {
  return isActionId(id) ? <ActionFace id={id} isHeld={isHeld} /> : <DirectionFace id={id} isHeld={isHeld} />;
}

/** A decorative picture of a button. */
export function ButtonIcon({ id }: { id: ButtonId }): ReactElement {
  return (
    <View aria-hidden className="h-11 w-11">
      {isActionId(id) ? <ActionFace id={id} isHeld={false} /> : <IconBadge icon={`arrow-${id}`} size={44} />}
    </View>
  );
}
