export { CircuitCanvas, type CircuitCanvasProps } from './CircuitCanvas';
export { CircuitDrawing, CircuitThumbnail } from './CircuitThumbnail';
export { createDragGesture } from './controls/control-gestures';
export { HoldControl } from './controls/HoldControl';
export { LED_MATERIALS, WIRE_MATERIALS } from './drawings/materials';
export { findDisplayRect, listPartBands } from './drawings/part-drawings';
export { FocusGroup } from './focus/FocusGroup';
export { isFocusInGroup } from './focus/group-keys';
export { InputField } from './inputs/InputField';
export { getKeyGridHeight } from './inputs/KeyGrid';
export { isKeysInput, isOperatedByTap, listOperableInputs } from './inputs/part-inputs';
export { EnlargedDrawing, hasCloseUp, PartCloseUp } from './inputs/PartCloseUp';
export { MeasuredView } from './MeasuredView';
export { PartIcon } from './PartIcon';
export { getBoardPinLabel } from './pin-labels';
export { ToolColumn } from './ToolColumn';
export type {
  CanvasGestureHandlers,
  CanvasHighlight,
  CanvasInteraction,
  CanvasPreviewState,
  CanvasTouch,
  CircuitCanvasHandle,
  LiveCircuit,
} from './types';
export { usePartName, usePartText } from './usePartText';
export { useSchematicLayout } from './useSchematicLayout';
export { drawCircuitPicture, drawDisplayPicture, type StillPicture } from './still-pictures';
