import { useTheme, type ColorName } from '@blinkbench/mobile/src/theme';
import Feather from '@expo/vector-icons/Feather';
import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { Text } from 'react-native';

type FeatherName = keyof typeof Feather.glyphMap;
type IoniconName = keyof typeof Ionicons.glyphMap;

const IONICON_PREFIX = 'ion:';

/** A Feather name, or an Ionicons name after `ion:` for a filled shape. */
export type IconName = FeatherName | `ion:${IoniconName}`;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

function isFeatherName(name: IconName): name is FeatherName {
  return !name.startsWith(IONICON_PREFIX);
}

/** A decorative glyph. The control around it carries the accessible name. The app loads both fonts at start. */
export function Icon({ name, size = 20, color = 'ink' }: IconProps): ReactElement {
  const { colors } = useTheme();
  const [iconSet, codePoint] = isFeatherName(name)
    ? [Feather, Feather.glyphMap[name]]
    : [Ionicons, Ionicons.glyphMap[name.slice(IONICON_PREFIX.length) as IoniconName]];
  return (
    <Text
      aria-hidden
      cssInterop={false}
      allowFontScaling={false}
      selectable={false}
      style={{ fontFamily: iconSet.getFontFamily(), fontSize: size, color: colors[color] }}
    >
      {String.fromCodePoint(Number(codePoint))}
    </Text>
  );
}
