import type { CircuitChallenge } from '@blinkbench/contracts/content';
import { SvgMarkup } from '@blinkbench/mobile/components/features/svg-markup';
import { Icon } from '@blinkbench/mobile/components/ui';
import type { ReactElement } from 'react';
import { View } from 'react-native';

const TASK_STYLES = {
  build: { icon: 'cpu', tileClass: 'bg-tile-sky', color: 'infoInk' },
  code: { icon: 'code', tileClass: 'bg-tile-violet', color: 'violetInk' },
  fault: { icon: 'search', tileClass: 'bg-tile-amber', color: 'warningInk' },
} as const;

/** The challenge's own picture, or else the symbol of its task. */
export function ChallengeIcon({ challenge: { iconSvg, task } }: { challenge: CircuitChallenge }): ReactElement {
  const { icon, tileClass, color } = TASK_STYLES[task];
  return (
    <View className={`h-[44px] w-[44px] items-center justify-center overflow-hidden rounded-[14px] ${tileClass}`}>
      {iconSvg ? <SvgMarkup markup={iconSvg} /> : <Icon name={icon} size={20} color={color} />}
    </View>
  );
}
