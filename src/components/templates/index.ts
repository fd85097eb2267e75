export * from './ExerciseRunner';
export * from './LessonList';
export * from './LevelListScreen';
export * from './QueryScreen';
export * from './Screen';
export * from './SessionScreen';
export * from './SummaryScreen';
export * from './TabScreen';
