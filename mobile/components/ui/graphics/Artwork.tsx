import AppIcon from '@blinkbench/mobile/assets/artwork/app-icon.svg';
import RobotCheer from '@blinkbench/mobile/assets/artwork/robot-cheer.svg';
import RobotPuzzled from '@blinkbench/mobile/assets/artwork/robot-puzzled.svg';
import Robot from '@blinkbench/mobile/assets/artwork/robot.svg';
import { mergeClasses } from '@blinkbench/mobile/src/lib/class-names';
import type { FC, ReactElement } from 'react';
import { View } from 'react-native';
import type { SvgProps } from 'react-native-svg';

import { Deferred } from '../containers/Deferred';

const MASCOT_SOURCES = { happy: Robot, cheering: RobotCheer, puzzled: RobotPuzzled };

export type MascotMood = keyof typeof MASCOT_SOURCES;

interface ArtworkProps {
  /** An imported `.svg` file. */
  source: FC<SvgProps>;
  fit?: 'contain' | 'cover';
  /** Draws it after the screen, as an image would load. */
  isDeferred?: boolean;
  /** Gives the size of the box that the drawing fills. */
  className: string;
}

/** A decorative drawing, hidden from screen readers. */
export function Artwork({ source: Drawing, fit = 'contain', isDeferred, className }: ArtworkProps): ReactElement {
  const drawing = (
    <View className="absolute inset-0">
      <Drawing width="100%" height="100%" preserveAspectRatio={fit === 'cover' ? 'xMidYMid slice' : 'xMidYMid meet'} />
    </View>
  );
  return (
    <View aria-hidden className={mergeClasses('overflow-hidden', className)}>
      {isDeferred ? <Deferred>{drawing}</Deferred> : drawing}
    </View>
  );
}

interface MascotProps extends Pick<ArtworkProps, 'isDeferred' | 'className'> {
  mood?: MascotMood;
}

export function Mascot({ mood = 'happy', ...artworkProps }: MascotProps): ReactElement {
  return <Artwork source={MASCOT_SOURCES[mood]} {...artworkProps} />;
}

export function AppLogo(): ReactElement {
  return <Artwork source={AppIcon} className="h-9 w-9 rounded-xl" />;
}
