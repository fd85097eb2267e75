import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TEXT_LIMITS } from '../../api/textLimits';
import { Badge, Card } from '../../components/atoms';
import { ChipGroup, SectionHeader, SpanishInput } from '../../components/molecules';
import { ChartCard, Passages, TaskInstructions } from '../../components/organisms';
import type { Writing } from '../../domain/exams/attempt';
import type { WritingTask } from '../../domain/exams/types';
import type { Recording } from '../../domain/exercises/types';
import { countWords } from '../../domain/spanish/text';
import { formatLengthError } from '../../i18n/formatters';

interface WritingEditorProps {
  task: WritingTask;
  writing: Writing;
  onChange: (writing: Writing) => void;
  renderRecording: (recording: Recording) => ReactElement;
}

export function WritingEditor({
  task: { prompts, words },
  writing,
  onChange,
  renderRecording,
}: WritingEditorProps): ReactElement {
  const { t } = useTranslation();
  const prompt = prompts[writing.promptIndex];
  const [minWordCount, maxWordCount] = words;
  const wordCount = countWords(writing.text);
  const isInRange = wordCount >= minWordCount && wordCount <= maxWordCount;
  return (
    <>
      {prompts.length > 1 && (
        <ChipGroup
          options={prompts.map((_prompt, value) => ({ value, label: `Opción ${value + 1}` }))}
          value={writing.promptIndex}
          onChange={promptIndex => onChange({ ...writing, promptIndex })}
        />
      )}
      {prompt && (
        <Card>
          <TaskInstructions instructions={prompt.instructions} points={prompt.requiredPoints} />
        </Card>
      )}
      {prompt?.passage && (
        <Card>
          <Passages passages={[prompt.passage]} renderText={text => text} />
        </Card>
      )}
      {prompt?.chart && <ChartCard chart={prompt.chart} />}
      {prompt?.recording && renderRecording(prompt.recording)}
      <SectionHeader
        title={t('writing.yourText')}
        action={
          <Badge
            isLarge
            tone={isInRange ? 'green' : 'neutral'}
            icon={isInRange ? 'check' : undefined}
            label={t('writing.wordCount', { wordCount, minWordCount, maxWordCount })}
          />
        }
      />
      <SpanishInput
        multiline
        autoCapitalize="sentences"
        label={t('writing.yourText')}
        value={writing.text}
        onChangeText={text => onChange({ ...writing, text })}
        errorText={formatLengthError(t, writing.text, TEXT_LIMITS.learnerText)}
        style={styles.input}
      />
    </>
  );
}

const styles = StyleSheet.create({ input: { height: 200 } });
