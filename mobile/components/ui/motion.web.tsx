// Browsers have no native driver, so Animated would render on every frame. The compositor runs these CSS animations.
import './motion.css';

import { vars } from 'nativewind';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { FadeInProps, MotionProps, SlideProps } from './motion';

export function FadeIn({ offsetY = 12, style, children }: FadeInProps): ReactElement {
  return (
    <View className="motion-fade-in" style={[style, vars({ '--fade-offset': `${offsetY}px` })]}>
      {children}
    </View>
  );
}

export function Slide({ index, style, children }: SlideProps): ReactElement {
  return (
    <View className="motion-slide" style={[style, { transform: [{ translateX: `${index * 100}%` }] }]}>
      {children}
    </View>
  );
}

export function Pulse({ style }: MotionProps): ReactElement {
  return <View className="motion-pulse opacity-0" style={style} />;
}
