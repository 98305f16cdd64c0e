import { Text } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { useTheme } from '@blinkbench/mobile/src/theme';
import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { useStore } from 'zustand';

import type { EditorStore } from './editor.store';
import { EditorButton } from './EditorButton';
import { listMatchOffsets } from './text-edits';

interface FindBarProps {
  store: EditorStore;
  query: string;
  /** Returns the focus to the source, with its caret at `offset`. */
  onClose: (offset: number) => void;
}

export function FindBar({ store, query, onClose }: FindBarProps): ReactElement {
  const { t } = useTranslation('codeEditor', 'find');
  const { colors } = useTheme();
  const text = useStore(store, (state) => state.text);
  const findOffset = useStore(store, (state) => state.findOffset);
  const offsets = listMatchOffsets(text, query);
  const matchIndex = offsets.indexOf(findOffset ?? -1);

  function changeQuery(findQuery: string): void {
    store.setState({ findQuery, findOffset: listMatchOffsets(text, findQuery).at(0) });
  }

  function selectMatch(direction: -1 | 1): void {
    const offset = offsets.at((matchIndex + direction) % offsets.length);
    store.setState({ findOffset: offset });
    if (offset !== undefined && store.getState().isFocused) store.getState().moveCaret(offset);
  }

  function closeBar(): void {
    onClose(matchIndex < 0 ? store.getState().selection.end : offsets[matchIndex] + query.length);
    store.setState({ findQuery: null, findOffset: undefined });
  }

  return (
    <View className="flex-row items-center border-t border-code bg-code-raised pl-3">
      <TextInput
        autoFocus
        aria-label={t('label')}
        placeholder={t('label')}
        placeholderTextColor={colors.codeMuted}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        blurOnSubmit={false}
        value={query}
        className="h-11 min-w-0 flex-1 font-mono text-[16px] text-code-ink web:outline-none"
        onChangeText={changeQuery}
        onSubmitEditing={() => selectMatch(1)}
        onKeyPress={({ nativeEvent }) => nativeEvent.key === 'Escape' && closeBar()}
      />
      <Text variant="caption" aria-live="polite" className="px-1 text-code-muted">
        {query !== '' &&
          (offsets.length > 0 ? t('position', { number: matchIndex + 1, total: offsets.length }) : t('none'))}
      </Text>
      <EditorButton
        icon="chevron-up"
        label={t('previous')}
        disabled={offsets.length === 0}
        onPress={() => selectMatch(-1)}
      />
      <EditorButton
        icon="chevron-down"
        label={t('next')}
        disabled={offsets.length === 0}
        onPress={() => selectMatch(1)}
      />
      <EditorButton icon="x" label={t('close')} onPress={closeBar} />
    </View>
  );
}
