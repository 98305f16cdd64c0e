import { getPartDefinition, PART_CATEGORIES, type PartCategory, type PartType } from '@blinkbench/engine/circuit';
import { FocusGroup } from '@blinkbench/mobile/components/features/circuit-canvas';
import { Chip, Text } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { searchParts } from '@blinkbench/mobile/src/lib/part-search';
import { startTransition, useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View, type NativeScrollEvent } from 'react-native';

import { ChipRow } from '../ChipRow';
import { SearchField } from './SearchField';
import { TileGrid } from './TileGrid';
import type { PartPlacer } from './usePartPlacer';

const WINDOW_HEIGHT_FRACTION = 0.45;
/** The chip for displays also covers the actuators that follow them. */
const CHIP_CATEGORIES = PART_CATEGORIES.filter((category) => category !== 'actuators');
/** A section is current once its heading is this near to the top of the list. */
const HEADING_THRESHOLD_PX = 24;

interface PartCatalogProps {
  types: readonly PartType[];
  placer: PartPlacer;
}

function CategorySection({ category, types, placer }: PartCatalogProps & { category: PartCategory }): ReactElement {
  const { t } = useTranslation('circuitEditor');
  const sectionTypes = types.filter((type) => getPartDefinition(type).category === category);
  return (
    <>
      <Text variant="overline" role="heading" aria-level={3}>
        {t(`palette.sections.${category}`)} · {sectionTypes.length}
      </Text>
      <TileGrid isScrollable types={sectionTypes} placer={placer} />
    </>
  );
}

function CategoryList({ types, placer }: PartCatalogProps): ReactElement {
  const { t } = useTranslation('circuitEditor');
  const scrollRef = useRef<ScrollView>(null);
  const offsetsRef = useRef(new Map<PartCategory, number>());
  const [currentCategory, setCurrentCategory] = useState<PartCategory | undefined>(CHIP_CATEGORIES[0]);
  // The sections mount one after another while the panel fades in, so that no commit holds all the pictures.
  const [sectionCount, setSectionCount] = useState(0);
  useEffect(() => {
    if (sectionCount < PART_CATEGORIES.length) startTransition(() => setSectionCount(sectionCount + 1));
  }, [sectionCount]);

  function handleScroll({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): void {
    const isAtEnd = contentOffset.y + layoutMeasurement.height >= contentSize.height - 1;
    const maxOffset = isAtEnd ? Infinity : contentOffset.y + HEADING_THRESHOLD_PX;
    setCurrentCategory(CHIP_CATEGORIES.findLast((category) => (offsetsRef.current.get(category) ?? 0) <= maxOffset));
  }

  return (
    <>
      <FocusGroup role="group" aria-label={t('palette.categories')}>
        <ChipRow>
          {CHIP_CATEGORIES.map((category) => (
            <Chip
              key={category}
              label={t([`palette.chips.${category}`, `palette.sections.${category}`])}
              isSelected={category === currentCategory}
              className="grow px-1"
              onPress={() => scrollRef.current?.scrollTo({ y: offsetsRef.current.get(category), animated: false })}
            />
          ))}
        </ChipRow>
      </FocusGroup>
      <FocusGroup role="group" aria-label={t('palette.title')} className="-mx-4 flex-1" hintClassName="right-4 top-0">
        <ScrollView
          ref={scrollRef}
          contentContainerClassName="px-4"
          keyboardShouldPersistTaps="handled"
          scrollEventThrottle={50}
          onScroll={({ nativeEvent }) => handleScroll(nativeEvent)}
        >
          {PART_CATEGORIES.slice(0, sectionCount).map((category) => (
            <View
              key={category}
              className="gap-1.5 pb-2.5"
              onLayout={({ nativeEvent }) => offsetsRef.current.set(category, nativeEvent.layout.y)}
            >
              <CategorySection category={category} types={types} placer={placer} />
            </View>
          ))}
        </ScrollView>
      </FocusGroup>
    </>
  );
}

function SearchResults({ types, placer }: PartCatalogProps): ReactElement {
  const { t } = useTranslation('circuitEditor');
  return (
    <FocusGroup role="group" aria-label={t('palette.title')} className="-mx-4 flex-1" hintClassName="right-4 top-0">
      <ScrollView contentContainerClassName="gap-1.5 px-4 pb-2.5" keyboardShouldPersistTaps="handled">
        <Text variant={types.length > 0 ? 'overline' : 'caption'} aria-live="polite">
          {types.length > 0 ? `${t('palette.results')} · ${types.length}` : t('palette.noResults')}
        </Text>
        <TileGrid isScrollable types={types} placer={placer} />
      </ScrollView>
    </FocusGroup>
  );
}

/** One list of all parts by category, with chips that jump through it, and a search. */
export function PartCatalog({ types, placer }: PartCatalogProps): ReactElement {
  const { t } = useTranslation('circuitEditor');
  const window = useWindowDimensions();
  const [query, setQuery] = useState('');
  return (
    <View className="-mb-3 shrink gap-2" style={{ height: window.height * WINDOW_HEIGHT_FRACTION }}>
      <SearchField label={t('palette.search', { partCount: types.length })} value={query} onChange={setQuery} />
      {query.trim() ? (
        <SearchResults types={searchParts(types, query)} placer={placer} />
      ) : (
        <CategoryList types={types} placer={placer} />
      )}
    </View>
  );
}
