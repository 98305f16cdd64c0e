import type { Diagnostic } from '@blinkbench/engine/diagnostics';
import { useIsKeyboardVisible } from '@blinkbench/mobile/src/hooks/useIsKeyboardVisible';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { mergeClasses } from '@blinkbench/mobile/src/lib/class-names';
import { useTheme } from '@blinkbench/mobile/src/theme';
import { useEffect, useImperativeHandle, useMemo, useRef, useState, type ReactElement, type Ref } from 'react';
import { Keyboard, Platform, ScrollView, TextInput, View, type TextInputKeyPressEvent } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { ColoredLines, LineGutter, type LineMark } from './EditorLines';
import { splitSourceLines } from './source-lines';
import { SymbolToolbar } from './SymbolToolbar';
import { getOffset, getPosition, INDENT, normalizeWhitespace } from './text-edits';
import { getLineTop, useEditorMetrics, VERTICAL_PADDING } from './useEditorMetrics';
import { useScrollAxis } from './useScrollAxis';
import { useTextEditing } from './useTextEditing';

/** Lines are rendered in pages of this size: those in view, and one more on each side. */
const PAGE_LINE_COUNT = 12;
/** Room for what is typed before the next render, so that the input never wraps or scrolls by itself. */
const SPARE_COLUMN_COUNT = 4;
const SPARE_LINE_COUNT = 1;
/** Hinting rounds a glyph's advance, and Android rounds the font size up to whole pixels. */
const MAX_ADVANCE_ERROR = 0.6;
const CARET_MARGIN_COLUMN_COUNT = 3;
/** Android reads the colour `transparent`, whose value is 0, as unset. */
const INVISIBLE_TEXT_COLOR = '#FFFFFF00';

export interface CodeEditorHandle {
  /** Focuses the editor with its caret at `line` and `column`, which start at 1. */
  focusPosition(line: number, column?: number): void;
}

interface CodeEditorProps {
  source: string;
  onChange: (source: string) => void;
  /** Errors and warnings mark their lines. */
  diagnostics?: readonly Diagnostic[];
  /** Starts at 1. It is marked and kept in view. */
  runningLine?: number;
  isReadOnly?: boolean;
  className?: string;
  ref?: Ref<CodeEditorHandle>;
}

function hideKeyboard(): void {
  Keyboard.dismiss();
}

/**
 * Edits C in a plain TextInput with invisible text, over coloured copies of the lines in view. Styled spans inside
 * the input would be rebuilt for the whole text on each keystroke, and a browser's textarea cannot hold them.
 */
export function CodeEditor({
  source,
  onChange,
  diagnostics = [],
  runningLine,
  isReadOnly = false,
  className,
  ref,
}: CodeEditorProps): ReactElement {
  const { t } = useTranslation('codeEditor');
  const { colors } = useTheme();
  const metrics = useEditorMetrics();
  const isKeyboardVisible = useIsKeyboardVisible();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const [pageIndex, setPageIndex] = useState(0);

  const text = useMemo(() => normalizeWhitespace(source), [source]);
  const { lines, columnCount } = useMemo(() => splitSourceLines(text), [text]);
  const { selection, inputProps, insertAtCaret, moveCaret } = useTextEditing(text, onChange);
  const { revealRange: revealColumns, ...horizontalAxis } = useScrollAxis('x');
  const { revealRange: revealLines, ...verticalAxis } = useScrollAxis('y', (offset) =>
    setPageIndex(Math.floor(offset / (metrics.lineHeight * PAGE_LINE_COUNT))),
  );

  const hasCaret = isFocused && !isReadOnly && selection.start === selection.end;
  const caret = hasCaret ? getPosition(text, selection.end) : undefined;
  const caretColumnIndex = caret?.columnIndex;
  const errorLine = isFocused ? undefined : diagnostics.find(({ severity }) => severity === 'error')?.line;
  const revealedLine = runningLine ?? (caret ? caret.lineIndex + 1 : errorLine);

  useEffect(() => {
    if (revealedLine === undefined) return;
    const top = getLineTop(revealedLine - 1, metrics);
    revealLines(top - metrics.lineHeight, top + 2 * metrics.lineHeight);
  }, [revealedLine, caretColumnIndex, metrics, revealLines]);

  useEffect(() => {
    if (caretColumnIndex === undefined) return;
    revealColumns(
      (caretColumnIndex - 3 * CARET_MARGIN_COLUMN_COUNT) * metrics.characterWidth,
      (caretColumnIndex + CARET_MARGIN_COLUMN_COUNT) * metrics.characterWidth,
    );
  }, [caretColumnIndex, metrics, revealColumns]);

  useImperativeHandle(ref, () => ({
    focusPosition(line, column = 1) {
      inputRef.current?.focus();
      moveCaret(getOffset(text, { lineIndex: line - 1, columnIndex: column - 1 }));
    },
  }));

  const insertSymbol = useLatestCallback((symbol: string) => {
    inputRef.current?.focus();
    insertAtCaret(symbol);
  });

  /** In a browser Tab indents. Escape and Shift+Tab leave the editor. */
  function handleKeyPress(event: TextInputKeyPressEvent): void {
    if (event.nativeEvent.key === 'Escape') inputRef.current?.blur();
    if (event.nativeEvent.key !== 'Tab' || isReadOnly || !('shiftKey' in event) || event.shiftKey) return;
    event.preventDefault();
    insertAtCaret(INDENT);
  }

  function getLineMark(lineIndex: number): LineMark {
    const severities = diagnostics.filter(({ line }) => line === lineIndex + 1).map(({ severity }) => severity);
    if (severities.includes('error')) return 'error';
    if (runningLine === lineIndex + 1) return 'running';
    if (severities.includes('warning')) return 'warning';
    return caret?.lineIndex === lineIndex ? 'caret' : 'none';
  }

  const firstLineIndex = Math.max(0, (pageIndex - 1) * PAGE_LINE_COUNT);
  const visibleLines = lines.slice(
    firstLineIndex,
    (pageIndex + 2) * PAGE_LINE_COUNT + verticalAxis.viewLength / metrics.lineHeight,
  );
  const visibleLineIndexes = visibleLines.map((_, index) => firstLineIndex + index);
  const gutterWidth = 26 + 8 * String(lines.length).length;
  const textWidth = (columnCount + SPARE_COLUMN_COUNT) * (metrics.characterWidth + MAX_ADVANCE_ERROR);
  const textHeight = getLineTop(lines.length + SPARE_LINE_COUNT, metrics);

  return (
    <View className={mergeClasses('flex-1 overflow-hidden bg-code', className)}>
      <ScrollView {...verticalAxis.scrollViewProps} indicatorStyle="white" className="flex-1">
        {visibleLineIndexes.map((lineIndex) => (
          <LineGutter
            key={lineIndex}
            lineIndex={lineIndex}
            metrics={metrics}
            mark={getLineMark(lineIndex)}
            width={gutterWidth}
          />
        ))}
        <ScrollView {...horizontalAxis.scrollViewProps} bounces={false} style={{ marginLeft: gutterWidth }}>
          <View
            style={{
              width: Math.max(textWidth, horizontalAxis.viewLength),
              height: Math.max(textHeight, verticalAxis.viewLength),
            }}
          >
            <ColoredLines lineIndex={firstLineIndex} metrics={metrics} lines={visibleLines} />
            <TextInput
              ref={inputRef}
              {...inputProps}
              multiline
              aria-label={t('label')}
              readOnly={isReadOnly}
              scrollEnabled={false}
              allowFontScaling={false}
              autoCapitalize="none"
              autoComplete="off"
              autoCorrect={false}
              spellCheck={false}
              smartInsertDelete={false}
              disableFullscreenUI
              // React Native has no prop for smart quotes and dashes. This keyboard types neither.
              keyboardType={Platform.OS === 'ios' ? 'ascii-capable' : 'default'}
              textAlignVertical="top"
              cursorColor={colors.codeInk}
              selectionColor={Platform.OS === 'ios' ? colors.codeFunction : undefined}
              className="absolute inset-0 pb-0 pl-1 pr-0 web:overflow-hidden web:whitespace-pre web:caret-code-ink web:outline-none web:selection:bg-info/40"
              style={[metrics.textStyle, { color: INVISIBLE_TEXT_COLOR, paddingTop: VERTICAL_PADDING }]}
              onFocus={() => setIsFocused(true)}
              onBlur={() => {
                setIsFocused(false);
                revealColumns(0, 0);
              }}
              onKeyPress={handleKeyPress}
            />
          </View>
        </ScrollView>
      </ScrollView>
      {!isReadOnly && (
        <SymbolToolbar onInsert={insertSymbol} onHideKeyboard={isKeyboardVisible ? hideKeyboard : undefined} />
      )}
    </View>
  );
}
