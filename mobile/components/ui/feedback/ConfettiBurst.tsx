import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import ConfettiCannon from 'react-native-confetti-cannon';

export interface ConfettiBurstProps {
  count: number;
  colors: string[];
  onAnimationEnd: () => void;
}

export function ConfettiBurst(props: ConfettiBurstProps): ReactElement {
  const { width } = useWindowDimensions();
  return <ConfettiCannon fadeOut origin={{ x: width / 2, y: -20 }} {...props} />;
}
