// The library requires the native driver, which browsers lack. The compositor runs this CSS animation.
import '../motion.css';

import { useState, type CSSProperties, type ReactElement } from 'react';

import type { ConfettiBurstProps } from './ConfettiBurst';

function createParticleStyle(backgroundColor: string): CSSProperties & Record<`--${string}`, string> {
  return {
    backgroundColor,
    '--peak-x': `${Math.random() * 100 - 50}vw`,
    '--peak-y': `${-60 - Math.random() * 40}vh`,
    '--rotation': `${Math.random()} ${Math.random()} 0.5 ${3 + Math.random() * 5}turn`,
  };
}

export function ConfettiBurst({ count, colors, onAnimationEnd }: ConfettiBurstProps): ReactElement {
  const [particleStyles] = useState(() =>
    Array.from({ length: count }, (_, index) => createParticleStyle(colors[index % colors.length])),
  );
  return (
    <div onAnimationEnd={onAnimationEnd}>
      {particleStyles.map((style, index) => (
        <div key={index} className="motion-confetti" style={style} />
      ))}
    </div>
  );
}
