import type { GrammarSummary } from '../../domain/lessons';
import { useRequireLevel } from '../../hooks/access/useAccess';
import { useSummariesQuery } from '../../hooks/data/useDocuments';
import { useAppNavigation } from '../../navigation/types';

interface LessonSequence {
  /** One-based, within the lesson's level. */
  lessonNumber: number;
  lessonCount: number;
  nextLesson: GrammarSummary | undefined;
  openNextLesson: () => void;
}

export function useLessonSequence({ id, level, position }: GrammarSummary): LessonSequence {
  const navigation = useAppNavigation();
  const requireLevel = useRequireLevel();
  const lessons = useSummariesQuery('grammar_item').data ?? [];
  const levelLessons = lessons.filter(lesson => lesson.level === level);
  const nextLesson = lessons.find(lesson => lesson.position > position);
  return {
    lessonNumber: levelLessons.findIndex(lesson => lesson.id === id) + 1,
    lessonCount: levelLessons.length,
    nextLesson,
    openNextLesson: () => {
      if (nextLesson)
        requireLevel(nextLesson.level, () => navigation.popTo('GrammarLesson', { grammarId: nextLesson.id }));
    },
  };
}
