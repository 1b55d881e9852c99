import {createRoot} from 'react-dom/client';
import {App} from '../../App';
import '../../global.css';
import {createHttpApi} from '../../src/api/createHttpApi';
import {browserDevice} from './browserDevice';
import './preview.css';

createRoot(document.getElementById('app')!).render(
  <App api={createHttpApi('/api', browserDevice)} device={browserDevice} />,
);
