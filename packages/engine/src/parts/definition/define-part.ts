import type { Message } from '../../diagnostics';
import type { BehaviorFactory, PartBehavior, PartContext } from './behavior';
import { resolveConnections, type ConnectionOverrides, type UsualConnection } from './connections';
import type { Element } from './elements';
import type { PartGeometry } from './geometry';
import type {
  InputDefinitions,
  InputValues,
  OutputDefinitions,
  OutputValues,
  PartInputs,
  PropDefinitions,
  PropValue,
  PropValues,
} from './values';

export const PART_CATEGORIES = ['basics', 'inputs', 'sensors', 'displays', 'actuators', 'modules'] as const;
export type PartCategory = (typeof PART_CATEGORIES)[number];

/** An input that keeps its part from working unless it is at `level`. */
export interface EnablePin {
  level: 0 | 1;
  /** The key of the explanation in `circuit:enable`. */
  cause: string;
  /** If set, the pin matters only while one of these is wired. */
  outputPins?: readonly string[];
}

interface PartTraits {
  /** The start of generated component ids. */
  idPrefix: string;
  category: PartCategory;
  /** Part numbers and other search terms that are the same in every language. */
  searchTerms: readonly string[];
  /** Whether the pins plug into a breadboard. */
  hasLegs: boolean;
  /** Whether the part needs a library that no block calls. */
  requiresC: boolean;
  /** Groups of pins that are always connected inside the part. Elements name the first of a group. */
  joinedPins: string[][];
  /** Signal pins that a working circuit may leave open. */
  optionalPins: readonly string[];
  /** By pin name. */
  enablePins: Record<string, EnablePin>;
  /** The text printed beside a pin, where it is not the pin's name in upper case. */
  pinMarkings: Record<string, string>;
  /** The board pins that lose PWM, because the part's usual library takes over their timer. */
  timerPins: readonly number[];
  /** Pins that are ideal sources, with their voltage. */
  supplyVoltages: Record<string, number>;
}

/** Everything about a part, for one set of prop values. */
export interface PartDefinition extends PartTraits, PartGeometry {
  props: PropDefinitions;
  defaultProps: Readonly<Record<string, PropValue>>;
  /** An event that names no input sets the first. */
  inputs: InputDefinitions;
  defaultInputs: PartInputs;
  /** The first is the main one. */
  outputs: OutputDefinitions;
  elements: Element[];
  /** By pin name, for the pins that are usually connected to the board. */
  connections: Record<string, UsualConnection>;
  /** A name that includes the most visible prop, such as "Red LED". */
  variantName?: Message;
  createBehavior?: BehaviorFactory;
}

type ByProps<Props, Value> = Value | ((props: PropValues<Props>) => Value);

interface PartDeclaration<Props, Inputs, Outputs extends OutputDefinitions> extends Partial<PartTraits> {
  idPrefix: string;
  category: PartCategory;
  props?: Props;
  inputs?: Inputs;
  outputs?: Outputs;
  geometry: NoInfer<ByProps<Props, Pick<PartGeometry, 'width' | 'height' | 'pins'> & Partial<PartGeometry>>>;
  elements?: NoInfer<ByProps<Props, Element<InputValues<Inputs>>[]>>;
  connections?: NoInfer<ByProps<Props, ConnectionOverrides>>;
  variantName?: NoInfer<ByProps<Props, Message>>;
  /** Called once for each run. A part with outputs needs it. */
  createBehavior?: NoInfer<
    (part: PartContext<PropValues<Props>, InputValues<Inputs>>) => PartBehavior<OutputValues<Outputs>>
  >;
}

/** An entry of the registry: the definition of a new part. The registry's types derive from the type parameters. */
export interface Part<Props, Inputs, Outputs> extends PartDefinition {
  declaration: { props?: Props; inputs?: Inputs; outputs?: Outputs };
  getDefinition(props?: object): PartDefinition;
}

type Empty = Record<never, never>;

function listDefaults(definitions: PropDefinitions | InputDefinitions): Record<string, PropValue> {
  const defaults: Record<string, PropValue> = {};
  for (const name of Object.keys(definitions)) {
    const definition = definitions[name];
    if ('defaultValue' in definition) defaults[name] = definition.defaultValue;
    if ('choices' in definition) defaults[name] = definition.choices[0];
  }
  return defaults;
}

export function definePart<
  const Props extends PropDefinitions = Empty,
  const Inputs extends InputDefinitions = Empty,
  const Outputs extends OutputDefinitions = Empty,
>(declaration: PartDeclaration<Props, Inputs, Outputs>): Part<Props, Inputs, Outputs> {
  const {
    props = {},
    inputs = {},
    outputs = {},
    geometry,
    elements,
    connections,
    variantName,
    createBehavior,
    ...traits
  } = declaration;
  const defaultProps = listDefaults(props);

  function createDefinition(propValues: object): PartDefinition {
    const definedEntries = Object.entries(propValues).filter(([, value]) => value !== undefined);
    const values = { ...defaultProps, ...Object.fromEntries(definedEntries) } as PropValues<Props>;
    const resolveField = <Value extends object | undefined>(field: ByProps<Props, Value>): Value =>
      typeof field === 'function' ? field(values) : field;
    const { width, height, pins, anchors = {}, body = { x: 0, y: 0, width, height } } = resolveField(geometry);
    return {
      searchTerms: [],
      hasLegs: true,
      requiresC: false,
      joinedPins: [],
      optionalPins: [],
      enablePins: {},
      pinMarkings: {},
      timerPins: [],
      supplyVoltages: {},
      ...traits,
      ...{ width, height, body, pins, anchors, props, defaultProps, inputs, outputs },
      defaultInputs: listDefaults(inputs),
      // The solver passes each element the inputs of its own part.
      elements: resolveField(elements ?? []) as Element[],
      connections: traits.supplyVoltages ? {} : resolveConnections(pins, resolveField(connections ?? {})),
      variantName: resolveField(variantName),
      createBehavior: createBehavior as BehaviorFactory | undefined,
    };
  }

  const defaultDefinition = createDefinition({});
  // A component's props are immutable, and keep their identity when it moves.
  const definitionsByProps = new WeakMap<object, PartDefinition>();
  return {
    ...defaultDefinition,
    declaration,
    getDefinition(propValues) {
      if (!propValues || !declaration.props) return defaultDefinition;
      let definition = definitionsByProps.get(propValues);
      if (!definition) definitionsByProps.set(propValues, (definition = createDefinition(propValues)));
      return definition;
    },
  };
}
