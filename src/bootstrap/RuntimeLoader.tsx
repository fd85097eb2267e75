import { useEffect, useState, type ReactElement } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { Provider as StoreProvider } from 'react-redux';
import { RuntimeContext } from '../context/RuntimeContext';
import type { AppServices } from '../services/interfaces/appServices';
import { createRuntime, type AppRuntime } from '../services/runtime';
import { AppShell } from './AppShell';
import { QueryProvider } from './QueryProvider';

/** Renders nothing while the databases open, so the native splash screen stays. */
export function RuntimeLoader({ services }: { services: AppServices }): ReactElement | null {
  const { showBoundary } = useErrorBoundary();
  const [runtime, setRuntime] = useState<AppRuntime | null>(null);

  useEffect(() => {
    createRuntime(services).then(setRuntime, showBoundary);
  }, [services, showBoundary]);

  if (!runtime) return null;
  return (
    <RuntimeContext value={runtime}>
      <StoreProvider store={runtime.store}>
        <QueryProvider>
          <AppShell />
        </QueryProvider>
      </StoreProvider>
    </RuntimeContext>
  );
}
