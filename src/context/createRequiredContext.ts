import { createContext, useContext, type Context } from 'react';

/** Returns a context without a default value, and a hook that throws outside its provider. */
export function createRequiredContext<TValue>(contextName: string): [Context<TValue | null>, () => TValue] {
  const context = createContext<TValue | null>(null);
  function useRequiredContext(): TValue {
    const value = useContext(context);
    if (value === null) throw new Error(`${contextName} has no provider`);
    return value;
  }
  return [context, useRequiredContext];
}
