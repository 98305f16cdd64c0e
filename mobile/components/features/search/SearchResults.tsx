import { Button, EmptyState } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ResultGroup } from './ResultGroup';
import { searchIndex, type SearchEntry } from './search-index';

const EXAMPLE_QUERIES = ['LED', 'servo', 'sensor', 'millis'];
/** In a shorter window, the keyboard would cover the examples. */
const MIN_HEIGHT_FOR_ILLUSTRATION = 800;

interface SearchResultsProps {
  index: SearchEntry[] | undefined;
  query: string;
  onOpen: (entry: SearchEntry) => void;
  onSelectExample: (query: string) => void;
}

/** The groups that match `query`, or else example queries. */
export function SearchResults({
  index,
  query,
  onOpen,
  onSelectExample,
}: SearchResultsProps): ReactElement | ReactElement[] {
  const { t } = useTranslation('search');
  const groups = searchIndex(index ?? [], query);
  if (groups.length > 0) return groups.map((group) => <ResultGroup key={group.kind} {...group} onOpen={onOpen} />);
  return (
    <EmptyState
      mood={query ? 'puzzled' : 'happy'}
      icon="search"
      minHeightForIllustration={MIN_HEIGHT_FOR_ILLUSTRATION}
      title={t(query ? 'noResult.title' : 'start.title')}
      message={t(query ? 'noResult.message' : 'start.message')}
    >
      <View className="flex-row flex-wrap justify-center gap-2">
        {EXAMPLE_QUERIES.map((example) => (
          <Button
            key={example}
            variant="secondary"
            size="sm"
            label={example}
            onPress={() => onSelectExample(example)}
          />
        ))}
      </View>
    </EmptyState>
  );
}
