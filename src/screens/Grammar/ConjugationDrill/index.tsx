import { shuffle, xor } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Row } from '../../../components/atoms';
import { Chip, PageHeading, TitledCard } from '../../../components/molecules';
import { ExerciseRunner, QueryScreen, Screen } from '../../../components/templates';
import { listConjugationQuestions, type ConjugationQuestion } from '../../../domain/exercises/conjugationQuestions';
import type { Entry } from '../../../domain/lexicon';
import { TABLE_TENSES, type TableTense } from '../../../domain/spanish/conjugation/conjugationTable';
import type { ScreenProps } from '../../../navigation/types';
import { useDrillVerbsQuery } from './hooks/useDrillVerbsQuery';

const QUESTION_COUNT = 10;

function ConjugationDrill({ verbs }: { verbs: Entry[] }): ReactElement {
  const { t } = useTranslation();
  const [tenses, setTenses] = useState<TableTense[]>(['pres']);
  const [questions, setQuestions] = useState<ConjugationQuestion[] | null>(null);
  const listQuestions = (verb: Entry): ConjugationQuestion[] =>
    listConjugationQuestions(verb, tense => t(`features.${tense}`));
  const singleVerb = verbs.length === 1 ? verbs[0] : undefined;
  const singleVerbTenses = singleVerb && listQuestions(singleVerb).map(question => question.tense);

  function drawQuestions(): void {
    const candidates = shuffle(verbs).slice(0, QUESTION_COUNT).flatMap(listQuestions);
    setQuestions(shuffle(candidates.filter(question => tenses.includes(question.tense))).slice(0, QUESTION_COUNT));
  }

  if (questions)
    return (
      <ExerciseRunner
        questions={questions}
        summaryActions={<Button label={t('drill.again')} onPress={() => setQuestions(null)} />}
      />
    );

  return (
    <Screen
      title={t('activities.conjugation')}
      footer={<Button label={t('drill.start')} isDisabled={tenses.length === 0} onPress={drawQuestions} />}
    >
      <PageHeading
        title={singleVerb?.lemma ?? t('drill.commonVerbs', { count: verbs.length })}
        subtitle={singleVerb?.meaning ?? t('drill.hint')}
      />
      <TitledCard title={t('drill.chooseTenses')}>
        <Row wraps gap="xs">
          {TABLE_TENSES.filter(tense => singleVerbTenses?.includes(tense) ?? true).map(tense => (
            <Chip
              key={tense}
              role="checkbox"
              label={t(`features.${tense}`)}
              isSelected={tenses.includes(tense)}
              onPress={() => setTenses(xor(tenses, [tense]))}
            />
          ))}
        </Row>
      </TitledCard>
    </Screen>
  );
}

export function ConjugationDrillScreen({ route }: ScreenProps<'ConjugationDrill'>): ReactElement {
  return (
    <QueryScreen query={useDrillVerbsQuery(route.params)}>{verbs => <ConjugationDrill verbs={verbs} />}</QueryScreen>
  );
}
