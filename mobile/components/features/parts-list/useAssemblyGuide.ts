import {
  findComponent,
  findPluggedLegs,
  findSocketWires,
  getComponentDefinition,
  getPartProps,
  parsePinId,
  type Component,
  type PinId,
  type PropValue,
  type Schematic,
} from '@blinkbench/engine/circuit';
import type { WireColor } from '@blinkbench/engine/layout';
import { capitalizeText } from '@blinkbench/engine/utilities';
import { listPartBands, usePartText, useSchematicLayout } from '@blinkbench/mobile/components/features/circuit-canvas';
import { usePinText } from '@blinkbench/mobile/components/features/circuit-editor';
import { useTranslation } from '@blinkbench/mobile/src/i18n';

interface PartGroup {
  /** The first of the equal parts. */
  component: Component;
  name: string;
  count: number;
  /** A resistor's colours, such as "red, red, brown, gold". */
  bands?: string;
}

export interface AssemblyInstruction {
  title: string;
  details: string[];
  /** Absent for a part that is plugged into the breadboard. */
  wireColor?: WireColor;
}

interface AssemblyGuide {
  partGroups: PartGroup[];
  jumperCount: number;
  /** The parts to plug in, and then the wires. */
  instructions: AssemblyInstruction[];
}

/** Returns, in the user's language, what is needed to build `schematic` for real. */
export function useAssemblyGuide(schematic: Schematic): AssemblyGuide {
  const { t } = useTranslation('partsList');
  const { formatKind, formatProp } = usePartText();
  const { formatPart, formatPin } = usePinText(schematic);
  const { wireColors } = useSchematicLayout(schematic);

  function formatBands(component: Component): string | undefined {
    return (
      listPartBands(component)
        .map((color) => t(`circuit:colors.${color}`))
        .join(', ') || undefined
    );
  }

  /** Appends the props that the part's name does not state, such as "(Capacitance: 100 nF)". */
  function appendProps(name: string, component: Component): string {
    const { props, variantName } = getComponentDefinition(component);
    if (variantName) return name;
    const texts = Object.entries<PropValue>(getPartProps(component.type, component.props)).map(
      ([key, value]) => `${t(`parts:props.${key}.label`)}: ${formatProp(key, props[key], value)}`,
    );
    return texts.length === 0 ? name : `${name} (${texts.join(', ')})`;
  }

  /** Includes the props where they distinguish the part from another of its type. */
  function formatDistinctPart(component: Component): string {
    const variants = [...groupsByName.values()].filter((group) => group.component.type === component.type);
    const name = component.label ? `${formatPart(component)} · ${formatKind(component)}` : formatPart(component);
    return variants.length > 1 ? appendProps(name, component) : name;
  }

  function formatWireEnd(pinId: PinId): string {
    const component = findComponent(schematic, parsePinId(pinId).componentId);
    return [component && formatDistinctPart(component), formatPin(pinId)].join(': ');
  }

  const groupsByName = new Map<string, PartGroup>();
  for (const component of schematic.components) {
    const name = appendProps(formatKind(component), component);
    const group = groupsByName.get(name) ?? { component, name, count: 0, bands: formatBands(component) };
    groupsByName.set(name, { ...group, count: group.count + 1 });
  }

  const legContacts = findPluggedLegs(schematic);
  const socketWires = findSocketWires(schematic);
  const pluggedParts = schematic.components.map((component) => ({
    title: formatDistinctPart(component),
    details: legContacts
      .filter(({ legPinId }) => parsePinId(legPinId).componentId === component.id)
      .map(({ legPinId, holePinId }) => `${capitalizeText(formatPin(legPinId))}: ${formatPin(holePinId)}`),
  }));
  const wires = schematic.wires
    .filter((wire) => !socketWires.has(wire))
    .map(({ id, fromPin, toPin }) => ({
      title: t(`circuitCanvas:wires.${wireColors.get(id)}`),
      details: [fromPin, toPin].map(formatWireEnd),
      wireColor: wireColors.get(id),
    }));

  return {
    partGroups: [...groupsByName.values()],
    jumperCount: wires.length,
    instructions: [...pluggedParts.filter(({ details }) => details.length > 0), ...wires],
  };
}
