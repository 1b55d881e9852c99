import {registerCSS, setupAllComponents} from 'react-native-css-interop/test';
import {setUpTests} from 'react-native-reanimated';

setUpTests();
setupAllComponents();
beforeEach(() => registerCSS(process.env.PHONE_CSS, {inlineRem: 16}));
jest.useFakeTimers();
