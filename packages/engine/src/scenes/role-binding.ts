import type { Component, Schematic } from '../circuit';
import { getComponentDefinition } from '../parts';
import { getSceneModel, type SceneSetup, type SceneState } from './registry';
import { findCapability, listLedColors, type RoleKind, type SceneRole } from './role-kinds';
import { resolveArena } from './rover/arenas';

/** The part of each role that has one. */
export type RoleBinding = ReadonlyMap<string, Component>;

type Parts = Pick<Schematic, 'components'>;

export function listFittingParts(kind: RoleKind, { components }: Parts): Component[] {
  return components.filter((component) => findCapability(kind, getComponentDefinition(component)));
}

/** Lists the parts that fit in the most usual way, so that a motor binds by itself and the relay before it does not. */
function listUsualParts(kind: RoleKind, schematic: Parts): Component[] {
  const components = listFittingParts(kind, schematic);
  const ranks = components.map((component) => findCapability(kind, getComponentDefinition(component))?.rank ?? 0);
  return components.filter((_component, index) => ranks[index] === Math.min(...ranks));
}

/** A pair with a higher score binds first, and one with a negative score never. */
function scorePair(roleName: string, role: SceneRole, component: Component, schematic: Parts): number {
  const isLabelled = role.labelPattern?.test(component.label ?? '');
  if (role.color) {
    if (listLedColors(getComponentDefinition(component)).includes(role.color)) return isLabelled ? 2 : 1;
    return role.isRequired ? 0 : -1;
  }
  if (roleName.toLowerCase().startsWith(component.id.toLowerCase())) return 3;
  if (isLabelled) return 2;
  return role.sensorKind && listFittingParts(role.sensorKind, schematic).length > 0 ? 1 : 0;
}

/** Applies the choices in `setup.roles` that still fit, then gives each other role the best free part. */
export function bindRoles(setup: SceneSetup, schematic: Parts): RoleBinding {
  const roles = Object.entries(getSceneModel(setup.type).roles).filter(([name]) => setup.roles?.[name] !== null);
  const chosenPairs = roles.flatMap(([name, { kind }]) =>
    listFittingParts(kind, schematic).flatMap((component) =>
      component.id === setup.roles?.[name] ? { name, component } : [],
    ),
  );
  const automaticPairs = roles
    .flatMap(([name, role]) =>
      listUsualParts(role.kind, schematic).map((component) => ({
        name,
        component,
        score: scorePair(name, role, component, schematic),
      })),
    )
    .filter(({ score }) => score >= 0)
    .sort((left, right) => right.score - left.score);
  const binding = new Map<string, Component>();
  for (const { name, component } of [...chosenPairs, ...automaticPairs]) {
    if (!binding.has(name) && ![...binding.values()].includes(component)) binding.set(name, component);
  }
  return binding;
}

/** Gives `role` the part `component`, or none. A role that had that part takes the other's, and the rest keep theirs. */
export function assignRole(setup: SceneSetup, binding: RoleBinding, role: string, component?: Component): SceneSetup {
  const roles = { ...setup.roles };
  for (const [name, part] of binding) roles[name] = part === component ? (binding.get(role)?.id ?? null) : part.id;
  return { ...setup, roles: { ...roles, [role]: component?.id ?? null } };
}

/** Lists the inputs of parts that the scene sets. */
export function listSceneSensors(
  setup: SceneSetup,
  schematic: Parts,
): { componentId: string; input?: string; isReadOnly?: boolean }[] {
  const { roles, sensors } = getSceneModel(setup.type);
  return [...bindRoles(setup, schematic)].flatMap(([role, component]) => {
    const input = findCapability(roles[role].kind, getComponentDefinition(component))?.name;
    return sensors[role] ? { componentId: component.id, input, isReadOnly: sensors[role].isReadOnly } : [];
  });
}

/** Lists the unbound roles that the scene needs. With no part at all, it needs at least its first two. */
export function listMissingRoles({ type }: SceneSetup, binding: RoleBinding): string[] {
  return Object.entries(getSceneModel(type).roles).flatMap(([name, { isRequired }], index) =>
    !binding.has(name) && (isRequired || (binding.size === 0 && index < 2)) ? name : [],
  );
}

export function createSceneState(
  { type, arena, inputs = {} }: SceneSetup,
  binding: Pick<RoleBinding, 'has'>,
): SceneState {
  return getSceneModel(type).createState({ arena: resolveArena(arena), inputs, hasRole: (role) => binding.has(role) });
}
