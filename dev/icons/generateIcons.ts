import {writeFile} from 'node:fs/promises';
import {launchChromium} from '../chromium';
import {androidImages, androidTextFiles} from './androidAssets';
import {buildIconSvg} from './artwork';
import {iosImages, iosTextFiles} from './iosAssets';

const browser = await launchChromium();
const page = await browser.newPage();
for (const {path, pixels, shape} of [...androidImages, ...iosImages]) {
  await page.setViewportSize({width: pixels, height: pixels});
  await page.setContent(buildIconSvg(shape));
  await page.screenshot({path, omitBackground: shape !== 'square'});
}
await browser.close();

const textFiles = {...androidTextFiles, ...iosTextFiles};
for (const [path, text] of Object.entries(textFiles)) {
  await writeFile(path, text);
}
