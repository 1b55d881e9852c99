const {palette} = require('./contract/src/palette');
const {androidShadow, fonts, radii, shadow} = require('./src/constants/tokens');

module.exports = {
  content: ['./App.tsx', './src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Each weight is a font file of its own, so `font-bold` names a family.
  corePlugins: {fontWeight: false},
  theme: {
    colors: {transparent: 'transparent', ...palette},
    extend: {
      fontFamily: fonts,
      borderRadius: radii,
      boxShadow: {
        card: process.env.NATIVEWIND_OS === 'android' ? androidShadow : shadow,
      },
    },
  },
};
