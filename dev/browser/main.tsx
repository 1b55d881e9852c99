import {createRoot} from 'react-dom/client';
import {App} from '../../App';
import '../../global.css';
import {createHttpApi} from '../../src/api/createHttpApi';
import {createScriptedPush} from '../push/createScriptedPush';
import {browserDevice} from './browserDevice';
import './preview.css';

const device = {...browserDevice, push: createScriptedPush()};

createRoot(document.getElementById('app')!).render(
  <App api={createHttpApi('/api', device)} device={device} />,
);
