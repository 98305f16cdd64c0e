import { getRectCenter, LABEL_FONT_SIZE, type PartLabel } from '@blinkbench/engine/layout';
import { FONT_FAMILIES } from '@blinkbench/mobile/src/theme';
import { Fragment, use, type ReactElement } from 'react';
import { G, Rect, Text } from 'react-native-svg';

import { MATERIALS } from '../drawings/materials';
import { LabelVisibilityContext, Stroke } from '../drawings/primitives';

const BASELINE_OFFSET = 0.35 * LABEL_FONT_SIZE;

/** The names that the user gave to parts, as paper tags. */
export function PartLabels({ labels }: { labels: readonly PartLabel[] }): ReactElement | null {
  if (!use(LabelVisibilityContext) || labels.length === 0) return null;
  const centers = labels.map(({ rect }) => getRectCenter(rect));
  const leaders = labels.map(({ anchor }, index) => `M${anchor.x} ${anchor.y}L${centers[index].x} ${centers[index].y}`);
  return (
    <G fontFamily={FONT_FAMILIES.semibold} fontSize={LABEL_FONT_SIZE}>
      <Stroke d={leaders.join('')} stroke={MATERIALS.metalDark} strokeWidth={1} />
      {labels.map(({ componentId, text, rect }, index) => (
        <Fragment key={componentId}>
          <Rect {...rect} rx={rect.height / 2} fill={MATERIALS.white} stroke={MATERIALS.metal} />
          <Text x={centers[index].x} y={centers[index].y + BASELINE_OFFSET} textAnchor="middle" fill={MATERIALS.tagInk}>
            {text}
          </Text>
        </Fragment>
      ))}
    </G>
  );
}
