import { tokenizeForHighlighting } from '@blinkbench/engine/c/highlighting';
import { getToggleProps } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { mergeClasses } from '@blinkbench/mobile/src/lib/class-names';
import type { ViewRegistry } from '@blinkbench/mobile/src/lib/view-registry';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { CodeText } from './CodeText';
import { CodeTokens } from './CodeTokens';
import type { SourceLine } from './highlight-source';

const MAX_INDENT_LENGTH = 16;

/** The line number, then the indentation: it stands apart so that a long line wraps under its own start. */
function formatLinePrefix(text: string, line: number, lineCount: number): string {
  const lineNumber = String(line).padStart(Math.max(2, String(lineCount).length));
  const indent = text.slice(0, text.length - text.trimStart().length).replace(/\t/g, '  ');
  return `${lineNumber} ${indent.slice(0, MAX_INDENT_LENGTH)}`.replace(/ /g, '\u00a0');
}

interface BreakpointToggleProps {
  line: number;
  isOn: boolean;
  onToggle: (line: number) => void;
}

/** Covers its line. */
function BreakpointToggle({ line, isOn, onToggle }: BreakpointToggleProps): ReactElement {
  const { t } = useTranslation('codeView');
  return (
    <Pressable
      role="button"
      aria-label={t('breakpoint', { line })}
      {...getToggleProps(isOn)}
      className="absolute inset-0 active:bg-white/10"
      onPress={() => onToggle(line)}
    >
      {isOn && <View className="-ml-[3px] mt-2 h-2.5 w-2.5 rounded-full bg-danger" />}
    </Pressable>
  );
}

function LineText({ text, startsInComment }: SourceLine): ReactElement {
  return (
    <CodeText isSelectable className="flex-1 pl-1 text-caption leading-5 text-code-ink">
      <CodeTokens spans={tokenizeForHighlighting(text.trimStart(), startsInComment).spans} />
    </CodeText>
  );
}

export interface CodeLineProps extends SourceLine {
  /** Starts at 1. */
  line: number;
  lineCount: number;
  isMarked?: boolean;
  hasBreakpoint?: boolean;
  onToggleBreakpoint?: (line: number) => void;
  /** Receives the line's view, under its number. */
  rowViews?: ViewRegistry<string>;
}

export function CodeLine({
  line,
  lineCount,
  text,
  startsInComment,
  isMarked = false,
  hasBreakpoint = false,
  onToggleBreakpoint,
  rowViews,
}: CodeLineProps): ReactElement {
  return (
    <View
      ref={rowViews && ((view) => rowViews.attachView(String(line), view))}
      aria-current={isMarked || undefined}
      className={mergeClasses(
        'flex-row border-l-4 py-[3px] pl-2 pr-3',
        isMarked ? 'border-code-function bg-code-mark' : 'border-code',
      )}
    >
      <CodeText aria-hidden className={`text-caption leading-5 ${isMarked ? 'text-code-ink' : 'text-code-muted'}`}>
        {formatLinePrefix(text, line, lineCount)}
      </CodeText>
      <LineText text={text} startsInComment={startsInComment} />
      {onToggleBreakpoint && <BreakpointToggle line={line} isOn={hasBreakpoint} onToggle={onToggleBreakpoint} />}
    </View>
  );
}
