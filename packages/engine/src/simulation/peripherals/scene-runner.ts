import { findPartInput, getComponentDefinition, readStateValue, type LedColor } from '../../circuit';
import {
  bindRoles,
  createSceneState,
  findSceneInputError,
  getSceneModel,
  type SceneSetup,
  type SceneState,
} from '../../scenes';
import { findCapability, listLedColors, readLight, type Capability, type Rgb } from '../../scenes/role-kinds';
import type { SceneModel, SceneParts } from '../../scenes/scene-model';
import { clampNumber } from '../../utilities';
import { US_PER_MS, US_PER_SECOND, type Timer } from '../core/clock';
import { reuseIfEqual } from '../core/identity';
import type { RunContext } from '../core/run-context';
import type { SimulationEvent } from '../types';
import type { Peripheral } from './peripheral';

/** The scene also steps at each change of a bound part's outputs, but no sooner than `MIN_STEP_US` after its last step. */
const MAX_STEP_US = 20 * US_PER_MS;
const MIN_STEP_US = 100;
const NO_LIGHT: Rgb = [0, 0, 0];

interface BoundPart extends Capability {
  peripheral: Peripheral;
  /** Of the input or output. */
  name: string;
  /** Null unless the role is a light. */
  ledColors: LedColor[] | null;
}

interface BoundSensor {
  part: BoundPart;
  range: { min: number; max: number; step: number };
  readValue(state: SceneState): number;
}

/** Runs a scene on virtual time: it reads the outputs of the bound parts, and sets their inputs. */
export class SceneRunner implements SceneParts {
  private readonly model: SceneModel<SceneState>;
  private readonly partsByRole = new Map<string, BoundPart>();
  private readonly sensors: BoundSensor[] = [];
  private readonly status;
  private readonly timer: Timer;

  constructor(
    private readonly context: RunContext,
    peripherals: readonly Peripheral[],
    setup: SceneSetup,
    events: readonly SimulationEvent[],
  ) {
    const { states, clock, plan, observer } = context;
    const binding = bindRoles(setup, plan.schematic);
    const inputs = { ...setup.inputs };
    for (const event of events) if (event.atMs === 0 && 'sceneInput' in event) inputs[event.sceneInput] = event.value;
    this.model = getSceneModel(setup.type);
    this.status = states.register({
      state: createSceneState({ ...setup, inputs }, binding),
      timeUs: 0,
      /** What the scene last set on each of `sensors`. */
      sensorValues: new Array<number>(),
    });
    this.timer = clock.createTimer(states, (dueUs) => this.stepTo(dueUs));

    for (const [role, component] of binding) {
      const { kind } = this.model.roles[role];
      const definition = getComponentDefinition(component);
      const capability = findCapability(kind, definition);
      const peripheral = peripherals.find(({ componentId }) => componentId === component.id);
      if (!capability || !peripheral) continue;
      const input = findPartInput(component.type, capability.name);
      const ledColors = kind === 'led' || kind === 'lamp' ? listLedColors(definition) : null;
      const part = { ...capability, peripheral, ledColors };
      this.partsByRole.set(role, part);
      const readValue = this.model.sensors[role]?.readValue;
      if (readValue && input && 'step' in input) this.sensors.push({ part, range: input, readValue });
      if (input) {
        peripheral.interceptInput = (name, value) =>
          name === part.name && this.applySensorValue(role, part, Number(value));
      } else {
        peripheral.onOutputsChange = () =>
          this.timer.schedule(Math.max(peripheral.getTimeUs(), this.status.timeUs + MIN_STEP_US));
      }
    }
    observer.onSceneState?.(0, this.status.state);
    this.stepTo(0);
  }

  /** Returns the state at the present time, without a step, so that reading frames cannot change the run. */
  getState(): SceneState {
    return this.computeState(this.context.clock.timeUs);
  }

  applyInput(name: string, value: number): void {
    const message = findSceneInputError(this.status.state.type, name, value);
    if (message) throw new RangeError(message);
    this.changeState({ [name]: value });
  }

  readValue(role: string): number {
    const part = this.partsByRole.get(role);
    if (!part) return 0;
    if (part.ledColors) return Math.max(...this.readColor(role));
    const value = Number(readStateValue(part.peripheral.getState(), part.name));
    return part.decodeValue?.(value) ?? value;
  }

  readColor(role: string): Rgb {
    const part = this.partsByRole.get(role);
    return part?.ledColors ? readLight(part.peripheral.getState(), part.name, part.ledColors) : NO_LIGHT;
  }

  /** Changes the scene so that the sensor senses `value`. Returns false if the scene leaves that input to the part. */
  private applySensorValue(role: string, part: BoundPart, value: number): boolean {
    const sensor = this.model.sensors[role];
    const change = sensor?.applyValue?.(part.decodeValue?.(value) ?? value, this.status.state);
    if (change) this.changeState(change);
    return Boolean(change ?? sensor?.isReadOnly);
  }

  private computeState(timeUs: number): SceneState {
    const { state, timeUs: startUs } = this.status;
    return reuseIfEqual(state, this.model.advanceState(state, this, Math.max(0, timeUs - startUs) / US_PER_SECOND));
  }

  private changeState(change: object): void {
    const { timeUs } = this.context.clock;
    this.stepTo(timeUs);
    this.status.state = { ...this.status.state, ...change };
    this.context.observer.onSceneState?.(timeUs / US_PER_MS, this.status.state);
    this.stepTo(timeUs);
  }

  private stepTo(timeUs: number): void {
    const { status, sensors } = this;
    const state = this.computeState(timeUs);
    if (state !== status.state) this.context.observer.onSceneState?.(timeUs / US_PER_MS, state);
    status.state = state;
    status.timeUs = timeUs;
    this.timer.schedule(timeUs + MAX_STEP_US);
    for (let index = 0; index < sensors.length; index++) {
      const { part, range, readValue } = sensors[index];
      const { min, max, step } = range;
      const sensedValue = readValue(state);
      const stepCount = Math.round((part.encodeValue?.(sensedValue) ?? sensedValue) / step);
      // Dividing gives 0.35 for 35 steps of 0.01, where multiplying gives 0.35000000000000003.
      const value = clampNumber(stepCount / (1 / step), min, max);
      if (value === status.sensorValues[index]) continue;
      status.sensorValues[index] = value;
      part.peripheral.setInputValue(part.name, value);
    }
  }
}
