import { getPartDefinition } from '@blinkbench/engine/circuit';
import { AboutSheet, SearchField } from '@blinkbench/mobile/components/features/circuit-editor';
import { ScreenHeader, ScrollScreen } from '@blinkbench/mobile/components/layout';
import { useCourses } from '@blinkbench/mobile/src/hooks/useCatalog';
import { useBundledLessons } from '@blinkbench/mobile/src/hooks/useLesson';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { scheduleTask } from '@blinkbench/mobile/src/lib/task-scheduler';
import { useDeferredValue, useEffect, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { FunctionSheet } from './FunctionSheet';
import { createSearchIndex, type SearchEntry } from './search-index';
import { SearchResults } from './SearchResults';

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
      <SearchResults index={index} query={deferredQuery} onOpen={openEntry} onSelectExample={setQuery} />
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
