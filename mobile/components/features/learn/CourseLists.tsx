import type { Course, CourseKind } from '@blinkbench/contracts/content';
import { clampNumber } from '@blinkbench/engine/utilities';
import { useFontScale } from '@blinkbench/mobile/src/theme';
import type { ReactElement } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';

import { CourseCard } from './CourseCard';

/** Each includes the gap between two cards, and grows with the font scale. */
const CAROUSEL_CELL_WIDTHS: Record<CourseKind, number> = { course: 292, project: 168, cLesson: 308 };
const MIN_GRID_CELL_WIDTHS: Record<CourseKind, number> = { course: 292, project: 160, cLesson: 320 };
const MAX_GRID_COLUMN_COUNTS: Record<CourseKind, number> = { course: 3, project: 4, cLesson: 3 };
const GRID_MARGIN_WIDTH = 28;

interface CourseListProps {
  kind: CourseKind;
  courses: Course[];
  onOpenLesson: (lessonId: string) => void;
}

/** Scrolls from edge to edge of a page with 20 px margins. */
export function CourseCarousel({ kind, courses, onOpenLesson }: CourseListProps): ReactElement {
  const windowWidth = useWindowDimensions().width;
  const width = Math.min(Math.round(CAROUSEL_CELL_WIDTHS[kind] * useFontScale()), windowWidth - GRID_MARGIN_WIDTH);
  const visibleCount = Math.ceil(windowWidth / width);
  return (
    <View className="-mx-5">
      <FlatList
        horizontal
        data={courses}
        initialNumToRender={visibleCount}
        maxToRenderPerBatch={visibleCount}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        snapToInterval={width}
        decelerationRate="fast"
        contentContainerClassName="px-3.5"
        getItemLayout={(_courses, index) => ({ index, length: width, offset: width * index })}
        renderItem={({ item }) => (
          <View className="grow px-1.5" style={{ width }}>
            <CourseCard course={item} onOpenLesson={onOpenLesson} />
          </View>
        )}
      />
    </View>
  );
}

export function CourseGrid({
  kind,
  courses,
  maxRowCount = Infinity,
  onOpenLesson,
}: CourseListProps & { maxRowCount?: number }): ReactElement {
  const minCellWidth = MIN_GRID_CELL_WIDTHS[kind] * useFontScale();
  const fittingCount = Math.floor((useWindowDimensions().width - GRID_MARGIN_WIDTH) / minCellWidth);
  const columnCount = clampNumber(fittingCount, 1, MAX_GRID_COLUMN_COUNTS[kind]);
  return (
    <View className="-m-1.5 flex-row flex-wrap">
      {courses.slice(0, columnCount * maxRowCount).map((course) => (
        <View key={course.id} className="p-1.5" style={{ width: `${Math.floor(10_000 / columnCount) / 100}%` }}>
          <CourseCard hasSummary course={course} onOpenLesson={onOpenLesson} />
        </View>
      ))}
    </View>
  );
}
