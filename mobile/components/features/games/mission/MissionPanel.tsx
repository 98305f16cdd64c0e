import type { Mission } from '@blinkbench/contracts/content';
import { GoalChecklist, usePanelHeight } from '@blinkbench/mobile/components/features/goals';
import { Markdown } from '@blinkbench/mobile/components/features/markdown';
import { Button, Chip, OverflowScrollView, Panel } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { OutcomeBadge } from '../board/OutcomeBadge';
import type { MissionCheck } from './useMissionCheck';

/** Of a goal panel's usual limit, so that the arena stays large. */
const TEXT_HEIGHT_FRACTION = 0.5;

interface MissionPanelProps {
  mission: Mission;
  check: MissionCheck;
  arenaIndex: number;
  hasText: boolean;
  onSelectArena: (index: number) => void;
}

/** The arenas with their verdicts and the Check button, above the displayed arena's failure and the task. */
export function MissionPanel({ mission, check, arenaIndex, hasText, onSelectArena }: MissionPanelProps): ReactElement {
  const { t } = useTranslation('games');
  const { maxContentHeight } = usePanelHeight();
  const testResults = check.result?.testResults ?? [];
  const shownResult = testResults.at(arenaIndex);
  const formatArena = (index: number): string => t('mission.arena', { number: index + 1 });
  return (
    <Panel role="region" aria-label={t('mission.title')} contentClassName="p-0 pb-2">
      <View className="flex-row items-center gap-2 px-4">
        {mission.tests.map((_test, index) => {
          const isPassed = testResults.at(index)?.isPassed;
          const verdict = isPassed === undefined ? '' : `, ${t(isPassed ? 'mission.passed' : 'mission.failed')}`;
          return (
            <View key={index}>
              <Chip
                label={String(index + 1)}
                aria-label={formatArena(index) + verdict}
                isSelected={index === arenaIndex}
                onPress={() => onSelectArena(index)}
              />
              {isPassed !== undefined && (
                <OutcomeBadge
                  outcome={isPassed ? 'positive' : 'error'}
                  className="pointer-events-none absolute -right-1 -top-1"
                />
              )}
            </View>
          );
        })}
        <Button
          size="sm"
          variant="tint"
          className="ml-auto shrink"
          label={t('mission.check')}
          isLoading={check.isGrading}
          onPress={() => check.checkCircuit()}
        />
      </View>
      {hasText && (
        <OverflowScrollView
          className="shrink"
          style={{ maxHeight: maxContentHeight * TEXT_HEIGHT_FRACTION }}
          contentContainerClassName="gap-2 px-4"
        >
          {shownResult && !shownResult.isPassed && (
            <GoalChecklist hasExplanation titles={[formatArena(arenaIndex)]} testResults={[shownResult]} />
          )}
          <Markdown source={mission.body} className="gap-1" textClassName="text-sm" />
        </OverflowScrollView>
      )}
    </Panel>
  );
}
