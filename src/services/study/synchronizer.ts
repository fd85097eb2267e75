import type { ApiClient } from '../../api/apiClient';
import type { ApiSchemas } from '../../api/types';
import type { SqlDatabase } from '../../database/types';
import { getLocalValue } from '../../database/user/localValues';
import { listUnsyncedEvents, type StoredEvent } from '../../database/user/studyEvents';
import type { StudyEventData } from '../../domain/study/events';
import type { Session } from '../account/session';
import { Observable } from '../observable';
import { TaskQueue } from '../taskQueue';
import type { StudyLog } from './studyLog';

const PUSH_PAGE_SIZE = 250;

function serializeEvent({ id, subjectId, occurredAt, data }: StoredEvent): ApiSchemas['PushedEvent'] {
  return { id, subject_id: subjectId, occurred_at: occurredAt, data: JSON.stringify(data) };
}

function parseEvent(event: ApiSchemas['PulledEvent']): StoredEvent {
  const data = JSON.parse(event.data) as StudyEventData;
  return {
    id: event.id,
    serverSequence: event.sequence,
    subjectId: event.subject_id,
    occurredAt: event.occurred_at,
    data,
  };
}

/** Exchanges study events with the server. An event counts as synced once it has been pulled back. */
export class Synchronizer {
  readonly status = new Observable<'idle' | 'syncing' | 'failed'>('idle');
  private readonly queue = new TaskQueue();

  constructor(
    private readonly api: ApiClient,
    private readonly session: Pick<Session, 'accountId'>,
    private readonly database: SqlDatabase,
    private readonly studyLog: StudyLog,
  ) {}

  /** Resolves when the phone and the server have the same events. Does nothing for a guest. */
  syncEvents(): Promise<void> {
    return this.queue.enqueueTask(async () => {
      const ownerAccountId = await getLocalValue(this.database, 'ownerAccountId');
      if (ownerAccountId === null) return;
      this.status.setValue('syncing');
      try {
        await this.exchangePages(ownerAccountId).finally(() => this.studyLog.projectPulledEvents());
        this.status.setValue('idle');
      } catch (error) {
        this.status.setValue('failed');
        throw error;
      }
    });
  }

  private async exchangePages(ownerAccountId: string): Promise<void> {
    let hasMoreToPull = false;
    for (let pageIndex = 0; ; pageIndex++) {
      // While pages remain, the events pushed earlier are among them, so pushing again would only repeat them.
      const unsyncedEvents: StoredEvent[] = hasMoreToPull
        ? []
        : await listUnsyncedEvents(this.database, PUSH_PAGE_SIZE);
      const cursor = (await getLocalValue(this.database, 'syncCursor')) ?? 0;
      const isUpToDate = pageIndex > 0 && !hasMoreToPull && unsyncedEvents.length === 0;
      if (isUpToDate || this.session.accountId !== ownerAccountId) return;

      const page = await this.api.post('/sync', { cursor, events: unsyncedEvents.map(serializeEvent) });
      const lastEvent = page.events.at(-1);
      if (!lastEvent) return;
      await this.studyLog.storePulledEvents(ownerAccountId, page.events.map(parseEvent), lastEvent.sequence);
      hasMoreToPull = page.has_more;
    }
  }
}
