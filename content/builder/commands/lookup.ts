/** Reads one query per line from standard input and prints the app's matches as one JSON object per line. */
import { readFileSync } from 'node:fs';
import { createInterface } from 'node:readline';
import initSqlJs from 'sql.js';
import { findSpanishMatches } from '../../../src/database/content/lookup';
import { stripMarkup } from '../../../src/domain/markup';
import { wrapSqlJsDatabase } from '../database/wrapSqlJsDatabase';
import { DATABASE_PATH } from '../paths';

async function answerQueries(): Promise<void> {
  const { Database } = await initSqlJs();
  const database = wrapSqlJsDatabase(new Database(readFileSync(DATABASE_PATH)));

  for await (const query of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    const matches = await findSpanishMatches({ database, language: 'zh-Hant' }, query);
    const results = matches.map(({ entry, tags }) => ({
      lemma: entry.lemma,
      pos: entry.pos,
      gender: entry.gender,
      level: entry.level,
      ipa: entry.ipa,
      tags,
      meaningZh: entry.meaning,
      examples: [{ es: stripMarkup(entry.exampleEs), zh: entry.exampleZh }],
    }));
    console.log(JSON.stringify({ query, results }));
  }
}

void answerQueries();
