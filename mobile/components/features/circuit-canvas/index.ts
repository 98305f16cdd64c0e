export { CircuitCanvas, type CircuitCanvasProps } from './CircuitCanvas';
export { CircuitThumbnail } from './CircuitThumbnail';
export { LED_MATERIALS, WIRE_MATERIALS } from './drawings/materials';
export { FocusGroup } from './focus/FocusGroup';
export { isFocusInGroup } from './focus/group-keys';
export { MeasuredView } from './MeasuredView';
export { PartIcon } from './PartIcon';
export { getBoardPinLabel } from './pin-labels';
export type {
  CanvasGestureHandlers,
  CanvasHighlight,
  CanvasInteraction,
  CanvasPreview,
  CanvasTouch,
  CircuitCanvasHandle,
  LiveCircuit,
} from './types';
export { usePartName } from './usePartText';
export { useSchematicLayout } from './useSchematicLayout';
export { DRAWN_PART_TYPES } from './drawings/part-drawings';
