import { createRoot } from 'react-dom/client';
import { App } from '../src/App';
import { createBrowserServices } from './browser/createBrowserServices';
import { loadFonts } from './browser/loadFonts';
import { createStoredControls } from './browser/storedControls';

loadFonts();
createRoot(document.body.appendChild(document.createElement('main'))).render(
  <App services={createBrowserServices(createStoredControls())} />,
);
