import {
  buildNetlist,
  createPinId,
  describeBoardPins,
  describeComponent,
  describePin,
  findComponent,
  getPartDefinition,
  listConnectedPins,
  parsePinId,
  type BoardPinWiring,
  type Component,
  type Netlist,
  type PartType,
  type Schematic,
} from '../../circuit';
import type { Diagnostic, MessageParams } from '../../diagnostics';
import type { Block } from '../block-program';
import { getTextSlot } from '../tree';

/** The component that a block names. */
export interface BlockPart extends Component {
  blockId: string;
}

/** The placeholder in the generated C for a pin that the wiring does not give. Such a program does not run. */
const UNKNOWN_PIN = '-1';

/** Resolves the blocks' parts and pins from the wiring, and collects the resolution errors. */
export class PartResolver {
  private readonly errorsByPartId = new Map<string, Diagnostic>();
  private wiring?: { netlist: Netlist; boardPins: BoardPinWiring[] };

  constructor(private readonly schematic: Schematic) {}

  listErrors(): Diagnostic[] {
    return [...this.errorsByPartId.values()];
  }

  getPart(block: Block, partTypes: readonly PartType[]): BlockPart {
    const id = getTextSlot(block, 'part');
    const component = findComponent(this.schematic, id);
    if (component && partTypes.includes(component.type)) return { ...component, blockId: block.id };
    const part = { id, type: partTypes[0], x: 0, y: 0, props: {}, blockId: block.id };
    this.reportError(part, 'missing', undefined, []);
    return part;
  }

  /** Finds the board pin that leads to a pin of `component`, directly or through resistors. */
  findBoardPin(component: Component, ...pinNames: string[]): BoardPinWiring | undefined {
    return this.getWiring().boardPins.find(({ connections }) =>
      connections.some(({ componentId, pinName }) => componentId === component.id && pinNames.includes(pinName)),
    );
  }

  /** Returns the name of the board pin that leads to one of `pinNames`. */
  getPinName(part: BlockPart, ...pinNames: string[]): string {
    return (
      this.findBoardPin(part, ...pinNames)?.pinName ??
      this.reportError(part, 'unwired', { pinKey: describePin(part, pinNames[0]).messageKey })
    );
  }

  /** `analogRead(2)` would read A2, so a part on a digital pin is an error. */
  getAnalogPinName(part: BlockPart, ...pinNames: string[]): string {
    const pin = this.getPinName(part, ...pinNames);
    return pin.startsWith('A') ? pin : this.reportError(part, 'notAnalog', { pin });
  }

  /** Lists the pins of other components that are joined to a pin of `component`. */
  listPeers(component: Component, pinName: string): { component: Component; pinName: string }[] {
    if (findComponent(this.schematic, component.id)?.type !== component.type) return [];
    return listConnectedPins(this.getWiring().netlist, createPinId(component.id, pinName)).flatMap((pinId) => {
      const peer = parsePinId(pinId);
      const owner = peer.componentId === component.id ? undefined : findComponent(this.schematic, peer.componentId);
      return owner ? { component: owner, pinName: peer.pinName } : [];
    });
  }

  findRail(component: Component, ...pinNames: string[]): 'supply' | 'ground' | undefined {
    return pinNames
      .flatMap((pinName) => this.listPeers(component, pinName))
      .map((peer) => getPartDefinition(peer.component.type).pins[peer.pinName]?.role)
      .find((role) => role === 'supply' || role === 'ground');
  }

  /** Keeps the first error of each part, and returns the code of an unknown pin. */
  reportError(part: BlockPart, cause: string, params?: MessageParams, componentIds = [part.id]): string {
    if (!this.errorsByPartId.has(part.id)) {
      this.errorsByPartId.set(part.id, {
        code: 'part-missing',
        severity: 'error',
        messageKey: `blocks:parts.${cause}`,
        params: { nameKey: describeComponent(part).messageKey, ...params },
        blockId: part.blockId,
        ...(componentIds.length > 0 && { componentIds }),
      });
    }
    return UNKNOWN_PIN;
  }

  private getWiring(): { netlist: Netlist; boardPins: BoardPinWiring[] } {
    return (this.wiring ??= { netlist: buildNetlist(this.schematic), boardPins: describeBoardPins(this.schematic) });
  }
}
