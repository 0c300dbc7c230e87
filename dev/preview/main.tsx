import { createRoot } from 'react-dom/client';
import { createApp } from '../../src/App';
import { createBrowserPlatform } from './browserPlatform';

const App = createApp(createBrowserPlatform());
const root = document.getElementById('root');
if (!root) {
  throw new Error('index.html has no element with the ID "root"');
}
createRoot(root).render(<App />);
