import type { Component, Size } from '@blinkbench/engine/circuit';
import { convertToScreenRect, expandRect, fitViewport } from '@blinkbench/engine/layout';
import { mergeClasses } from '@blinkbench/mobile/src/lib/class-names';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View, type ViewStyle } from 'react-native';

import { getRectStyle } from '../controls/control-props';
import { HoldControl } from '../controls/HoldControl';
import type { CloseUp } from '../drawings/part-drawing';
import { getPartDrawing } from '../drawings/part-drawings';
import { FocusGroup } from '../focus/FocusGroup';
import { MeasuredView } from '../MeasuredView';
import { PartArtwork } from '../scene/PartShape';
import { PartSprites } from '../sprites/PartSprites';
import { ResolutionContext, SvgRegion } from '../sprites/SvgRegion';
import type { LiveCircuit } from '../types';
import { usePartReadout } from '../usePartState';
import { usePartText } from '../usePartText';
import { InputField } from './InputField';
import { useKeyLabel } from './KeyGrid';
import { isKeysInput, listKeyNames, listOperableInputs, setKeyHeld } from './part-inputs';

const KEY_SIZE_PX = 45;
/** Half the gap between two keys, in canvas units. */
const KEY_MARGIN = 2;
const MAX_DISPLAY_HEIGHT_PX = 220;
/** Taller keys would cover the circuit, so they are shown as a compact grid. */
const MAX_KEYS_HEIGHT_FRACTION = 0.45;

interface PartCloseUpProps {
  component: Component;
  live: LiveCircuit;
}

/** Whether a running part has a display, keys, or inputs that its control on the canvas does not offer one by one. */
export function hasCloseUp(component: Component): boolean {
  const { closeUp, control } = getPartDrawing(component);
  return closeUp !== undefined || listOperableInputs(component).length > (control ? 1 : 0);
}

function Key({
  label,
  style,
  onHeldChange,
}: {
  label: string;
  style: ViewStyle;
  onHeldChange: (isHeld: boolean) => void;
}): ReactElement {
  const [isDown, setIsDown] = useState(false);
  return (
    <HoldControl
      aria-label={label}
      className={mergeClasses('rounded-xl', isDown ? 'bg-white/40' : 'bg-transparent')}
      style={style}
      onHeldChange={(isHeld) => {
        setIsDown(isHeld);
        onHeldChange(isHeld);
      }}
    />
  );
}

/** Draws the region `closeUp.rect` of a running part, fitted to a parent of `size`. */
export function EnlargedDrawing({
  component,
  live,
  closeUp,
  size,
}: PartCloseUpProps & { closeUp: CloseUp; size: Size }): ReactElement {
  const formatKeyLabel = useKeyLabel();
  const { formatName, formatState } = usePartText();
  const stateText = usePartReadout(live, component.id, formatState);
  const { rect, content, keyRects } = closeUp;
  const viewport = fitViewport(rect, { x: 0, y: 0, ...size }, Infinity);
  const transform = [{ scale: viewport.scale }, { translateX: -rect.x }, { translateY: -rect.y }];
  const keysInput = listOperableInputs(component).find(isKeysInput);
  return (
    <>
      <View
        accessible
        role="img"
        aria-label={stateText ?? formatName(component)}
        className="overflow-hidden rounded-lg"
        style={getRectStyle(convertToScreenRect(viewport, rect))}
      >
        <View className="pointer-events-none absolute" style={{ transform }}>
          <ResolutionContext value={viewport.scale}>
            <SvgRegion rect={rect}>
              {content ?? <PartArtwork isLive type={component.type} props={component.props} />}
            </SvgRegion>
            {!content && (
              <PartSprites
                components={[{ ...component, x: 0, y: 0, props: { ...component.props, rotation: 0 } }]}
                live={live}
              />
            )}
          </ResolutionContext>
        </View>
      </View>
      {keysInput && keyRects && (
        <FocusGroup className="absolute inset-0" hintClassName="right-0 top-0">
          {listKeyNames(keysInput).map((keyName, index) => (
            <Key
              key={keyName}
              label={formatKeyLabel(keyName)}
              style={getRectStyle(convertToScreenRect(viewport, expandRect(keyRects[index], KEY_MARGIN)))}
              onHeldChange={(isHeld) => setKeyHeld(live, component.id, keysInput, keyName, isHeld)}
            />
          ))}
        </FocusGroup>
      )}
    </>
  );
}

/** Returns 0 for a drawing with no keys. */
function getKeysHeightPx({ rect, keyRects }: CloseUp): number {
  return keyRects ? (rect.height * KEY_SIZE_PX) / (keyRects[0].height + 2 * KEY_MARGIN) : 0;
}

function getCloseUpStyle(closeUp: CloseUp): ViewStyle {
  if (closeUp.keyRects) return { height: getKeysHeightPx(closeUp) };
  const aspectRatio = closeUp.rect.width / closeUp.rect.height;
  return { aspectRatio, maxWidth: MAX_DISPLAY_HEIGHT_PX * aspectRatio };
}

/** A running part at a size that can be read and operated, and a field for each of its other inputs. */
export function PartCloseUp({ component, live }: PartCloseUpProps): ReactElement {
  const { closeUp } = getPartDrawing(component);
  const { height } = useWindowDimensions();
  const isDrawn = closeUp !== undefined && getKeysHeightPx(closeUp) <= height * MAX_KEYS_HEIGHT_FRACTION;
  return (
    <>
      {isDrawn && (
        <MeasuredView className="w-full shrink self-center" style={getCloseUpStyle(closeUp)}>
          {(size) => <EnlargedDrawing component={component} live={live} closeUp={closeUp} size={size} />}
        </MeasuredView>
      )}
      {listOperableInputs(component)
        .filter((input) => !isDrawn || !isKeysInput(input))
        .map((input) => (
          <InputField key={input.name} component={component} live={live} input={input} />
        ))}
    </>
  );
}
