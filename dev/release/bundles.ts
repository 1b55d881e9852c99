export interface PhoneBundle {
  platform: 'android' | 'ios';
  entryFile: string;
  /** Relative to the project root. The source map is at `${path}.map`. */
  path: string;
}

export const OUTPUT_DIRECTORY = 'build/phone';

export const androidBundle: PhoneBundle = {
  platform: 'android',
  entryFile: 'index.js',
  path: `${OUTPUT_DIRECTORY}/android.jsbundle`,
};

export const iosBundle: PhoneBundle = {
  platform: 'ios',
  entryFile: 'index.js',
  path: `${OUTPUT_DIRECTORY}/ios.jsbundle`,
};

export const devEntryBundle: PhoneBundle = {
  platform: 'android',
  entryFile: 'dev/phone.ts',
  path: `${OUTPUT_DIRECTORY}/dev-entry.jsbundle`,
};
