import type { GameLevel } from '@blinkbench/contracts/content';
import { blockProgramSchema, MAX_SCORE, MAX_STAR_COUNT } from '@blinkbench/contracts/records';
import type { BlockProgram } from '@blinkbench/engine/blocks';
import { editDocument, getDocument, type DocumentCollection } from '@blinkbench/mobile/src/services/documents.service';
import { saveSubmission } from '@blinkbench/mobile/src/services/records.service';
import { showSaveError } from '@blinkbench/mobile/src/services/records/show-save-error';

import type { LevelProgress } from '../game-progress';

export const GAME_PROGRAMS: DocumentCollection<BlockProgram> = { name: 'game-programs', schema: blockProgramSchema };

export function getLevelProgram(level: GameLevel): BlockProgram {
  return getDocument(GAME_PROGRAMS, level.id) ?? level.starter;
}

export function saveLevelProgram(levelId: string, program: BlockProgram): void {
  editDocument(GAME_PROGRAMS, levelId, () => program);
}

/** Stores a level's first result and each better one. `starCount` is 0 for a failed run. */
export function saveLevelResult(progress: LevelProgress, starCount: number): void {
  if (progress.isAttempted && starCount <= progress.starCount) return;
  const score = Math.round((starCount / MAX_STAR_COUNT) * MAX_SCORE);
  saveSubmission({ challengeId: progress.level.id, passed: starCount > 0, score, starCount }).catch(showSaveError);
}
