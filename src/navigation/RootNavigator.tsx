import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useSetting } from '../hooks/app/useSetting';
import { PaywallScreen } from '../screens/Account/Paywall';
import { SignInScreen } from '../screens/Account/SignIn';
import { ExamAttemptScreen } from '../screens/Exams/ExamAttempt';
import { ExamOverviewScreen } from '../screens/Exams/ExamOverview';
import { ItemReviewScreen } from '../screens/Exams/ItemReview';
import { MistakePracticeScreen } from '../screens/Exams/MistakePractice';
import { MistakesScreen } from '../screens/Exams/Mistakes';
import { OralSelfRatingScreen } from '../screens/Exams/OralSelfRating';
import { TaskPracticeScreen } from '../screens/Exams/TaskPractice';
import { WritingPracticeScreen } from '../screens/Exams/WritingPractice';
import { WritingRatingScreen } from '../screens/Exams/WritingRating';
import { ConjugationDrillScreen } from '../screens/Grammar/ConjugationDrill';
import { GrammarExplanationScreen } from '../screens/Grammar/GrammarExplanation';
import { GrammarLessonScreen } from '../screens/Grammar/GrammarLesson';
import { GrammarListScreen } from '../screens/Grammar/GrammarList';
import { GrammarPracticeScreen } from '../screens/Grammar/GrammarPractice';
import { LevelPickerScreen } from '../screens/Home/LevelPicker';
import { ProgressScreen } from '../screens/Home/Progress';
import { DialogueScreen } from '../screens/Listening/Dialogue';
import { EpisodesScreen } from '../screens/Listening/Episodes';
import { ListeningScreen } from '../screens/Listening/Listening';
import { NewsPlayerScreen } from '../screens/Listening/NewsPlayer';
import { OnboardingLevelScreen } from '../screens/Onboarding/OnboardingLevel';
import { OnboardingPlanScreen } from '../screens/Onboarding/OnboardingPlan';
import { PlacementTestScreen } from '../screens/Onboarding/PlacementTest';
import { WelcomeScreen } from '../screens/Onboarding/Welcome';
import { ReaderScreen } from '../screens/Reading/Reader';
import { ReadingListScreen } from '../screens/Reading/ReadingList';
import { ReadingQuestionsScreen } from '../screens/Reading/ReadingQuestions';
import { DownloadsScreen } from '../screens/Settings/Downloads';
import { InformationScreen } from '../screens/Settings/Information';
import { StudyPlanScreen } from '../screens/Settings/StudyPlan';
import { ConversationScreen } from '../screens/Speaking/Conversation';
import { MinimalPairsScreen } from '../screens/Speaking/MinimalPairs';
import { OralTaskScreen } from '../screens/Speaking/OralTask';
import { PronunciationScreen } from '../screens/Speaking/Pronunciation';
import { SpeakingScreen } from '../screens/Speaking/Speaking';
import { FlashcardsScreen } from '../screens/WordBook/Flashcards';
import { WordTransferScreen } from '../screens/WordBook/WordTransfer';
import { EntryScreen } from '../screens/Words/Entry';
import { NewWordsScreen } from '../screens/Words/NewWords';
import { VocabularyScreen } from '../screens/Words/Vocabulary';
import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactElement {
  const [hasCompletedOnboarding] = useSetting('hasCompletedOnboarding');
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {hasCompletedOnboarding ? (
        <Stack.Group>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="Paywall" component={PaywallScreen} options={{ animation: 'slide_from_bottom' }} />
          <Stack.Screen name="ExamAttempt" component={ExamAttemptScreen} />
          <Stack.Screen name="ExamOverview" component={ExamOverviewScreen} />
          <Stack.Screen name="ItemReview" component={ItemReviewScreen} />
          <Stack.Screen name="MistakePractice" component={MistakePracticeScreen} />
          <Stack.Screen name="Mistakes" component={MistakesScreen} />
          <Stack.Screen name="OralSelfRating" component={OralSelfRatingScreen} />
          <Stack.Screen name="TaskPractice" component={TaskPracticeScreen} />
          <Stack.Screen name="WritingPractice" component={WritingPracticeScreen} />
          <Stack.Screen name="WritingRating" component={WritingRatingScreen} />
          <Stack.Screen name="ConjugationDrill" component={ConjugationDrillScreen} />
          <Stack.Screen name="GrammarExplanation" component={GrammarExplanationScreen} />
          <Stack.Screen name="GrammarLesson" component={GrammarLessonScreen} />
          <Stack.Screen name="GrammarList" component={GrammarListScreen} />
          <Stack.Screen name="GrammarPractice" component={GrammarPracticeScreen} />
          <Stack.Screen name="LevelPicker" component={LevelPickerScreen} />
          <Stack.Screen name="Progress" component={ProgressScreen} />
          <Stack.Screen name="Dialogue" component={DialogueScreen} />
          <Stack.Screen name="Episodes" component={EpisodesScreen} />
          <Stack.Screen name="Listening" component={ListeningScreen} />
          <Stack.Screen name="NewsPlayer" component={NewsPlayerScreen} />
          <Stack.Screen name="Reader" component={ReaderScreen} />
          <Stack.Screen name="ReadingList" component={ReadingListScreen} />
          <Stack.Screen name="ReadingQuestions" component={ReadingQuestionsScreen} />
          <Stack.Screen name="Downloads" component={DownloadsScreen} />
          <Stack.Screen name="StudyPlan" component={StudyPlanScreen} />
          <Stack.Screen name="Conversation" component={ConversationScreen} />
          <Stack.Screen name="MinimalPairs" component={MinimalPairsScreen} />
          <Stack.Screen name="OralTask" component={OralTaskScreen} />
          <Stack.Screen name="Pronunciation" component={PronunciationScreen} />
          <Stack.Screen name="Speaking" component={SpeakingScreen} />
          <Stack.Screen name="Flashcards" component={FlashcardsScreen} />
          <Stack.Screen name="WordTransfer" component={WordTransferScreen} />
          <Stack.Screen name="Entry" component={EntryScreen} />
          <Stack.Screen name="NewWords" component={NewWordsScreen} />
          <Stack.Screen name="Vocabulary" component={VocabularyScreen} />
        </Stack.Group>
      ) : (
        <Stack.Group>
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
          <Stack.Screen name="OnboardingLevel" component={OnboardingLevelScreen} />
          <Stack.Screen name="OnboardingPlan" component={OnboardingPlanScreen} />
        </Stack.Group>
      )}
      <Stack.Screen name="PlacementTest" component={PlacementTestScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="Information" component={InformationScreen} />
    </Stack.Navigator>
  );
}
