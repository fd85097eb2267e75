import type { UseQueryResult } from '@tanstack/react-query';
import { findAiSession, listAiSessions, type AiKind, type AiSession } from '../../database/user/aiSessions';
import { useUserDataQuery } from '../data/useLocalQueries';

export function useAiSessionsQuery<TKind extends AiKind>(
  kind: TKind,
  subjectId?: string,
): UseQueryResult<AiSession<TKind>[]> {
  return useUserDataQuery(['aiSessions', kind, subjectId], ({ userDatabase }) =>
    listAiSessions(userDatabase, kind, subjectId),
  );
}

export function useAiSessionQuery<TKind extends AiKind>(
  kind: TKind,
  sessionId: string,
): UseQueryResult<AiSession<TKind>> {
  return useUserDataQuery(['aiSession', kind, sessionId], async ({ userDatabase }) => {
    const session = await findAiSession(userDatabase, kind, sessionId);
    if (!session) throw new Error(`ai_session has no ${kind} row with id "${sessionId}"`);
    return session;
  });
}
