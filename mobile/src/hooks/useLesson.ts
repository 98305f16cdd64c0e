import { lessonSchema, type Lesson } from '@blinkbench/contracts/content';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { queryClient } from '@blinkbench/mobile/src/lib/query-client';
import { downloadLesson } from '@blinkbench/mobile/src/services/content.service';
import { loadBundledLessons } from '@blinkbench/mobile/src/services/content/bundled-content';
import { useSettingsStore } from '@blinkbench/mobile/src/stores/settings.store';
import { refreshPublishedContent, usePublishedItems } from './usePublishedItems';

export type LessonState =
  | { status: 'ready'; lesson: Lesson }
  /** `notDownloaded`: neither bundled nor cached, and not reachable now. `unsupported`: it needs a newer app. */
  | { status: 'loading' | 'notDownloaded' | 'unsupported' };

const BUNDLED_LESSONS_QUERY = queryOptions({
  queryKey: ['bundled-lessons'],
  queryFn: loadBundledLessons,
  staleTime: Infinity,
});

/** Does nothing once the lessons are loaded, and never rejects. */
export function prefetchBundledLessons(): Promise<void> {
  return queryClient.prefetchQuery(BUNDLED_LESSONS_QUERY);
}

/** Downloads published content again, and the bundled lessons if their download failed. */
export function refreshContent(): void {
  void prefetchBundledLessons();
  void refreshPublishedContent();
}

/** Returns the bundled lessons by id, in the user's language, once they are loaded. */
export function useBundledLessons(): Partial<Record<string, Lesson>> | undefined {
  const locale = useSettingsStore((settings) => settings.language);
  return useQuery(BUNDLED_LESSONS_QUERY, queryClient).data?.[locale];
}

export function useLesson(lessonId: string): LessonState {
  const locale = useSettingsStore((settings) => settings.language);
  const { items, isDownloading } = usePublishedItems(lessonId, locale, downloadLesson);
  const bundle = useQuery(BUNDLED_LESSONS_QUERY, queryClient);
  const published = items?.length ? lessonSchema.safeParse(items[0]) : undefined;
  if (published?.error) return { status: 'unsupported' };
  const lesson = published?.data ?? bundle.data?.[locale][lessonId];
  if (lesson?.id === lessonId) return { status: 'ready', lesson };
  return { status: bundle.isFetching || isDownloading ? 'loading' : 'notDownloaded' };
}
