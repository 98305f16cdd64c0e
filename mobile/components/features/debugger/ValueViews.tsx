import type { SimulationController } from '@blinkbench/mobile/components/features/simulation';
import { SectionLabel, Text } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { mergeClasses } from '@blinkbench/mobile/src/lib/class-names';
import { useFontScale } from '@blinkbench/mobile/src/theme';
import { useDeferredValue, useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { useWatchedValues, type WatchedValue } from './useWatchedValues';

const STRIP_PADDING = 16;
const TILE_GAP = 8;
/** The fraction shows that the strip scrolls. */
const MAX_VISIBLE_TILE_COUNT = 3.3;

/** A tile of `width`, or else a row. */
function ValueItem({ kind, label, text, isChanged, width }: WatchedValue & { width?: number }): ReactElement {
  const { t } = useTranslation('debugger');
  const isRow = width === undefined;
  return (
    <View
      accessible
      role="listitem"
      aria-label={t(isChanged ? 'values.changed' : 'values.unchanged', { label, text })}
      className={mergeClasses(
        'rounded-panel border px-2.5 py-1',
        isRow && 'min-h-10 flex-row flex-wrap content-center items-center justify-between gap-x-3',
        isChanged ? 'border-accent bg-accent-tint' : 'border-inset bg-inset',
      )}
      style={{ width }}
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
    </View>
  );
}

/** The variables and pins in one row, which scrolls to the first that changed. */
export function ValueStrip({ controller }: { controller: SimulationController }): ReactElement | null {
  const { t } = useTranslation('debugger');
  const values = useWatchedValues(controller);
  const scrollViewRef = useRef<ScrollView>(null);
  const [stripWidth, setStripWidth] = useState(useWindowDimensions().width);
  const visibleTileCount = Math.min(values.length, MAX_VISIBLE_TILE_COUNT / Math.max(1, useFontScale()));
  const tilePitch = (stripWidth - 2 * STRIP_PADDING + TILE_GAP) / visibleTileCount;
  const changedIndex = values.findIndex(({ isChanged }) => isChanged);
  // A sketch can have a hundred variables. Those past the view mount in the background.
  const areAllMounted = useDeferredValue(true, false);
  const mountedCount = areAllMounted ? values.length : Math.max(0, changedIndex) + Math.ceil(MAX_VISIBLE_TILE_COUNT);

  useEffect(() => {
    if (changedIndex >= 0) scrollViewRef.current?.scrollTo({ x: Math.max(0, (changedIndex - 1) * tilePitch) });
  }, [changedIndex, tilePitch]);

  if (values.length === 0) return null;
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="list"
      aria-label={t('values.title')}
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      className="shrink-0 grow-0"
      contentContainerStyle={{ gap: TILE_GAP, paddingHorizontal: STRIP_PADDING }}
      onLayout={({ nativeEvent }) => setStripWidth(nativeEvent.layout.width)}
    >
      {values.slice(0, mountedCount).map((value, index) => (
        <ValueItem key={index} {...value} width={Math.max(0, tilePitch - TILE_GAP)} />
      ))}
    </ScrollView>
  );
}

/** The variables and the pins as two titled lists, for a sidebar. */
export function ValueSections({ controller }: { controller: SimulationController }): ReactElement {
  const { t } = useTranslation('debugger');
  const values = useWatchedValues(controller);
  return (
    <>
      {[...new Set(values.map(({ kind }) => kind))].map((kind) => (
        <View key={kind}>
          <SectionLabel title={t(`values.sections.${kind}`)} className="h-11 pl-1" />
          <View role="list" aria-label={t(`values.sections.${kind}`)} className="gap-1.5">
            {values.map((value, index) => value.kind === kind && <ValueItem key={index} {...value} />)}
          </View>
        </View>
      ))}
    </>
  );
}
