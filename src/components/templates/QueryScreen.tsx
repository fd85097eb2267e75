import type { ReactElement } from 'react';
import { canAccessLevel } from '../../domain/access';
import type { Level } from '../../domain/levels';
import { useIsPremium } from '../../hooks/access/useAccess';
import { QueryPlaceholder, type QueryState } from '../molecules';
import { LockedState } from '../organisms';
import { Screen } from './Screen';

interface QueryScreenProps<TData> {
  query: QueryState<TData>;
  /** Renders the whole screen. */
  children: (data: TData) => ReactElement;
}

/** Shows a loading or error screen until query has data. */
export function QueryScreen<TData>({ query, children }: QueryScreenProps<TData>): ReactElement {
  if (query.data !== undefined) return children(query.data);
  return (
    <Screen>
      <QueryPlaceholder query={query} skeleton="detail" />
    </Screen>
  );
}

/** A QueryScreen under the access rule. Every route to levelled content uses it, so a lapse locks open screens too. */
export function GatedScreen<TData extends { level: Level }>({
  query,
  children,
}: QueryScreenProps<TData>): ReactElement {
  const isPremium = useIsPremium();
  return (
    <QueryScreen query={query}>
      {data =>
        canAccessLevel(data.level, isPremium) ? (
          children(data)
        ) : (
          <Screen>
            <LockedState level={data.level} />
          </Screen>
        )
      }
    </QueryScreen>
  );
}
