import { createRoot } from 'react-dom/client';
import { launchPhone } from './launchPhone.js';
import { Workbench } from './Workbench.js';

const settings = new URLSearchParams(location.search);
const isDesktop = matchMedia('(min-width: 900px) and (pointer: fine)').matches;
const rootElement = document.getElementById('root');

if (isDesktop && !settings.has('bare')) createRoot(rootElement).render(<Workbench />);
else
  launchPhone(rootElement, {
    os: settings.get('os') ?? 'android',
    isOffline: settings.has('offline'),
  });
