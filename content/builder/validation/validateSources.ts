import type { FormIndex } from '../lexicon/formIndex';
import { validateLexicon } from '../lexicon/validateLexicon';
import type { Sources } from '../loadSources';
import { findDuplicates } from '../sources/findDuplicates';
import type { SourceError, SourceLocation } from '../sources/sourceError';
import { findBrokenReferences } from './findBrokenReferences';
import { findUnresolvedWords } from './findUnresolvedWords';

interface LocatedId {
  id: string;
  location: SourceLocation;
}

function listIds(record: LocatedId, children: { id: string }[]): LocatedId[] {
  return [record, ...children].map(({ id }) => ({ id, location: record.location }));
}

/** Ids share one namespace, because user data and audio keys refer to content by id alone. */
function findDuplicateIds({ grammarItems, readings, oralCards, exams }: Sources): SourceError[] {
  const ids = [
    ...grammarItems.flatMap(item => listIds(item, item.exercises)),
    ...readings.flatMap(reading => listIds(reading, reading.questions)),
    ...oralCards,
    ...exams.flatMap(exam => {
      const tasks = [...exam.reading, ...exam.listening];
      return listIds(exam, [...tasks, ...tasks.flatMap(task => task.items), ...exam.writing]);
    }),
  ];
  return findDuplicates(ids, 'id', record => record.id);
}

/** Runs the checks that span records. Each schema checks its own record. */
export function validateSources(sources: Sources, formIndex: FormIndex): SourceError[] {
  const grammarExamples = sources.grammarItems.flatMap(({ examples, location }) =>
    examples.map(({ es }) => ({ es, location })),
  );
  return [
    ...validateLexicon(sources.lexicon, formIndex),
    ...findDuplicateIds(sources),
    ...findDuplicates(sources.grammarItems, 'position', item => String(item.position)),
    ...findDuplicates(grammarExamples, 'example', example => example.es),
    ...findDuplicates(sources.readings, 'titleEs', reading => reading.titleEs),
    ...findBrokenReferences(sources),
    ...findUnresolvedWords(sources, formIndex),
  ];
}
