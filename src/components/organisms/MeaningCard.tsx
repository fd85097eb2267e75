import type { ReactElement } from 'react';
import { getExampleAudioKey } from '../../domain/audio/audioKeys';
import type { Entry } from '../../domain/lexicon';
import { AppText } from '../atoms';
import { ListCard, ListRow } from '../molecules';
import { ExampleRow } from './ExampleRow';

export function MeaningCard({ entry }: { entry: Entry }): ReactElement {
  return (
    <ListCard>
      <ListRow title={<AppText variant="heading">{entry.meaning}</AppText>} />
      <ExampleRow
        sentence={{ es: entry.exampleEs, zh: entry.exampleZh }}
        clip={{ level: entry.level, audioKey: getExampleAudioKey(entry.id) }}
      />
    </ListCard>
  );
}
