import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { useTheme } from '@blinkbench/mobile/src/theme';
import type { ReactElement, RefObject } from 'react';
import { Platform, TextInput, type TextInputKeyPressEvent } from 'react-native';

import { INDENT } from './text-edits';
import { HORIZONTAL_PADDING, INVISIBLE_TEXT_COLOR, VERTICAL_PADDING, type LayerProps } from './useEditorMetrics';
import { useInputBinding } from './useInputBinding';

interface SourceInputProps extends LayerProps {
  inputRef: RefObject<TextInput | null>;
}

/** Holds the whole text, invisible, and draws only the caret and the selection. */
export function SourceInput({ store, metrics, inputRef }: SourceInputProps): ReactElement {
  const { t } = useTranslation('codeEditor');
  const { colors } = useTheme();
  const bindingProps = useInputBinding(store, inputRef);
  const { applyInputText, applyInputSelection, insertAtCaret } = store.getState();

  /** In a browser Tab indents. Escape and Shift+Tab leave the editor. */
  function handleKeyPress(event: TextInputKeyPressEvent): void {
    if (event.nativeEvent.key === 'Escape') inputRef.current?.blur();
    if (event.nativeEvent.key !== 'Tab' || !('shiftKey' in event) || event.shiftKey) return;
    event.preventDefault();
    insertAtCaret(INDENT);
  }

  return (
    <TextInput
      ref={inputRef}
      {...bindingProps}
      multiline
      aria-label={t('label')}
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
      textBreakStrategy="simple"
      cursorColor={colors.codeInk}
      selectionColor={Platform.OS === 'ios' ? colors.codeFunction : undefined}
      className="absolute inset-y-0 right-0 pb-0 font-mono web:overflow-hidden web:caret-code-ink web:outline-none web:selection:bg-info/40"
      style={[
        metrics.textStyle,
        {
          color: INVISIBLE_TEXT_COLOR,
          left: metrics.gutterWidth,
          paddingTop: VERTICAL_PADDING,
          paddingHorizontal: HORIZONTAL_PADDING,
        },
      ]}
      onChangeText={applyInputText}
      onSelectionChange={({ nativeEvent }) => applyInputSelection(nativeEvent.selection)}
      onFocus={() => store.setState({ isFocused: true })}
      onBlur={() => store.setState({ isFocused: false, isTyping: false })}
      onKeyPress={handleKeyPress}
    />
  );
}
