import { THEME_COLORS } from '@blinkbench/mobile/src/theme';
import { useDeferredValue, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { encode } from 'uqr';

/** The capacity of version 40 at error correction level L, in ISO/IEC 18004. */
export const MAX_QR_BYTE_COUNT = 2953;
const QUIET_ZONE_MODULE_COUNT = 4;

function QrModules({ text }: { text: string }): ReactElement {
  const { data, size } = encode(text, { ecc: 'L', border: QUIET_ZONE_MODULE_COUNT });
  const pathData = data.map((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')).join('')).join('');
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${size} ${size}`}>
      <Path d={pathData} fill={THEME_COLORS.light.black} />
    </Svg>
  );
}

/** A square as wide as its parent, black on white in both themes. It is encoded after its sheet has opened. */
export function QrCode({ text, label }: { text: string; label: string }): ReactElement {
  const deferredText = useDeferredValue(text, '');
  return (
    <View accessible role="img" aria-label={label} className="aspect-square w-full rounded-lg bg-white">
      {deferredText !== '' && <QrModules text={deferredText} />}
    </View>
  );
}
