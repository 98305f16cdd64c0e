import { getPartDefinition, type Point } from '../../parts';
import { snapPointToGrid } from '../geometry';
import { findComponent, type Component, type ComponentProps, type PartType, type Schematic } from '../schematic';
import { createUniqueId } from './edit-result';

/** Creates a part with an id that `schematic` does not use, and with defaults for the props that `props` omits. */
export function createComponent(
  schematic: Schematic,
  type: PartType,
  position: Point,
  props: ComponentProps,
): Component {
  const { idPrefix, defaultProps } = getPartDefinition(type);
  const id =
    type === 'uno' && !findComponent(schematic, idPrefix) ? idPrefix : createUniqueId(idPrefix, schematic.components);
  return { id, type, ...snapPointToGrid(position), props: { ...defaultProps, ...props } };
}
