import type { UseQueryResult } from '@tanstack/react-query';
import { pick } from 'es-toolkit';

import { useRuntime } from '../../../../context/RuntimeContext';
import { getDocument } from '../../../../database/content/documents';
import {
  findAiSession,
  listAiSessions,
  saveAiSession,
  type AiSession,
  type ConversationResult,
} from '../../../../database/user/aiSessions';
import { getLocalValue, type UnsentTurn } from '../../../../database/user/localValues';
import type { OralCard } from '../../../../domain/speaking/oralTasks';
import { createLessonCompletedEvent, type NewStudyEvent } from '../../../../domain/study/events';
import { useAiRequest } from '../../../../hooks/ai/useAiRequest';
import { useSnapshotQuery, useUserDataQuery } from '../../../../hooks/data/useLocalQueries';
import { useStoredState } from '../../../../hooks/data/useLocalValue';
import type { RootStackParamList } from '../../../../navigation/types';
import { createAiRatingEvent, createCorrectionEvents } from '../../../../services/study/aiResults';

type ConversationParameters = RootStackParamList['Conversation'];

export interface InitialConversation {
  card: OralCard;
  session: AiSession<'conversation'>;
  attemptId: string | undefined;
  /** False if another task of the same mock exam has already been charged. */
  openingCostsUse: boolean;
  unsentTurn: UnsentTurn;
  notes: string;
}

export interface Conversation
  extends Omit<ConversationResult, 'card'>, Omit<InitialConversation, 'session' | 'unsentTurn'> {
  draft: string;
  isAwaitingTurn: boolean;
  isAwaitingReport: boolean;
  turnError: Error | null;
  setDraft: (draft: string) => void;
  setNotes: (notes: string) => void;
  /** Null asks for the examiner's opening turn. */
  sendTurn: (learnerText: string | null) => void;
  requestReport: () => void;
}

export function useInitialConversationQuery({
  conversationId,
  cardId,
  mode,
  attemptId,
}: ConversationParameters): UseQueryResult<InitialConversation> {
  const { clock } = useRuntime().services;
  return useSnapshotQuery([conversationId], async ({ content, userDatabase }) => {
    const card = await getDocument(content, 'oral_card', cardId);
    const result = {
      card: pick(card, ['id', 'level', 'taskNumber', 'titleEs', 'titleZh']),
      mode,
      exchanges: [],
      report: null,
    };
    const storedSession = await findAiSession(userDatabase, 'conversation', conversationId);
    return {
      card,
      attemptId,
      session: storedSession ?? {
        id: conversationId,
        kind: 'conversation',
        subjectId: attemptId ?? cardId,
        createdAt: clock.getTime(),
        result,
      },
      openingCostsUse:
        attemptId === undefined || (await listAiSessions(userDatabase, 'conversation', attemptId)).length === 0,
      unsentTurn: (await getLocalValue(userDatabase, `unsentTurn:${conversationId}`)) ?? { exchangeIndex: 0, text: '' },
      notes: (await getLocalValue(userDatabase, `notes:${attemptId ?? 'practice'}:${cardId}`)) ?? '',
    };
  });
}

export function useConversation(initial: InitialConversation): Conversation {
  const { card, session, attemptId, openingCostsUse } = initial;
  const { userDatabase, studyLog } = useRuntime();
  // The stored session also has the reply to a turn that was sent before this screen was reopened.
  const storedSession = useUserDataQuery(['conversation', session.id], () =>
    findAiSession(userDatabase, 'conversation', session.id),
  ).data;
  const { result } = storedSession ?? session;
  const exchangeIndex = result.exchanges.length;
  const [unsentTurn, setUnsentTurn] = useStoredState(`unsentTurn:${session.id}`, initial.unsentTurn);
  const [notes, setNotes] = useStoredState(`notes:${attemptId ?? 'practice'}:${card.id}`, initial.notes);

  async function storeResult(newResult: ConversationResult, events: NewStudyEvent[]): Promise<void> {
    await saveAiSession(userDatabase, { ...session, result: newResult });
    await studyLog.appendEvents(events);
  }

  const turnRequest = useAiRequest(
    '/ai/conversation',
    session.id,
    (reply, { text }) =>
      storeResult(
        { ...result, exchanges: [...result.exchanges, { learnerText: text, reply }] },
        createCorrectionEvents(reply.corrections),
      ),
    { costsUse: openingCostsUse && result.exchanges.length === 0 },
  );

  const reportRequest = useAiRequest(
    '/ai/conversation/report',
    session.id,
    report =>
      storeResult({ ...result, report }, [
        createLessonCompletedEvent('speaking', card),
        ...createCorrectionEvents(report.corrections),
        ...(attemptId === undefined ? [] : [createAiRatingEvent(attemptId, 'speaking', card.taskNumber, report)]),
      ]),
    { costsUse: false },
  );

  return {
    ...result,
    card,
    attemptId,
    openingCostsUse,
    draft: unsentTurn.exchangeIndex === exchangeIndex ? unsentTurn.text : '',
    notes,
    isAwaitingTurn: turnRequest.isPending,
    isAwaitingReport: reportRequest.isPending,
    turnError: turnRequest.error,
    setDraft: text => setUnsentTurn({ exchangeIndex, text }),
    setNotes,
    sendTurn: text =>
      turnRequest.sendRequest({
        conversation_id: session.id,
        card_id: card.id,
        exam_attempt_id: attemptId ?? null,
        text,
      }),
    requestReport: () => reportRequest.sendRequest({ conversation_id: session.id }),
  };
}
