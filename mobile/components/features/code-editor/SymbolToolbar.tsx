import { getToggleProps, Icon, SpringPressable, Text, type IconName } from '@blinkbench/mobile/components/ui';
import { useIsKeyboardVisible } from '@blinkbench/mobile/src/hooks/useIsKeyboardVisible';
import { useMountedCount } from '@blinkbench/mobile/src/hooks/useMountedCount';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import type { ReactElement, RefObject } from 'react';
import { Keyboard, ScrollView, View, type TextInput } from 'react-native';
import { useStore } from 'zustand';

import type { EditorStore } from './editor.store';
import { reindentText } from './reindent';
import { INDENT } from './text-edits';
import type { LineBreakpoints } from './TextLayer';

/** In order of how often a beginner needs them. */
const SYMBOLS = [...';,(){}="', '\\n', ..."%&+-*/<>[]!|#'_.:\\"];
/** As many as a phone shows. */
const KEY_COUNT_PER_FRAME = 7;

const KEY_CLASSES = 'h-11 w-11 items-center justify-center rounded-xl bg-code-key';

function SymbolKey({ symbol, onInsert }: { symbol: string; onInsert: (symbol: string) => void }): ReactElement {
  const { t } = useTranslation('codeEditor');
  return (
    <SpringPressable
      aria-label={t('insert', { symbol })}
      tabIndex={-1}
      className={KEY_CLASSES}
      onPress={() => onInsert(symbol)}
    >
      <Text variant="mono" className="font-mono-bold text-base text-code-ink">
        {symbol}
      </Text>
    </SpringPressable>
  );
}

function IconKey({ label, icon, onPress }: { label: string; icon: IconName; onPress: () => void }): ReactElement {
  return (
    <SpringPressable aria-label={label} className={KEY_CLASSES} onPress={onPress}>
      <Icon name={icon} color="codeInk" />
    </SpringPressable>
  );
}

/** Toggles a breakpoint on the caret's line, for those who cannot tap its number. */
function BreakpointKey({ store, breakpoints }: { store: EditorStore; breakpoints: LineBreakpoints }): ReactElement {
  const { t } = useTranslation('codeView');
  const line = useStore(store, ({ caret }) => caret.lineIndex + 1);
  const isOn = breakpoints.lines.includes(line);
  return (
    <SpringPressable
      aria-label={t('breakpoint', { line })}
      {...getToggleProps(isOn)}
      className={KEY_CLASSES}
      onPress={() => breakpoints.toggle(line)}
    >
      <View className={`h-4 w-4 rounded-full border-2 border-danger ${isOn ? 'bg-danger' : ''}`} />
    </SpringPressable>
  );
}

interface SymbolToolbarProps {
  store: EditorStore;
  inputRef: RefObject<TextInput | null>;
  breakpoints?: LineBreakpoints;
}

export function SymbolToolbar({ store, inputRef, breakpoints }: SymbolToolbarProps): ReactElement {
  const { t } = useTranslation('codeEditor');
  const isKeyboardVisible = useIsKeyboardVisible();
  const mountedCount = useMountedCount(SYMBOLS.length, KEY_COUNT_PER_FRAME);

  function insertSymbol(symbol: string): void {
    inputRef.current?.focus();
    store.getState().insertAtCaret(symbol);
  }

  function reindentSource(): void {
    const { text, selection, applyEdit } = store.getState();
    applyEdit(reindentText(text, selection.end));
    store.setState({ isTyping: false });
  }

  return (
    <View role="toolbar" aria-label={t('symbols')} className="flex-row">
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-1 p-1.5"
      >
        {SYMBOLS.slice(0, mountedCount).map((symbol) => (
          <SymbolKey key={symbol} symbol={symbol} onInsert={insertSymbol} />
        ))}
        {mountedCount > SYMBOLS.length && (
          <>
            <IconKey label={t('indent')} icon="chevrons-right" onPress={() => insertSymbol(INDENT)} />
            <IconKey label={t('reindent')} icon="align-left" onPress={reindentSource} />
          </>
        )}
      </ScrollView>
      {(breakpoints || isKeyboardVisible) && (
        <View className="flex-row gap-1 border-l border-code p-1.5">
          {breakpoints && <BreakpointKey store={store} breakpoints={breakpoints} />}
          {/* A multiline field has no other way to close the keyboard on iOS. */}
          {isKeyboardVisible && (
            <IconKey label={t('hideKeyboard')} icon="chevron-down" onPress={() => Keyboard.dismiss()} />
          )}
        </View>
      )}
    </View>
  );
}
