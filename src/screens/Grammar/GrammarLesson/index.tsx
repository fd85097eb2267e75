import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, Card, Icon, IconTile, Row } from '../../../components/atoms';
import {
  ListCard,
  ListRow,
  MarkupText,
  NumberedItem,
  OfflineBanner,
  PageHeading,
  TitledCard,
} from '../../../components/molecules';
import { ExampleRow, ReportButton } from '../../../components/organisms';
import { GatedScreen, Screen } from '../../../components/templates';
import { getGrammarExampleAudioKey } from '../../../domain/audio/audioKeys';
import type { GrammarItem } from '../../../domain/lessons';
import { useDocumentQuery } from '../../../hooks/data/useDocuments';
import { useAppNavigation, type ScreenProps } from '../../../navigation/types';
import { useLessonSequence } from '../useLessonSequence';
import { ExplainButton } from './components/ExplainButton';
import { ParadigmCard } from './components/ParadigmCard';
import { PatternCard } from './components/PatternCard';

function GrammarLesson({ lesson }: { lesson: GrammarItem }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id, level, mistake } = lesson;
  const { lessonNumber, lessonCount, nextLesson, openNextLesson } = useLessonSequence(lesson);

  const footer = (
    <>
      <OfflineBanner feature="ai" />
      <Row align="stretch">
        <ExplainButton grammarId={id} />
        <Button
          isFlexible
          label={t('grammar.practise', { count: lesson.exercises.length })}
          onPress={() => navigation.push('GrammarPractice', { grammarId: id })}
        />
      </Row>
    </>
  );

  return (
    <Screen
      title={t('grammar.lessonNumber', { level, number: lessonNumber, total: lessonCount })}
      headerAction={<ReportButton contentId={id} />}
      footer={footer}
    >
      <PageHeading title={lesson.titleZh} titleLanguage="zh" subtitle={lesson.titleEs} subtitleLanguage="es" />
      <PatternCard patterns={lesson.patterns} />
      <Card>
        {lesson.points.map((point, index) => (
          <NumberedItem key={point} number={index + 1}>
            <MarkupText markup={point} language="zh" />
          </NumberedItem>
        ))}
      </Card>
      {lesson.table && <ParadigmCard table={lesson.table} />}
      <ListCard>
        {lesson.examples.map((example, index) => (
          <ExampleRow
            key={example.es}
            sentence={example}
            clip={{ level, audioKey: getGrammarExampleAudioKey(id, index) }}
          />
        ))}
      </ListCard>
      <TitledCard title={t('grammar.mistake')}>
        <Row>
          <Icon name="close" color="red" size={18} label={t('exercises.incorrectOption')} />
          <MarkupText variant="reading" language="es" markup={`~~${mistake.incorrect}~~`} />
        </Row>
        <Row>
          <Icon name="check" color="green" size={18} label={t('exercises.correctOption')} />
          <AppText variant="reading" color="green" language="es">
            {mistake.correct}
          </AppText>
        </Row>
        <MarkupText markup={mistake.explanation} language="zh" />
      </TitledCard>
      {nextLesson && (
        <ListCard>
          <ListRow
            leading={<IconTile tone="pink" text={nextLesson.level} />}
            title={t('grammar.nextLesson')}
            subtitle={nextLesson.titleZh}
            onPress={openNextLesson}
          />
        </ListCard>
      )}
    </Screen>
  );
}

export function GrammarLessonScreen({ route }: ScreenProps<'GrammarLesson'>): ReactElement {
  return (
    <GatedScreen query={useDocumentQuery('grammar_item', route.params.grammarId)}>
      {lesson => <GrammarLesson key={lesson.id} lesson={lesson} />}
    </GatedScreen>
  );
}
