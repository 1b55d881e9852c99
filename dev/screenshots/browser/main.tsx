import {useContext, useEffect} from 'react';
import {createRoot} from 'react-dom/client';
import {NavigationContainerRefContext} from '@react-navigation/native';
import {App} from '../../../App';
import '../../../global.css';
import {createHttpApi} from '../../../src/api/createHttpApi';
import type {GradientProps} from '../../../src/device/Device';
import {browserDevice} from '../../browser/browserDevice';
import '../../browser/preview.css';
import {createNavigationDriver} from './createNavigationDriver';

/** The app renders this stand-in inside its navigator, which exposes the navigator to the script. */
function Gradient(props: GradientProps) {
  const container = useContext(NavigationContainerRefContext);
  useEffect(() => {
    if (container) {
      globalThis.navigationDriver = createNavigationDriver(container);
    }
  }, [container]);
  return <browserDevice.Gradient {...props} />;
}

const device = {...browserDevice, Gradient};

createRoot(document.getElementById('app')!).render(
  <App api={createHttpApi('/api', device)} device={device} />,
);
