import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';
import { createStoredControls } from '../browser/storedControls';
import { PhoneControls } from './PhoneControls';
import { ServerControls } from './ServerControls';

createRoot(document.body.appendChild(document.createElement('aside'))).render(
  <QueryClientProvider client={new QueryClient()}>
    <PhoneControls controls={createStoredControls()} />
    <ServerControls />
  </QueryClientProvider>,
);
