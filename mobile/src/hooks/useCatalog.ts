import { challengeSchema, courseSchema, type Challenge, type Course } from '@blinkbench/contracts/content';
import { downloadCatalog } from '@blinkbench/mobile/src/services/content.service';
import { BUNDLED_CATALOG } from '@blinkbench/mobile/src/services/content/bundled-content';
import { mergeCatalog, type Catalog } from '@blinkbench/mobile/src/services/content/catalog-merge';
import { useSettingsStore } from '@blinkbench/mobile/src/stores/settings.store';
import { usePublishedItems } from './usePublishedItems';

export function useCourses(): Catalog<Course> {
  const locale = useSettingsStore((settings) => settings.language);
  const { items } = usePublishedItems('courses', locale, downloadCatalog);
  return mergeCatalog(courseSchema, BUNDLED_CATALOG[locale].courses, items ?? []);
}

export function useChallenges(): Catalog<Challenge> {
  const locale = useSettingsStore((settings) => settings.language);
  const { items } = usePublishedItems('challenges', locale, downloadCatalog);
  return mergeCatalog(challengeSchema, BUNDLED_CATALOG[locale].challenges, items ?? []);
}
