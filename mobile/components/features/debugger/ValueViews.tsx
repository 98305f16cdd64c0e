import { clampNumber } from '@blinkbench/engine/utilities';
import { CodeText } from '@blinkbench/mobile/components/features/code-view';
import type { SimulationController } from '@blinkbench/mobile/components/features/simulation';
import { BottomSheet, SectionLabel, SpringPressable, Text } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { mergeClasses } from '@blinkbench/mobile/src/lib/class-names';
import { useFontScale } from '@blinkbench/mobile/src/theme';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';

import { useWatchedValues, type WatchedValue } from './useWatchedValues';

/** With the padding of a tile's cell, this lines the first tile up with the text above it. */
const STRIP_PADDING = 12;
/** The fraction shows that the strip scrolls. */
const MAX_VISIBLE_TILE_COUNT = 3.3;
const MIN_VISIBLE_TILE_COUNT = 1.5;
const TILE_CHARACTER_WIDTH = 8.7;
/** The padding and border of a tile, and the padding of its cell. */
const TILE_INSET_WIDTH = 30;

interface ValueItemProps extends WatchedValue {
  isRow?: boolean;
  onOpen: (label: string) => void;
}

function ValueItem({ kind, label, text, isChanged, isRow, onOpen }: ValueItemProps): ReactElement {
  const { t } = useTranslation('debugger');
  return (
    <SpringPressable
      aria-label={t(isChanged ? 'values.changed' : 'values.unchanged', { label, text })}
      className={mergeClasses(
        'min-h-11 rounded-panel border px-2.5 py-1',
        isRow && 'flex-row flex-wrap content-center items-center justify-between gap-x-3',
        isChanged ? 'border-accent bg-accent-tint' : 'border-inset bg-inset',
      )}
      onPress={() => onOpen(label)}
    >
      <View className="max-w-full flex-row items-center gap-1.5">
        <View
          className={mergeClasses('h-2 w-2 rounded-full', kind === 'pin' ? 'bg-block-pins' : 'bg-block-variables')}
        />
        <Text variant={isRow ? 'label' : 'caption'} numberOfLines={1} className="shrink">
          {label}
        </Text>
      </View>
      <Text
        variant="mono"
        numberOfLines={isRow ? 3 : 1}
        className={mergeClasses('shrink font-mono-bold', isChanged && 'text-accent-ink')}
      >
        {text}
      </Text>
    </SpringPressable>
  );
}

/** Returns the sheet that shows one of `values` in full, and the function that opens it for a label. */
function useValueSheet(values: WatchedValue[]): [ReactElement | undefined, (label: string) => void] {
  const [openLabel, setOpenLabel] = useState<string | null>(null);
  const value = values.find(({ label }) => label === openLabel);
  // A local that leaves its scope closes the sheet, which must not reopen on the next call.
  if (openLabel !== null && !value) setOpenLabel(null);
  const sheet = value && (
    <BottomSheet isOpen title={value.label} subtitle={value.typeName} onClose={() => setOpenLabel(null)}>
      <View tabIndex={0} className="rounded-input bg-code p-3.5">
        <CodeText isSelectable className="text-sm leading-6 text-code-ink">
          {value.text}
        </CodeText>
      </View>
    </BottomSheet>
  );
  return [sheet, setOpenLabel];
}

/** The variables and pins in one row, which scrolls to the first that changed. */
export function ValueStrip({ controller }: { controller: SimulationController }): ReactElement | null {
  const { t } = useTranslation('debugger');
  const values = useWatchedValues(controller);
  const [sheet, openSheet] = useValueSheet(values);
  const listRef = useRef<FlatList<WatchedValue>>(null);
  const [stripWidth, setStripWidth] = useState(useWindowDimensions().width);
  const fontScale = Math.max(1, useFontScale());
  const [minWidth, maxWidth] = [MAX_VISIBLE_TILE_COUNT / fontScale, MIN_VISIBLE_TILE_COUNT].map(
    (tileCount) => (stripWidth - 2 * STRIP_PADDING) / Math.min(values.length, tileCount),
  );
  const changedIndex = values.findIndex(({ isChanged }) => isChanged);

  useEffect(() => {
    if (changedIndex >= 0) listRef.current?.scrollToIndex({ index: changedIndex, viewPosition: 0.5 });
  }, [changedIndex]);

  function getTileWidth({ label, text }: WatchedValue): number {
    const textWidth = Math.max(label.length, text.length) * TILE_CHARACTER_WIDTH * fontScale;
    return clampNumber(textWidth + TILE_INSET_WIDTH, minWidth, maxWidth);
  }

  function getItemLayout(_values: unknown, index: number): { index: number; offset: number; length: number } {
    const offset = values.slice(0, index).reduce((left, value) => left + getTileWidth(value), STRIP_PADDING);
    return { index, offset, length: getTileWidth(values[index]) };
  }

  function renderTile({ item }: { item: WatchedValue }): ReactElement {
    return (
      <View className="px-1" style={{ width: getTileWidth(item) }}>
        <ValueItem {...item} onOpen={openSheet} />
      </View>
    );
  }

  if (values.length === 0) return null;
  return (
    <View
      role="group"
      aria-label={t('values.title')}
      onLayout={({ nativeEvent }) => setStripWidth(nativeEvent.layout.width)}
    >
      <FlatList
        getItemLayout={getItemLayout}
        initialNumToRender={Math.ceil(MAX_VISIBLE_TILE_COUNT)}
        windowSize={5}
        ref={listRef}
        horizontal
        data={values}
        renderItem={renderTile}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{ paddingHorizontal: STRIP_PADDING }}
      />
      {sheet}
    </View>
  );
}

/** The variables and the pins as two titled lists, for a sidebar. */
export function ValueSections({ controller }: { controller: SimulationController }): ReactElement {
  const { t } = useTranslation('debugger');
  const values = useWatchedValues(controller);
  const [sheet, openSheet] = useValueSheet(values);
  return (
    <>
      {[...new Set(values.map(({ kind }) => kind))].map((kind) => (
        <View key={kind}>
          <SectionLabel title={t(`values.sections.${kind}`)} className="h-11 pl-1" />
          <View role="group" aria-label={t(`values.sections.${kind}`)} className="gap-1.5">
            {values.map(
              (value, index) => value.kind === kind && <ValueItem key={index} {...value} isRow onOpen={openSheet} />,
            )}
          </View>
        </View>
      ))}
      {sheet}
    </>
  );
}
