import { Icon, SpringPressable, Text, type IconName } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { memo, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { INDENT } from './text-edits';

/** In order of how often a beginner needs them. */
const SYMBOLS = [...';()"', '\\n', ..."{}=,%&+-*/<>[]!|#'_.:\\"];

/** On web, a mouse press on a key would otherwise take the focus, and close a phone's keyboard. */
const KEEP_FOCUS_PROPS = { onMouseDown: (event: { preventDefault: () => void }) => event.preventDefault() };

interface SymbolKeyProps {
  label: string;
  symbol?: string;
  icon?: IconName;
  onPress: () => void;
}

function SymbolKey({ label, symbol, icon, onPress }: SymbolKeyProps): ReactElement {
  return (
    <SpringPressable
      aria-label={label}
      tabIndex={icon ? 0 : -1}
      className="h-11 w-11 items-center justify-center rounded-xl bg-code-key"
      onPress={onPress}
    >
      {icon ? (
        <Icon name={icon} color="codeInk" />
      ) : (
        <Text variant="mono" className="font-mono-bold text-base text-code-ink">
          {symbol}
        </Text>
      )}
    </SpringPressable>
  );
}

interface SymbolToolbarProps {
  onInsert: (symbol: string) => void;
  /** Adds a key that closes the keyboard, which a multiline field has no other way to do on iOS. */
  onHideKeyboard?: () => void;
}

export const SymbolToolbar = memo(function SymbolToolbar({
  onInsert,
  onHideKeyboard,
}: SymbolToolbarProps): ReactElement {
  const { t } = useTranslation('codeEditor');
  return (
    <View role="toolbar" aria-label={t('symbols')} className="flex-row bg-code-raised" {...KEEP_FOCUS_PROPS}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-1 p-1.5"
      >
        {SYMBOLS.map((symbol) => (
          <SymbolKey key={symbol} label={t('insert', { symbol })} symbol={symbol} onPress={() => onInsert(symbol)} />
        ))}
        <SymbolKey label={t('indent')} icon="chevrons-right" onPress={() => onInsert(INDENT)} />
      </ScrollView>
      {onHideKeyboard && (
        <View className="border-l border-code p-1.5">
          <SymbolKey label={t('hideKeyboard')} icon="chevron-down" onPress={onHideKeyboard} />
        </View>
      )}
    </View>
  );
});
