import { getPartDefinition } from '@blinkbench/engine/circuit';
import { AboutSheet, SearchField } from '@blinkbench/mobile/components/features/circuit-editor';
import { ScreenHeader, ScrollScreen } from '@blinkbench/mobile/components/layout';
import { Button, EmptyState } from '@blinkbench/mobile/components/ui';
import { useCourses } from '@blinkbench/mobile/src/hooks/useCatalog';
import { useBundledLessons } from '@blinkbench/mobile/src/hooks/useLesson';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { scheduleTask } from '@blinkbench/mobile/src/lib/task-scheduler';
import { useDeferredValue, useEffect, useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';

import { FunctionSheet } from './FunctionSheet';
import { ResultGroup } from './ResultGroup';
import { createSearchIndex, searchIndex, type SearchEntry } from './search-index';

const EXAMPLE_QUERIES = ['LED', 'servo', 'sensor', 'millis'];
/** In a shorter window, the keyboard would cover the examples. */
const MIN_HEIGHT_FOR_ILLUSTRATION = 800;

interface SearchScreenProps {
  onOpenLesson: (lessonId: string) => void;
  onBack: () => void;
}

export function SearchScreen({ onOpenLesson, onBack }: SearchScreenProps): ReactElement {
  const { t, language } = useTranslation('search');
  const courses = useCourses().items;
  const lessons = useBundledLessons();
  const [query, setQuery] = useState('');
  const [sheetEntry, setSheetEntry] = useState<SearchEntry>();
  const [index, setIndex] = useState<SearchEntry[]>();
  useEffect(
    () => scheduleTask(createSearchIndex(courses, lessons ?? {}, language), setIndex),
    [courses, lessons, language],
  );
  // Without the index, a query would show "Nothing found".
  const deferredQuery = useDeferredValue(index ? query.trim() : '');
  const groups = searchIndex(index ?? [], deferredQuery);
  const closeSheet = (): void => setSheetEntry(undefined);

  function openEntry(entry: SearchEntry): void {
    Keyboard.dismiss();
    if (entry.kind === 'lesson' || entry.kind === 'project') onOpenLesson(entry.id);
    else setSheetEntry(entry);
  }

  return (
    <ScrollScreen
      contentClassName="max-w-[720px]"
      header={
        <ScreenHeader onBack={onBack}>
          <SearchField autoFocus label={t('title')} value={query} onChange={setQuery} />
        </ScreenHeader>
      }
    >
      {groups.map((group) => (
        <ResultGroup key={group.kind} {...group} onOpen={openEntry} />
      ))}
      {groups.length === 0 && (
        <EmptyState
          mood={deferredQuery ? 'puzzled' : 'happy'}
          icon="search"
          minHeightForIllustration={MIN_HEIGHT_FOR_ILLUSTRATION}
          title={t(deferredQuery ? 'noResult.title' : 'start.title')}
          message={t(deferredQuery ? 'noResult.message' : 'start.message')}
        >
          <View className="flex-row flex-wrap justify-center gap-2">
            {EXAMPLE_QUERIES.map((example) => (
              <Button key={example} variant="secondary" size="sm" label={example} onPress={() => setQuery(example)} />
            ))}
          </View>
        </EmptyState>
      )}
      {sheetEntry?.kind === 'function' && <FunctionSheet entry={sheetEntry} onClose={closeSheet} />}
      {sheetEntry?.kind === 'part' && (
        <AboutSheet
          component={{
            id: sheetEntry.id,
            type: sheetEntry.id,
            x: 0,
            y: 0,
            props: getPartDefinition(sheetEntry.id).defaultProps,
          }}
          onClose={closeSheet}
        />
      )}
    </ScrollScreen>
  );
}
