import { tokenizeForHighlighting } from '@blinkbench/engine/c/highlighting';
import { CodeTokens, type SourceLine } from '@blinkbench/mobile/components/features/code-view';
import { Icon } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { FONT_FAMILIES, THEME_COLORS } from '@blinkbench/mobile/src/theme';
import { createContext, use, useDeferredValue, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, Text, View, type TextStyle } from 'react-native';

import type { EditorLine } from './editor-lines';
import { listMatchOffsets } from './text-edits';
import { INVISIBLE_TEXT_COLOR, type EditorMetrics } from './useEditorMetrics';

/** A wrapped row holds more characters than this, so a line never lacks a marker. Its row clips the surplus. */
const MIN_ROW_LENGTH = 14;

const MARK_STYLES = {
  warning: { bandClass: 'bg-warning/20', icon: { name: 'alert-triangle', color: 'warning' } },
  error: { bandClass: 'bg-danger/25', icon: { name: 'x-circle', color: 'danger' } },
} as const;

/** The texts of a line are many, so they take compiled styles and skip NativeWind's wrapper. */
const STYLES = StyleSheet.create({
  source: { fontFamily: FONT_FAMILIES.mono, color: THEME_COLORS.light.codeInk },
  number: {
    position: 'absolute',
    paddingRight: 8,
    fontFamily: FONT_FAMILIES.mono,
    fontSize: 12,
    textAlign: 'right',
    color: THEME_COLORS.light.codeMuted,
  },
  matches: { position: 'absolute', left: 0, right: 0, color: INVISIBLE_TEXT_COLOR },
});

export type LineMark = keyof typeof MARK_STYLES;

/** Carries a row's line number past its views, which therefore do not render when a line is added above. */
const LineContext = createContext(1);

/** A new line is drawn before the lines below it are numbered again. */
function LineNumber(): string {
  return String(useDeferredValue(use(LineContext)));
}

/** Text that wraps exactly as the input over it does. */
export function WrappedText({
  metrics,
  style,
  children,
}: PropsWithChildren<{ metrics: EditorMetrics; style?: TextStyle }>): ReactElement {
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      textBreakStrategy="simple"
      cssInterop={false}
      style={[STYLES.source, metrics.sourceStyle, style]}
    >
      {children}
    </Text>
  );
}

function MarkBand({ mark }: { mark: LineMark }): ReactElement {
  const line = use(LineContext);
  const { t } = useTranslation('codeEditor');
  const { bandClass, icon } = MARK_STYLES[mark];
  return (
    <View
      accessible
      role="img"
      aria-label={t(`marks.${mark}`, { line })}
      className={`absolute inset-0 pl-1 pt-[5px] ${bandClass}`}
    >
      <Icon {...icon} size={12} />
    </View>
  );
}

function BreakpointDot(): ReactElement {
  const line = use(LineContext);
  const { t } = useTranslation('codeView');
  return (
    <View
      accessible
      role="img"
      aria-label={t('breakpoint', { line })}
      className="absolute left-[5px] top-1.5 h-2.5 w-2.5 rounded-full bg-danger"
    />
  );
}

interface MatchProps {
  metrics: EditorMetrics;
  text: string;
  findQuery: string;
  /** The column of the current match, if it is on this line. */
  matchColumnIndex?: number;
}

function MatchHighlights({ metrics, text, findQuery, matchColumnIndex }: MatchProps): ReactElement | null {
  const offsets = listMatchOffsets(text, findQuery);
  if (offsets.length === 0) return null;
  return (
    <WrappedText metrics={metrics} style={STYLES.matches}>
      {text.slice(0, offsets[0])}
      {offsets.map((offset, index) => [
        <Text key={offset} className={offset === matchColumnIndex ? 'bg-warning/35' : 'bg-info/30'}>
          {text.slice(offset, offset + findQuery.length)}
        </Text>,
        text.slice(offset + findQuery.length, offsets.at(index + 1)),
      ])}
    </WrappedText>
  );
}

interface EditorRowProps extends MatchProps, EditorLine {
  /** Starts at 1. */
  line: number;
  hasCaret: boolean;
  hasBreakpoint: boolean;
  mark?: LineMark;
  onToggleBreakpoint?: (lineId: number) => void;
}

function ColoredText({ metrics, text, startsInComment }: SourceLine & { metrics: EditorMetrics }): ReactElement {
  return (
    <WrappedText metrics={metrics}>
      <CodeTokens spans={tokenizeForHighlighting(text || ' ', startsInComment).spans} />
    </WrappedText>
  );
}

/** One line with its number and its marks. A tap on the number toggles a breakpoint. */
export function EditorRow({
  metrics,
  id,
  line,
  text,
  startsInComment,
  hasCaret,
  hasBreakpoint,
  mark,
  findQuery,
  matchColumnIndex,
  onToggleBreakpoint,
}: EditorRowProps): ReactElement {
  return (
    <LineContext value={line}>
      <View className={`overflow-hidden web:contain-content ${hasCaret ? 'bg-code-raised' : ''}`}>
        {hasBreakpoint && <BreakpointDot />}
        {mark && <MarkBand mark={mark} />}
        {findQuery !== '' && (
          <MatchHighlights metrics={metrics} text={text} findQuery={findQuery} matchColumnIndex={matchColumnIndex} />
        )}
        <ColoredText metrics={metrics} text={text} startsInComment={startsInComment} />
        <Text
          aria-hidden
          allowFontScaling={false}
          suppressHighlighting
          cssInterop={false}
          style={[STYLES.number, metrics.numberStyle]}
          onPress={onToggleBreakpoint && (() => onToggleBreakpoint(id))}
        >
          <LineNumber />
          {'\n↳'.repeat(text.length / MIN_ROW_LENGTH)}
        </Text>
      </View>
    </LineContext>
  );
}
