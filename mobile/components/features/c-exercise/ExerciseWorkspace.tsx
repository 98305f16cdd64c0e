import type { ExerciseStep } from '@blinkbench/contracts/content';
import type { Diagnostic } from '@blinkbench/engine/diagnostics';
import { CodeEditor, type CodeEditorHandle } from '@blinkbench/mobile/components/features/code-editor';
import { Button, OverflowScrollView, Text } from '@blinkbench/mobile/components/ui';
import { useIsKeyboardVisible } from '@blinkbench/mobile/src/hooks/useIsKeyboardVisible';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

import { CasePanel } from './ExerciseBrief';
import { ResultCard } from './ResultCard';
import { useExerciseCheck } from './useExerciseCheck';

export interface ExerciseWorkspaceProps {
  step: ExerciseStep;
  /** Such as "Exercise 1 of 3". */
  positionText: string;
  source: string;
  /** Controls before the Check button. */
  actions: ReactNode;
  onChange: (source: string) => void;
  onGraded: (isPassed: boolean) => void;
}

/** The editor with its Check button, above the expected output or the latest result. */
export function ExerciseWorkspace({
  step,
  positionText,
  source,
  actions,
  onChange,
  onGraded,
}: ExerciseWorkspaceProps): ReactElement {
  const { t } = useTranslation('cExercise');
  const isKeyboardVisible = useIsKeyboardVisible();
  const editorRef = useRef<CodeEditorHandle>(null);
  const { result, isStale, diagnostics, isChecking, startCheck } = useExerciseCheck(step, source, onGraded);

  const focusDiagnostic = ({ line, column }: Diagnostic): void => {
    if (line !== undefined) editorRef.current?.focusPosition(line, column);
  };

  return (
    <>
      <View className="flex-1 overflow-hidden rounded-panel">
        <View className="flex-row items-center gap-1.5 rounded-t-panel border border-b-0 border-accent-line bg-accent-tint py-1.5 pl-3.5 pr-2">
          <View className="flex-1">
            <Text variant="label" numberOfLines={2} className="leading-4">
              {step.title}
            </Text>
            <Text variant="caption" numberOfLines={1} className="text-xs">
              {positionText}
            </Text>
          </View>
          {actions}
          <Button
            size="sm"
            icon="ion:play"
            label={t('check')}
            isLoading={isChecking}
            onPress={() => {
              Keyboard.dismiss();
              startCheck();
            }}
          />
        </View>
        <CodeEditor ref={editorRef} source={source} diagnostics={diagnostics} onChange={onChange} />
      </View>
      {!isKeyboardVisible && (
        <OverflowScrollView className="max-h-[42%]">
          {result ? (
            <ResultCard result={result} isStale={isStale} onSelectDiagnostic={focusDiagnostic} />
          ) : (
            <CasePanel exerciseCase={step} outputKind="expected" />
          )}
        </OverflowScrollView>
      )}
    </>
  );
}
