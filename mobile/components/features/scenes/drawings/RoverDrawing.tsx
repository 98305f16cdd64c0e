import type { Point } from '@blinkbench/engine/circuit';
import {
  createWallShape,
  getArenaHeightCm,
  OBSTACLE_NAMES,
  OBSTACLE_SIZES,
  PAD_RADIUS_CM,
  ROVER_RADIUS_CM,
  type Arena,
  type ObstacleName,
  type SceneState,
} from '@blinkbench/engine/scenes';
import { clampNumber } from '@blinkbench/engine/utilities';
import Battery from '@blinkbench/mobile/assets/artwork/game-battery.svg';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ROVER_IMAGES as IMAGES } from '../artwork/rover';
import { Bubble } from '../stage/Bubble';
import { DragHandle, type DragAxis } from '../stage/DragHandle';
import { Picture, Sprite, type SceneImage } from '../stage/Sprite';
import { StageContext, useSceneReadout, useStage } from '../stage/stage-context';
import { RoverTrail } from './RoverTrail';

const RoverSprite = Sprite<'rover'>;

const FLOOR = { margin: 14, width: 332, height: 272 };
/** The scale of the rover and the obstacles in the artwork. */
const UNITS_PER_CM = 4;
const PAD_SCALE = (PAD_RADIUS_CM * UNITS_PER_CM) / 34;
const BEAM_LENGTH_CM = 50;
const BATTERY_IMAGE: SceneImage = [Battery, -28, -28, 56, 56];
/** In a larger arena, the bubble would hide the walls around the rover. */
const MAX_WIDTH_FOR_BUBBLE_CM = 150;

function convertToUnits([xCm, yCm]: readonly number[]): Point {
  return { x: xCm * UNITS_PER_CM, y: yCm * UNITS_PER_CM };
}

function Wall({ wall }: { wall: readonly number[] }): ReactElement {
  const pixelsPerCm = useStage().scale * UNITS_PER_CM;
  const { x, y, halfWidth, halfHeight } = createWallShape(wall);
  const [left, top, width, height] = [x - halfWidth, y - halfHeight, 2 * halfWidth, 2 * halfHeight].map(
    (lengthCm) => lengthCm * pixelsPerCm,
  );
  return (
    <View className="pointer-events-none absolute rounded-full bg-arena-wall" style={{ left, top, width, height }} />
  );
}

function Obstacle({ name, position, arena }: { name: ObstacleName; position: number[]; arena: Arena }): ReactElement {
  const { t } = useTranslation('scenes');
  const { halfWidth, halfHeight, radius } = OBSTACLE_SIZES[name];
  const halfSizesCm = [halfWidth + radius, halfHeight + radius];
  const axes = (['X', 'Y'] as const).map((suffix, index): DragAxis<'rover'> => ({
    input: `${name}${suffix}`,
    label: t(`handles.obstacle${suffix}`, { name: t(`obstacles.${name}`) }),
    direction: index === 0 ? 'x' : 'y',
    min: Math.ceil(halfSizesCm[index]),
    max: Math.floor([arena.widthCm, getArenaHeightCm(arena)][index] - halfSizesCm[index]),
    getValue: (state) => state[`${name}${suffix}`] ?? position[index],
    getSlope: () => 1 / UNITS_PER_CM,
  }));
  const getCenter = (state: SceneState<'rover'>): Point => convertToUnits(axes.map(({ getValue }) => getValue(state)));
  const halfSize = convertToUnits(halfSizesCm);
  return (
    <>
      <RoverSprite getPose={getCenter}>
        <Picture image={IMAGES[name]} />
      </RoverSprite>
      <DragHandle axes={axes} width={2 * halfSize.x} height={2 * halfSize.y} getCenter={getCenter} />
    </>
  );
}

function Rover(): ReactElement {
  return (
    <RoverSprite
      getPose={({ xCm, yCm, headingDegrees }) => ({ ...convertToUnits([xCm, yCm]), angleDegrees: headingDegrees })}
    >
      <RoverSprite
        image={IMAGES.beam}
        getPose={({ hasSensor, sensorDegrees, distanceCm }) => {
          const scale = (distanceCm + ROVER_RADIUS_CM) / BEAM_LENGTH_CM;
          return hasSensor ? { angleDegrees: sensorDegrees, scaleX: scale, scaleY: scale } : { opacity: 0 };
        }}
      />
      <View className="absolute web:will-change-transform">
        <Picture image={IMAGES.body} />
      </View>
    </RoverSprite>
  );
}

/** Keeps to the side of the rover that has more space. */
function getBubblePose({ hasSensor, xCm, yCm, arena }: SceneState<'rover'>): Record<string, number> {
  const position = [clampNumber(xCm, 14, arena.widthCm - 14), yCm + (yCm > getArenaHeightCm(arena) - 24 ? -17 : 17)];
  return hasSensor ? { ...convertToUnits(position) } : { opacity: 0 };
}

function ArenaContent({ arena }: { arena: Arena }): ReactElement {
  return (
    <>
      <RoverSprite getPose={() => ({ ...convertToUnits(arena.start), angleDegrees: arena.start[2] })}>
        <Picture image={IMAGES.startPad} />
      </RoverSprite>
      <RoverSprite
        getPose={({ remainingBatteries }) => ({
          ...convertToUnits(arena.pad),
          scaleX: PAD_SCALE,
          scaleY: PAD_SCALE,
          opacity: remainingBatteries.length > 0 ? 0.5 : 1,
        })}
      >
        <Picture image={IMAGES.goalPad} />
        <RoverSprite getPose={({ isOnPad }) => ({ opacity: Number(isOnPad) })}>
          <Picture image={IMAGES.goalLight} />
        </RoverSprite>
      </RoverSprite>
      <RoverTrail unitsPerCm={UNITS_PER_CM} />
      {arena.batteries?.map((position) => (
        <RoverSprite
          key={String(position)}
          isEased
          image={BATTERY_IMAGE}
          getPose={({ remainingBatteries }) => ({
            ...convertToUnits(position),
            opacity: Number(remainingBatteries.includes(position)),
          })}
        />
      ))}
      {arena.walls?.map((wall, index) => (
        <Wall key={index} wall={wall} />
      ))}
      <Rover />
      {OBSTACLE_NAMES.map((name) => {
        const position = arena.obstacles?.[name];
        return position && <Obstacle key={name} name={name} position={position} arena={arena} />;
      })}
      {arena.widthCm <= MAX_WIDTH_FOR_BUBBLE_CM && (
        <Bubble<'rover'> getPose={getBubblePose} getText={({ distanceCm }) => `${distanceCm} cm`} />
      )}
    </>
  );
}

/** Every arena fills the floor, so its content is drawn at a scale of its own. */
export function RoverDrawing(): ReactElement {
  const stage = useStage();
  const arena = useSceneReadout<'rover', Arena>((state) => state.arena);
  const [margin, width, height] = [FLOOR.margin, FLOOR.width, FLOOR.height].map((length) => length * stage.scale);
  return (
    <>
      <Picture image={IMAGES.backdrop} />
      <View className="absolute" style={{ left: margin, top: margin, width, height, pointerEvents: 'box-none' }}>
        <StageContext value={{ ...stage, scale: width / (arena.widthCm * UNITS_PER_CM) }}>
          <ArenaContent key={JSON.stringify(arena)} arena={arena} />
        </StageContext>
      </View>
    </>
  );
}
