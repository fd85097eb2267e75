import { chunk } from 'es-toolkit';
import { uuidv7 } from 'uuidv7';
import type { SqlDatabase } from '../../database/types';
import { clearUserData } from '../../database/user/clearUserData';
import { buildSetLocalValueStatement, getLocalValue, setLocalValue } from '../../database/user/localValues';
import {
  areAllEventsStored,
  buildInsertStatement,
  buildRecomputeStatements,
  listSubjectIdsAfter,
  type StoredEvent,
} from '../../database/user/studyEvents';
import type { NewStudyEvent } from '../../domain/study/events';
import { addStudyDays, getStudyDay, getStudyDayEnd } from '../../domain/studyDay';
import type { Clock } from '../interfaces/device';
import { Observable } from '../observable';
import { TaskQueue } from '../taskQueue';

const SUBJECTS_PER_BATCH = 500;

/** The only writer of study_event and its projections. Writes are queued, because each reads before it writes. */
export class StudyLog {
  /** Set after every committed change, to its cause. */
  readonly lastChangeOrigin = new Observable<'local' | 'server' | 'deletion' | null>(null);
  private readonly queue = new TaskQueue();

  constructor(
    private readonly database: SqlDatabase,
    private readonly clock: Clock,
  ) {}

  /** Stores the events in one transaction and returns their ids. */
  appendEvents(newEvents: NewStudyEvent[]): Promise<string[]> {
    const events = newEvents.map(event => ({
      ...event,
      // Time-ordered ids are appended to the id index. With random ids, each synced page rewrites most of that index.
      id: uuidv7(),
      occurredAt: this.clock.getTime(),
      serverSequence: null,
    }));
    return this.queue.enqueueTask(async () => {
      const subjectIds = events.map(event => event.subjectId);
      const recomputeStatements = await buildRecomputeStatements(this.database, subjectIds, events);
      await this.database.executeBatch([...events.map(buildInsertStatement), ...recomputeStatements]);
      this.lastChangeOrigin.setValue('local');
      return events.map(event => event.id);
    });
  }

  /** Stores a page of accountId's log with its cursor, unless the phone changed owner while it was being fetched. */
  storePulledEvents(accountId: string, events: StoredEvent[], cursor: number): Promise<void> {
    return this.queue.enqueueTask(async () => {
      if ((await getLocalValue(this.database, 'ownerAccountId')) !== accountId) return;
      const statements = events.map(buildInsertStatement);
      const yesterdayEnd = getStudyDayEnd(addStudyDays(getStudyDay(this.clock.getTime()), -1));
      const earlierEvents = events.filter(event => event.occurredAt < yesterdayEnd);
      if (!(await areAllEventsStored(this.database, earlierEvents))) {
        statements.push(buildSetLocalValueStatement('isPlanOutdated', true));
      }
      await this.database.executeBatch([...statements, buildSetLocalValueStatement('syncCursor', cursor)]);
    });
  }

  /** Recomputes the subjects of the pulled events. Doing this once per sync, not per page, keeps a long sync linear. */
  projectPulledEvents(): Promise<void> {
    return this.queue.enqueueTask(async () => {
      const projectedSequence = (await getLocalValue(this.database, 'projectedSequence')) ?? 0;
      const cursor = (await getLocalValue(this.database, 'syncCursor')) ?? 0;
      if (cursor === projectedSequence) return;
      for (const subjectIds of chunk(await listSubjectIdsAfter(this.database, projectedSequence), SUBJECTS_PER_BATCH)) {
        await this.database.executeBatch(await buildRecomputeStatements(this.database, subjectIds));
      }
      if (await getLocalValue(this.database, 'isPlanOutdated')) await setLocalValue(this.database, 'dailyPlan', null);
      await this.database.executeBatch([
        buildSetLocalValueStatement('isPlanOutdated', false),
        buildSetLocalValueStatement('projectedSequence', cursor),
      ]);
      this.lastChangeOrigin.setValue('server');
    });
  }

  setOwner(accountId: string): Promise<void> {
    return this.queue.enqueueTask(() => setLocalValue(this.database, 'ownerAccountId', accountId));
  }

  clearData(): Promise<void> {
    return this.queue.enqueueTask(async () => {
      await clearUserData(this.database);
      this.lastChangeOrigin.setValue('deletion');
    });
  }
}
