import {
  BLOCK_DEFINITIONS,
  findBlockPath,
  findRoot,
  getBodyEnd,
  type Block,
  type BlockProgram,
  type BlockType,
  type InsertionPoint,
} from '@blinkbench/engine/blocks';

type RowContent =
  /** A statement, or the top or middle arm of a C-shape. */
  | { kind: 'block'; block: Block }
  | { kind: 'footer'; block: Block }
  /** "Add block", or with `isActive` the marker of the insertion point. */
  | { kind: 'gap'; point: InsertionPoint; parent: Block; isActive: boolean }
  | { kind: 'missingRoot'; rootType: 'setup' | 'loop' }
  | { kind: 'spacer' };

/** One horizontal strip of the drawn program. */
export type ProgramRow = RowContent & {
  key: string;
  /** The number of C-shapes around the row. */
  depth: number;
  /** The block whose tab reaches into this row from above. */
  typeAbove?: BlockType;
  /** Where a block that is dropped on this row's top edge goes. */
  point?: InsertionPoint;
};

export interface RowOptions {
  isEditable?: boolean;
  /** Draws only the statements of the roots, as a game does. */
  areRootsHidden?: boolean;
  insertionPoint?: InsertionPoint | null;
}

export const INSERTION_ROW_KEY = ':insertion';

/** Returns the depth of the row's top edge. That of a footer or a branch is the end of a body one level deeper. */
export function getTopEdgeDepth(row: ProgramRow): number {
  const isBranch = row.kind === 'block' && BLOCK_DEFINITIONS[row.block.type].shape === 'branch';
  return row.kind === 'footer' || isBranch ? row.depth + 1 : row.depth;
}

/** Flattens a program into rows, so that a list can virtualise it and a drag can be resolved from its height alone. */
export function listProgramRows(program: BlockProgram, options: RowOptions): ProgramRow[] {
  const { isEditable = false, areRootsHidden = false, insertionPoint } = options;
  const rows: ProgramRow[] = [];
  // A tray has no "Add below" action, so each body around the insertion point ends in a gap that leaves the inner one.
  const enclosingBlocks = areRootsHidden && insertionPoint ? findBlockPath(program, insertionPoint.parentId) : [];

  function appendRow(row: ProgramRow): void {
    const above = rows[rows.length - 1];
    const hasTab = above?.kind === 'block' || (above?.kind === 'footer' && (above.depth > 0 || areRootsHidden));
    if (hasTab) row.typeAbove = above.block.type;
    rows.push(row);
  }

  function appendBody(parent: Block, depth: number, isRoot: boolean): void {
    const body = parent.body ?? [];
    for (let index = 0; index <= body.length; index++) {
      const point = { parentId: parent.id, index };
      const isActive = insertionPoint?.parentId === parent.id && insertionPoint.index === index;
      if (
        isActive ||
        (isEditable && index === body.length && (isRoot || index === 0 || enclosingBlocks.includes(parent)))
      ) {
        appendRow({
          kind: 'gap',
          key: isActive ? INSERTION_ROW_KEY : `${parent.id}:gap`,
          depth,
          point,
          parent,
          isActive,
        });
      } else if (body.length === 0) appendRow({ kind: 'spacer', key: `${parent.id}:empty`, depth });
      if (index < body.length) appendBlock(body[index], depth, point);
    }
  }

  function appendBlock(block: Block, depth: number, pointAbove?: InsertionPoint): void {
    let point = pointAbove;
    for (const arm of [block, ...(block.branches ?? [])]) {
      appendRow({ kind: 'block', key: arm.id, block: arm, depth, point });
      if (!arm.body) return;
      appendBody(arm, depth + 1, !pointAbove);
      point = getBodyEnd(arm);
    }
    appendRow({ kind: 'footer', key: `${block.id}:footer`, block, depth, point });
  }

  function appendRoot(root: Block): void {
    if (areRootsHidden) appendBody(root, 0, true);
    else appendBlock(root, 0);
    appendRow({ kind: 'spacer', key: `${root.id}:margin`, depth: 0 });
  }

  for (const rootType of ['setup', 'loop'] as const) {
    const root = findRoot(program, rootType);
    if (root) appendRoot(root);
    else if (isEditable && !areRootsHidden) appendRow({ kind: 'missingRoot', key: `:${rootType}`, rootType, depth: 0 });
  }
  program.roots.filter((root) => root.type === 'function').forEach(appendRoot);
  return rows;
}
