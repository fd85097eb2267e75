import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ApiSchemas } from '../api/types';
import type { ConversationMode } from '../database/user/aiSessions';
import type { Level } from '../domain/levels';
import type { Topic } from '../domain/lexicon';
import type { Difficulty } from '../domain/pronunciation/difficulties';
import type { NarrationRequest } from '../services/audio/createNarration';

export interface PronunciationTarget {
  text: string;
  translation?: string;
  clip?: NarrationRequest['clip'];
}

export type TabParamList = {
  Home: undefined;
  Dictionary: undefined;
  WordBook: undefined;
  Exams: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Welcome: undefined;
  OnboardingLevel: undefined;
  OnboardingPlan: undefined;
  PlacementTest: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  LevelPicker: undefined;
  Progress: undefined;
  Vocabulary: undefined;
  Entry: { entryId: string; tags?: string[] };
  NewWords: { level: Level; topic?: Topic; wordCount: number };
  Flashcards: { cardCount: number };
  WordTransfer: undefined;
  GrammarList: undefined;
  GrammarLesson: { grammarId: string };
  GrammarPractice: { grammarId: string };
  GrammarExplanation: { grammarId: string };
  ConjugationDrill: { entryId: string } | { level: Level };
  ReadingList: undefined;
  Reader: { readingId: string };
  ReadingQuestions: { readingId: string };
  Listening: undefined;
  Dialogue: { sessionId: string; showsQuestions?: boolean };
  Episodes: { program: ApiSchemas['ProgramResponse'] };
  NewsPlayer: { programTitle: string; episode: ApiSchemas['EpisodeResponse'] };
  Speaking: undefined;
  Pronunciation: PronunciationTarget;
  MinimalPairs: { difficulty: Difficulty };
  OralTask: { cardId: string };
  Conversation: { conversationId: string; cardId: string; mode: ConversationMode; attemptId?: string };
  ExamOverview: { examId: string };
  TaskPractice: { examId: string; taskId: string };
  ExamAttempt: { attemptId: string };
  ItemReview: { attemptId: string };
  WritingPractice: { examId: string; taskId: string };
  WritingRating: { attemptId: string; taskId: string };
  OralSelfRating: { attemptId: string; cardId: string };
  Mistakes: undefined;
  MistakePractice: { groupKey?: string; questionCount: number };
  Paywall: undefined;
  SignIn: undefined;
  StudyPlan: undefined;
  Downloads: undefined;
  Information: { page: 'about' | 'terms' | 'privacy' };
};

export type ScreenProps<TRoute extends keyof RootStackParamList> = NativeStackScreenProps<RootStackParamList, TRoute>;

export function useAppNavigation(): NativeStackNavigationProp<RootStackParamList> {
  return useNavigation();
}
