import { useTheme, type ColorName } from '@blinkbench/mobile/src/theme';
import Feather from '@expo/vector-icons/Feather';
import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactElement } from 'react';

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

/** A decorative glyph. The control around it carries the accessible name. */
export const Icon = memo(function Icon({ name, size = 20, color = 'ink' }: IconProps): ReactElement {
  const glyphProps = { size, color: useTheme().colors[color], 'aria-hidden': true };
  if (isFeatherName(name)) return <Feather name={name} {...glyphProps} />;
  return <Ionicons name={name.slice(IONICON_PREFIX.length) as IoniconName} {...glyphProps} />;
});
