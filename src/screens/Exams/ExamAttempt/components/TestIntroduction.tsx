import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, IconTile, Row } from '../../../../components/atoms';
import { HeroCard, ListCard, ListRow, Notice, PageHeading, TitledCard } from '../../../../components/molecules';
import { PlayButton, VoiceRecorder } from '../../../../components/organisms';
import { Screen } from '../../../../components/templates';
import { getGrammarExampleAudioKey } from '../../../../domain/audio/audioKeys';
import type { ExamAttempt } from '../../../../domain/exams/attempt';
import { EXAM_FORMATS, type TestName } from '../../../../domain/exams/formats';
import type { Level } from '../../../../domain/levels';
import { useSummariesQuery } from '../../../../hooks/data/useDocuments';
import { ACTIVITY_STYLES } from '../../../../theme/activities';

const SOUND_CHECK_TEXT = 'Hola. Esta es una prueba de sonido.';

function SoundCheck({ level, checksMicrophone }: { level: Level; checksMicrophone: boolean }): ReactElement {
  const { t } = useTranslation();
  // Without a system voice, any clip of the level's pack shows that the recordings will play.
  const firstLesson = useSummariesQuery('grammar_item', level).data?.[0];
  return (
    <TitledCard title={t('exams.soundCheck')}>
      <Row wraps>
        <PlayButton
          label={t('exams.playSample')}
          text={SOUND_CHECK_TEXT}
          clip={firstLesson && { level, audioKey: getGrammarExampleAudioKey(firstLesson.id, 0) }}
        />
        {checksMicrophone && <VoiceRecorder />}
      </Row>
    </TitledCard>
  );
}

interface TestIntroductionProps {
  attempt: ExamAttempt;
  test: TestName;
  onStart: () => void;
}

/** The instructions before a test, and the break after the previous one. No time runs here. */
export function TestIntroduction({
  attempt: { level, examNumber, tests, submissions },
  test,
  onStart,
}: TestIntroductionProps): ReactElement {
  const { t } = useTranslation();
  const { minutes } = EXAM_FORMATS[level];
  return (
    <Screen
      title={t('exams.examTitle', { level, number: examNumber })}
      backIcon="close"
      footer={<Button label={t('exams.startTest')} onPress={onStart} />}
    >
      {tests.indexOf(test) > 0 && <Notice tone="green" icon="checkCircle" message={t('exams.breakMessage')} />}
      <HeroCard>
        <PageHeading title={t(`exams.tests.${test}`)} subtitle={t('common.minutes', { count: minutes[test] })} />
        <AppText>{t(`exams.introductions.${test}`)}</AppText>
      </HeroCard>
      {(test === 'listening' || test === 'speaking') && (
        <SoundCheck level={level} checksMicrophone={test === 'speaking'} />
      )}
      {tests.length > 1 && (
        <ListCard>
          {tests.map(name => (
            <ListRow
              key={name}
              leading={
                submissions[name] ? <IconTile icon="check" tone="lime" /> : <IconTile {...ACTIVITY_STYLES[name]} />
              }
              title={t(`exams.tests.${name}`)}
              subtitle={submissions[name] ? t('common.completed') : t('common.minutes', { count: minutes[name] })}
            />
          ))}
        </ListCard>
      )}
      <Notice message={t('exams.savedHint')} />
    </Screen>
  );
}
