import type { Sources } from '../loadSources';
import { locateWord } from '../sources/locateWord';
import type { SourceError, SourceLocation } from '../sources/sourceError';

function findMissingIds(
  location: SourceLocation,
  fieldName: string,
  referencedIds: (string | undefined)[],
  targets: { id: string }[],
): SourceError[] {
  return referencedIds
    .filter(id => id !== undefined)
    .filter(id => !targets.some(target => target.id === id))
    .map(id => ({ location: locateWord(location, id), message: `${fieldName} "${id}" does not exist` }));
}

export function findBrokenReferences({ grammarItems, readings, scenes, oralCards, exams }: Sources): SourceError[] {
  return [
    ...readings.flatMap(({ location, grammarNotes }) =>
      findMissingIds(
        location,
        'grammarId',
        grammarNotes.map(note => note.grammarId),
        grammarItems,
      ),
    ),
    ...oralCards.flatMap(({ location, sceneId }) => findMissingIds(location, 'sceneId', [sceneId], scenes)),
    ...exams.flatMap(({ location, reading, listening, oralCardIds }) => {
      const grammarIds = [...reading, ...listening].flatMap(task => task.items.map(item => item.grammarId));
      return [
        ...findMissingIds(location, 'grammarId', grammarIds, grammarItems),
        ...findMissingIds(location, 'oral card', oralCardIds, oralCards),
      ];
    }),
  ];
}
