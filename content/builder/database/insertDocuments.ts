import { pick, sortBy } from 'es-toolkit';
import type { Database } from 'sql.js';
import type { DocumentTable, DocumentTypes } from '../../../src/database/content/documents';
import type { ConvertText } from '../chinese/createSimplifiedConverter';
import { compileExam, summarizeExam } from '../exams/compileExam';
import { compileGrammarItem } from '../grammar/compileGrammarItem';
import type { Content } from '../loadContent';
import { compileReadingText } from '../readings/compileReadingText';
import { compileOralCard } from '../speaking/compileOralCard';
import { insertRows } from './insertRows';

export function insertDocuments(
  database: Database,
  { sources, formIndex }: Content,
  convertToSimplified: ConvertText,
): void {
  function insertTable<TTable extends DocumentTable>(
    table: TTable,
    documents: DocumentTypes[TTable]['body'][],
    summarize: (document: DocumentTypes[TTable]['body']) => DocumentTypes[TTable]['summary'],
  ): void {
    const rows = documents.map((document, index) => {
      const summary = JSON.stringify(summarize(document));
      const body = JSON.stringify(document);
      return {
        id: document.id,
        level: document.level,
        position: index + 1,
        summary_hant: summary,
        summary_hans: convertToSimplified(summary),
        body_hant: body,
        body_hans: convertToSimplified(body),
      };
    });
    insertRows(database, table, rows);
  }

  insertTable(
    'grammar_item',
    sortBy(sources.grammarItems, ['position']).map(item => compileGrammarItem(item, formIndex)),
    item => pick(item, ['id', 'level', 'position', 'category', 'titleZh', 'titleEs']),
  );
  insertTable('reading_text', sources.readings.map(compileReadingText), text =>
    pick(text, ['id', 'level', 'type', 'topic', 'titleEs', 'titleZh', 'wordCount']),
  );
  insertTable(
    'oral_card',
    sources.oralCards.map(card => compileOralCard(card, sources.scenes)),
    card => pick(card, ['id', 'level', 'taskNumber', 'titleEs', 'titleZh']),
  );
  insertTable('mock_exam', sources.exams.map(compileExam), summarizeExam);
}
