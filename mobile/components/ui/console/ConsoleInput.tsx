import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { useTheme } from '@blinkbench/mobile/src/theme';
import { useState, type ReactElement, type ReactNode } from 'react';
import { TextInput, View } from 'react-native';

import { IconButton } from '../controls/IconButton';

interface ConsoleInputProps {
  /** The accessible name. */
  label: string;
  leading?: ReactNode;
  /** Text that fails is not sent, and stays in the field. */
  validateText?: (text: string) => boolean;
  onSend: (text: string) => void;
}

/** A one-line input with a send button, for the bottom of a code-coloured log. */
export function ConsoleInput({ label, leading, validateText, onSend }: ConsoleInputProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [text, setText] = useState('');

  function sendText(): void {
    if (validateText?.(text) === false) return;
    onSend(text);
    setText('');
  }

  return (
    <View className="flex-row items-center gap-2 px-2 pb-2">
      {leading}
      <TextInput
        aria-label={label}
        placeholder={t('consolePlaceholder')}
        placeholderTextColor={colors.codeMuted}
        autoCapitalize="none"
        autoCorrect={false}
        spellCheck={false}
        enterKeyHint="send"
        blurOnSubmit={false}
        className="h-11 min-w-0 flex-1 rounded-full bg-code-raised px-4 font-medium text-[16px] text-code-ink web:text-ellipsis"
        value={text}
        onChangeText={setText}
        onSubmitEditing={sendText}
      />
      <IconButton variant="primary" icon="arrow-up" label={t('actions.send')} onPress={sendText} />
    </View>
  );
}
