import type { SceneState, SceneType } from '@blinkbench/engine/scenes';
import { Text } from '@blinkbench/mobile/components/ui';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Sprite, type SpriteProps } from './Sprite';
import { useSceneReadout, useStage } from './stage-context';

interface BubbleProps<Type extends SceneType> extends Pick<SpriteProps<Type>, 'getPose'> {
  getText: (state: SceneState<Type>) => string;
}

function BubbleText<Type extends SceneType>({ getText }: Pick<BubbleProps<Type>, 'getText'>): string {
  return useSceneReadout(getText);
}

/** A short text, centred on its pose. */
export function Bubble<Type extends SceneType>({ getPose, getText }: BubbleProps<Type>): ReactElement | null {
  if (useStage().isThumbnail) return null;
  return (
    <Sprite getPose={getPose}>
      <View
        aria-hidden
        className="pointer-events-none absolute -left-10 -top-3 h-6 w-20 items-center web:will-change-transform web:contain-strict"
      >
        <View className="h-6 justify-center rounded-full bg-black px-2">
          <Text maxFontSizeMultiplier={1} className="font-bold text-xs text-white">
            <BubbleText getText={getText} />
          </Text>
        </View>
      </View>
    </Sprite>
  );
}
