import { transformPoint, type Component } from '@blinkbench/engine/circuit';
import { G } from 'react-native-svg';
import { Fragment, type ReactElement } from 'react';

import { getPartDrawing } from '../drawings/part-drawings';

interface LiveProps {
  /** Omits the sprites, which `PartSprites` draws during a run. */
  isLive?: boolean;
}

/** The unrotated drawing, which does not depend on the part's position. */
export function PartArtwork({ type, props, isLive }: Pick<Component, 'type' | 'props'> & LiveProps): ReactElement {
  const { body, sprites } = getPartDrawing({ type, props });
  return (
    <>
      {body}
      {!isLive &&
        sprites?.map(({ isLiveOnly, content }, index) => <Fragment key={index}>{!isLiveOnly && content}</Fragment>)}
    </>
  );
}

export function PartShape({ component, isLive }: { component: Component } & LiveProps): ReactElement {
  const origin = transformPoint(component, { x: 0, y: 0 });
  // Most parts look the same during a run, so Run and Stop do not render their artwork.
  const omitsSprites = Boolean(
    isLive && getPartDrawing(component).sprites?.some(({ isLiveOnly, content }) => content && !isLiveOnly),
  );
  return (
    <G transform={`translate(${origin.x} ${origin.y}) rotate(${component.props.rotation ?? 0})`}>
      <PartArtwork type={component.type} props={component.props} isLive={omitsSprites} />
    </G>
  );
}
