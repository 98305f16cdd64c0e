import {
  createPinId,
  findPinByRole,
  type BusDevice,
  type CircuitSolver,
  type Component,
  type I2cDevice,
  type PinId,
  type PixelDevice,
  type ShiftDevice,
} from '../../circuit';
import { getNode, type NetworkNode } from '../../circuit/network';
import { findRoutes } from '../../circuit/routes';
import { isHighVoltage, PIN_COUNT } from './pins';

/** A signal passes a protective series resistor, but not a pull-up. */
const MAX_SERIES_OHMS = 2200;
/** A part whose ground is further from the board's than this cannot read the board's levels. */
const MAX_GROUND_OFFSET_VOLTAGE = 1;

interface Attachment<Device = BusDevice> {
  component: Component;
  device: Device;
  /** Whether the part is powered and shares its ground with the board. */
  isReachable(): boolean;
}

export interface I2cBus {
  /** Returns the devices that acknowledge `address` now. Call `startTransfer` on each, and combine their reads with AND. */
  findDevices(address: number): I2cDevice[];
  /** Returns the board pin of a line that idles low, if that alone keeps a device at `address` from acknowledging. */
  findLowPin(address: number): number | undefined;
}

export interface ShiftBus {
  /** Equals eight clock pulses from a low clock, with bit 7 first. It changes no pin of the board. */
  shiftByte(value: number): void;
}

export interface PixelBus {
  showFrame(bytes: Uint8Array): void;
}

/**
 * The byte-level interfaces of a run's parts, for library primitives. A bus holds the devices that the wiring leads to
 * from its board pins. Making those pins outputs, and the time that a transfer takes, are the caller's concern.
 */
export class Buses {
  private readonly i2cAttachments: Attachment<I2cDevice>[] = [];
  private readonly shiftAttachments: Attachment<ShiftDevice>[] = [];
  private readonly pixelAttachments: Attachment<PixelDevice>[] = [];

  /** Each getter follows the wiring once for each choice of pin numbers. */
  readonly getI2cBus = cacheByPins((sdaPin: number, sclPin: number) => this.createI2cBus(sdaPin, sclPin));
  /** Returns null unless only shift registers are on the two pins. The caller must then drive the pins bit by bit. */
  readonly getShiftBus = cacheByPins((dataPin: number, clockPin: number) => this.createShiftBus(dataPin, clockPin));
  readonly getPixelBus = cacheByPins((pin: number) => this.createPixelBus(this.getBoardNode(pin), new Set()));

  constructor(private readonly solver: CircuitSolver) {}

  addDevice(component: Component, device: BusDevice, isPowered: () => boolean): void {
    const ground = this.solver.createVoltmeter(getRolePinId(component, 'ground'));
    const isReachable = (): boolean => isPowered() && Math.abs(ground.getVoltage()) <= MAX_GROUND_OFFSET_VOLTAGE;
    if (device.kind === 'i2c') this.i2cAttachments.push({ component, device, isReachable });
    else if (device.kind === 'shift') this.shiftAttachments.push({ component, device, isReachable });
    else this.pixelAttachments.push({ component, device, isReachable });
  }

  private createI2cBus(sdaPin: number, sclPin: number): I2cBus {
    const attachments = this.i2cAttachments.filter(
      ({ component }) =>
        this.isWired(this.getBoardNode(sdaPin), getRolePinId(component, 'i2cData')) &&
        this.isWired(this.getBoardNode(sclPin), getRolePinId(component, 'i2cClock')) &&
        !this.isWired(this.getBoardNode(sdaPin), getRolePinId(component, 'i2cClock')),
    );
    const isListening = ({ device, isReachable }: Attachment<I2cDevice>, address: number): boolean =>
      device.address === address && isReachable();
    const isIdle = (pin: number): boolean => isHighVoltage(this.solver.readPinVoltage(pin));
    return {
      findDevices: (address) =>
        attachments
          .filter((attachment) => isListening(attachment, address) && isIdle(sdaPin) && isIdle(sclPin))
          .map(({ device }) => device),
      findLowPin: (address) =>
        attachments.some((attachment) => isListening(attachment, address))
          ? [sdaPin, sclPin].find((pin) => !isIdle(pin))
          : undefined,
    };
  }

  private createShiftBus(dataPin: number, clockPin: number): ShiftBus | null {
    const clockNode = this.getBoardNode(clockPin);
    const dataNode = this.getBoardNode(dataPin);
    const stages = this.shiftAttachments
      .map((attachment) => {
        const { component, device } = attachment;
        const [clock, data, output] = [device.clockPin, device.dataPin, device.outputPin].map((name) =>
          name === undefined ? undefined : getNode(this.solver.network, createPinId(component.id, name)),
        );
        return { ...attachment, clock, data, output };
      })
      .filter(({ clock }) => clock === clockNode);
    const isExclusive = (node: NetworkNode | undefined, input: 'clock' | 'data'): boolean =>
      !node || node.net.pinIds.length === 1 + stages.filter((stage) => stage[input] === node).length;
    const sources = stages.map(({ data }) => stages.find(({ output }) => output === data));
    const isClosedChain =
      isExclusive(clockNode, 'clock') &&
      isExclusive(dataNode, 'data') &&
      stages.every(({ data, output }, index) => (data === dataNode || sources[index]) && isExclusive(output, 'data'));
    if (!isClosedChain) return null;
    const inputs = stages.map(() => 0);
    return {
      shiftByte(value) {
        for (let index = 0; index < stages.length; index++) {
          const source = sources[index];
          inputs[index] = source ? Number(source.isReachable()) * source.device.peekByte() : value;
        }
        for (let index = 0; index < stages.length; index++) {
          if (stages[index].isReachable()) stages[index].device.shiftByte(inputs[index]);
        }
      },
    };
  }

  private createPixelBus(node: NetworkNode, visitedDevices: Set<PixelDevice>): PixelBus {
    const receivers = this.pixelAttachments.flatMap(({ component: { id }, device, isReachable }) => {
      if (visitedDevices.has(device) || !this.isWired(node, createPinId(id, device.dataPin))) return [];
      const outputNode = getNode(this.solver.network, createPinId(id, device.outputPin));
      return { device, isReachable, next: this.createPixelBus(outputNode, visitedDevices.add(device)) };
    });
    return {
      showFrame(bytes) {
        for (const { device, isReachable, next } of receivers) {
          if (isReachable()) next.showFrame(device.showFrame(bytes));
        }
      },
    };
  }

  private getBoardNode(pin: number): NetworkNode {
    return this.solver.network.ioPins[pin].node;
  }

  private isWired(start: NetworkNode, pinId: PinId): boolean {
    const end = getNode(this.solver.network, pinId);
    return findRoutes(start, ({ element }) => element.kind === 'resistor').some(
      ({ node, resistanceOhms }) => node === end && node.supplies.length === 0 && resistanceOhms <= MAX_SERIES_OHMS,
    );
  }
}

function getRolePinId({ id, type }: Component, role: 'ground' | 'i2cData' | 'i2cClock'): PinId {
  return createPinId(id, findPinByRole(type, role) ?? role);
}

function cacheByPins<Bus>(createBus: (pin: number, clockPin: number) => Bus): (pin: number, clockPin?: number) => Bus {
  const entries = new Map<number, { bus: Bus }>();
  return (pin, clockPin = 0) => {
    const key = pin * PIN_COUNT + clockPin;
    let entry = entries.get(key);
    if (!entry) entries.set(key, (entry = { bus: createBus(pin, clockPin) }));
    return entry.bus;
  };
}
