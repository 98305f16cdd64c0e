import type { SceneState } from '@blinkbench/engine/scenes';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useStage } from '../stage/stage-context';

type Trail = readonly SceneState<'rover'>[];

const DOTS_PER_ARENA_WIDTH = 36;
const MAX_DOT_COUNT = 160;
const DOT_SIZE = 4;

/** Returns `trail` itself unless the rover has driven on, or the run has gone back. */
function updateTrail(trail: Trail, state: SceneState<'rover'>): Trail {
  const lastCm = trail.at(-1)?.travelledCm ?? 0;
  if (state.travelledCm < lastCm) return trail.filter(({ travelledCm }) => travelledCm <= state.travelledCm);
  const isDue = state.travelledCm - lastCm >= state.arena.widthCm / DOTS_PER_ARENA_WIDTH;
  return isDue ? [...trail.slice(1 - MAX_DOT_COUNT), state] : trail;
}

function Dot({ x, y }: { x: number; y: number }): ReactElement {
  return (
    <View
      className="absolute rounded-full bg-arena-wall"
      style={{ left: x - DOT_SIZE / 2, top: y - DOT_SIZE / 2, width: DOT_SIZE, height: DOT_SIZE }}
    />
  );
}

/** The latest part of the rover's path, which stays after the run. Dots are views, since a path would repaint a whole bitmap. */
export function RoverTrail({ unitsPerCm }: { unitsPerCm: number }): ReactElement {
  const { store, scale } = useStage<'rover'>();
  const [trail, setTrail] = useState<Trail>([]);
  useEffect(() => {
    const recording: { trail: Trail } = { trail: [] };
    return store.subscribe(({ state, isLive }) => {
      const nextTrail = isLive ? updateTrail(recording.trail, state) : recording.trail;
      if (nextTrail === recording.trail) return;
      recording.trail = nextTrail;
      setTrail(nextTrail);
    });
  }, [store]);
  return (
    <View className="pointer-events-none absolute web:will-change-transform">
      {trail.map(({ travelledCm, xCm, yCm }) => (
        <Dot key={travelledCm} x={xCm * unitsPerCm * scale} y={yCm * unitsPerCm * scale} />
      ))}
    </View>
  );
}
