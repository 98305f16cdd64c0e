import type { GameWorld } from '@blinkbench/contracts/content';

export interface WorldColors {
  cover: readonly [string, string];
  ground: readonly [string, string];
  /** Darker than the ground: tracks, locked levels, and marks on a tile. */
  deep: string;
  tile: string;
  tileEdge: string;
}

/** The artwork colours of each game world, which are equal in both themes. */
export const WORLD_COLORS: Record<GameWorld, WorldColors> = {
  sequencing: {
    cover: ['#34D399', '#059669'],
    ground: ['#047857', '#065F46'],
    deep: '#053B2D',
    tile: '#D1FAE5',
    tileEdge: '#4CC99A',
  },
  loops: {
    cover: ['#A78BFA', '#6D28D9'],
    ground: ['#6D28D9', '#5B21B6'],
    deep: '#3B1578',
    tile: '#CFC3FD',
    tileEdge: '#9F7FF5',
  },
  conditions: {
    cover: ['#38BDF8', '#0369A1'],
    ground: ['#0369A1', '#075985'],
    deep: '#0A3A57',
    tile: '#C8EBFD',
    tileEdge: '#56B6E8',
  },
  rover: {
    cover: ['#FDE68A', '#F59E0B'],
    ground: ['#B45309', '#92400E'],
    deep: '#5A2608',
    tile: '#FEF3C7',
    tileEdge: '#F5B94A',
  },
};
