import type { Course } from '@blinkbench/contracts/content';
import { BottomSheet, Button } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { useState, type ReactElement } from 'react';

import { LessonList } from './LessonList';

interface CourseLessonsButtonProps {
  course: Course;
  nextLessonId: string | undefined;
  onOpenLesson: (lessonId: string) => void;
}

/** Opens the list of a course's lessons. */
export function CourseLessonsButton({ course, nextLessonId, onOpenLesson }: CourseLessonsButtonProps): ReactElement {
  const { t } = useTranslation('learn');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        variant="outline"
        size="sm"
        icon="list"
        className="bg-card px-3"
        label={t('card.lessons')}
        aria-label={`${t('card.lessons')}: ${course.title}`}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet isOpen={isOpen} title={course.title} onClose={() => setIsOpen(false)}>
        <LessonList
          lessons={course.lessons}
          currentLessonId={nextLessonId}
          onOpenLesson={(lessonId) => {
            setIsOpen(false);
            onOpenLesson(lessonId);
          }}
        />
      </BottomSheet>
    </>
  );
}
