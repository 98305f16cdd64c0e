import {
  findAdjacentStatement,
  moveBreakpoint,
  type SimulationController,
} from '@blinkbench/mobile/components/features/simulation';
import { IconButton, Text } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';

const HIDE_TIMEOUT_MS = 6000;

interface BreakpointAdjusterProps {
  controller: SimulationController;
  file?: string;
  line: number;
  /** Receives null when the adjuster is to be hidden. Keep its identity stable. */
  onLineChange: (line: number | null) => void;
}

/** A line is lower than a finger, so these buttons move a new breakpoint to a neighbouring statement, or remove it. */
export function BreakpointAdjuster({ controller, file, line, onLineChange }: BreakpointAdjusterProps): ReactElement {
  const { t } = useTranslation('debugger', 'adjuster');

  useEffect(() => {
    const timer = setTimeout(() => onLineChange(null), HIDE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [line, onLineChange]);

  function moveToLine(targetLine: number | null): void {
    moveBreakpoint(controller, { file, line }, targetLine);
    onLineChange(targetLine);
  }

  function renderMoveButton(direction: 'up' | 'down'): ReactElement {
    const targetLine = findAdjacentStatement(controller, { file, line }, direction === 'up' ? -1 : 1);
    return (
      <IconButton
        variant="overlay"
        className="bg-code-raised"
        icon={`arrow-${direction}`}
        label={t(direction)}
        disabled={targetLine === null}
        onPress={() => moveToLine(targetLine)}
      />
    );
  }

  return (
    <View className="absolute bottom-1 right-2 flex-row items-center gap-1 rounded-full border border-code-muted bg-code p-0.5 pl-3">
      <View className="h-2.5 w-2.5 rounded-full bg-danger" />
      <Text variant="label" aria-live="polite" className="mr-1 text-code-ink">
        {t('line', { line })}
      </Text>
      {renderMoveButton('up')}
      {renderMoveButton('down')}
      <IconButton
        variant="overlay"
        className="bg-code-raised"
        icon="trash-2"
        label={t('remove')}
        onPress={() => moveToLine(null)}
      />
    </View>
  );
}
