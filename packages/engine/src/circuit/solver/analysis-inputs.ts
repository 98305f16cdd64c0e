import { getPartDefinition, type PartInputs } from '../../parts';
import type { Branch, Network } from '../network';

/** What a part's elements depend on besides voltages. */
export interface PartSettings {
  inputs: PartInputs;
  /** The bits that the part's behaviour sets, such as the levels of its digital outputs. */
  levels: number;
}

/** Everything besides the pin drives that an operating point depends on. */
export class AnalysisInputs {
  /** By component id. */
  readonly parts = new Map<string, PartSettings>();
  /** External sources, by pin number. */
  readonly forcedVoltages = new Map<number, number>();
  /** Transistors that are fully on whatever their control voltage. */
  readonly closedBranches = new Set<Branch>();

  constructor({ netlist }: Network, initialInputs: Record<string, PartInputs> = {}) {
    for (const { id, type } of netlist.componentsById.values()) {
      this.parts.set(id, { inputs: { ...getPartDefinition(type).defaultInputs, ...initialInputs[id] }, levels: 0 });
    }
  }

  getPart(componentId: string): PartSettings {
    const part = this.parts.get(componentId);
    if (!part) throw new RangeError(`componentId must be a component of the network, received ${componentId}`);
    return part;
  }

  /** Makes a switch, a relay contact or a transistor conduct. Has no effect on other branches. */
  closeBranch(branch: Branch): void {
    const { element, component } = branch;
    if (element.kind === 'transistor') this.closedBranches.add(branch);
    if (element.kind !== 'switch') return;
    const part = this.getPart(component.id);
    if (element.input) part.inputs = { ...part.inputs, [element.input]: element.closedValue };
    else part.levels = (part.levels & ~(element.levelMask ?? 0)) | Number(element.closedValue);
  }
}
