import { Icon, SpringPressable, Text } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { useEffect, useRef, type PropsWithChildren, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

/** The stored main file has no name. An export names it after the circuit. */
export const MAIN_FILE_NAME = 'sketch.ino';

/** The part of the previous tab that stays in view. */
const PREVIOUS_TAB_MARGIN = 40;

interface FileTabsProps extends PropsWithChildren {
  /** The files beside the main one, which is named undefined. */
  fileNames: readonly string[];
  activeName: string | undefined;
  namesWithErrors?: readonly (string | undefined)[];
  onSelect: (name: string | undefined) => void;
  /** Follows a tap on the active tab, unless that is the main file's. */
  onOpenMenu?: () => void;
}

/** A program's files as tabs, followed by `children`. */
export function FileTabs({
  fileNames,
  activeName,
  namesWithErrors,
  onSelect,
  onOpenMenu,
  children,
}: FileTabsProps): ReactElement {
  const { t } = useTranslation('codeEditor', 'files');
  const scrollViewRef = useRef<ScrollView>(null);
  const widthsRef = useRef(new Map<string | undefined, number>());
  const names = [undefined, ...fileNames];

  const revealActiveTab = useLatestCallback(() => {
    // Scrolling forces a layout.
    if (fileNames.length === 0) return;
    const left = names
      .slice(0, names.indexOf(activeName))
      .reduce((sum, name) => sum + (widthsRef.current.get(name) ?? 0), 0);
    scrollViewRef.current?.scrollTo({ x: Math.max(0, left - PREVIOUS_TAB_MARGIN), animated: false });
  });
  useEffect(revealActiveTab, [activeName, revealActiveTab]);

  function renderTab(name: string | undefined): ReactElement {
    const label = name ?? MAIN_FILE_NAME;
    const isActive = name === activeName;
    const hasMenu = isActive && name !== undefined && onOpenMenu !== undefined;
    const hasError = namesWithErrors?.includes(name) ?? false;
    return (
      <SpringPressable
        key={name ?? ''}
        role="tab"
        aria-selected={isActive}
        aria-label={hasError ? t('withErrors', { name: label }) : label}
        accessibilityHint={hasMenu ? t('edit') : undefined}
        className={`h-11 flex-row items-center gap-1 border-b-2 px-3 ${isActive ? 'border-code-string bg-code' : 'border-code-raised'}`}
        onLayout={({ nativeEvent }) => {
          widthsRef.current.set(name, nativeEvent.layout.width);
          revealActiveTab();
        }}
        onPress={hasMenu ? onOpenMenu : () => onSelect(name)}
      >
        {hasError && <Icon name="x-circle" size={12} color="danger" />}
        <Text
          variant="mono"
          numberOfLines={1}
          className={`max-w-40 font-mono-bold text-[13px] ${isActive ? 'text-code-ink' : 'text-code-muted'}`}
        >
          {label}
        </Text>
        {hasMenu && <Icon name="edit-2" size={12} color="codeMuted" />}
      </SpringPressable>
    );
  }

  return (
    <View className="flex-row items-center bg-code-raised">
      <ScrollView
        ref={scrollViewRef}
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        className="shrink grow-0"
        onLayout={revealActiveTab}
      >
        <View role="tablist" aria-label={t('title')} className="flex-row">
          {names.map(renderTab)}
        </View>
      </ScrollView>
      {children}
    </View>
  );
}
