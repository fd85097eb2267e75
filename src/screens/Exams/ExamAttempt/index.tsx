import { useState, type ReactElement } from 'react';
import { GatedScreen } from '../../../components/templates';
import { getCurrentTest } from '../../../domain/exams/attempt';
import type { TestName } from '../../../domain/exams/formats';
import type { ScreenProps } from '../../../navigation/types';
import { useAttemptQuery, type AttemptProps } from '../useAttempts';
import { AttemptResult } from './components/AttemptResult';
import { ObjectiveTest } from './components/ObjectiveTest';
import { SpeakingTest } from './components/SpeakingTest';
import { TestIntroduction } from './components/TestIntroduction';
import { WritingTest } from './components/WritingTest';

function AttemptPhases({ exam, attempt }: AttemptProps): ReactElement {
  const [startedTest, setStartedTest] = useState<TestName>();
  const test = getCurrentTest(attempt);
  if (!test) return <AttemptResult exam={exam} attempt={attempt} />;
  if (test !== startedTest)
    return <TestIntroduction attempt={attempt} test={test} onStart={() => setStartedTest(test)} />;
  if (test === 'writing') return <WritingTest exam={exam} attempt={attempt} />;
  if (test === 'speaking') return <SpeakingTest exam={exam} attempt={attempt} />;
  return <ObjectiveTest exam={exam} attempt={attempt} test={test} />;
}

export function ExamAttemptScreen({ route }: ScreenProps<'ExamAttempt'>): ReactElement {
  return (
    <GatedScreen query={useAttemptQuery(route.params.attemptId)}>
      {({ exam, attempt }) => <AttemptPhases exam={exam} attempt={attempt} />}
    </GatedScreen>
  );
}
