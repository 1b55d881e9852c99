import {LAUNCH_LOGO_POINTS} from './artwork';
import type {IconImage, IconShape} from './artwork';

interface Slot {
  idiom: string;
  points: number;
  scale: number;
}

const CATALOG = 'ios/Hallkeep/Images.xcassets';
const APP_ICON_SET = `${CATALOG}/AppIcon.appiconset`;
const LAUNCH_LOGO_SET = `${CATALOG}/LaunchLogo.imageset`;

const listSlots = (idiom: string, sizes: number[], scales: number[]): Slot[] =>
  sizes.flatMap(points => scales.map(scale => ({idiom, points, scale})));

const appIconSlots = [
  ...listSlots('iphone', [20, 29, 40, 60], [2, 3]),
  ...listSlots('ipad', [20, 29, 40, 76, 83.5], [2]),
  ...listSlots('ios-marketing', [1024], [1]),
];
const launchLogoSlots = listSlots('universal', [LAUNCH_LOGO_POINTS], [2, 3]);

const getFileName = ({points, scale}: Slot) => `${points * scale}.png`;

const listImages = (directory: string, slots: Slot[], shape: IconShape) =>
  slots.map((slot): IconImage => ({
    path: `${directory}/${getFileName(slot)}`,
    pixels: slot.points * slot.scale,
    shape,
  }));

const buildImageEntry = (slot: Slot) => ({
  filename: getFileName(slot),
  idiom: slot.idiom,
  scale: `${slot.scale}x`,
});

const buildAppIconEntry = (slot: Slot) => ({
  ...buildImageEntry(slot),
  size: `${slot.points}x${slot.points}`,
});

const formatContents = (images: object[]) =>
  `${JSON.stringify({images, info: {author: 'xcode', version: 1}}, null, 2)}\n`;

export const iosImages = [
  // iOS applies its own mask, and the App Store rejects an icon with transparency.
  ...listImages(APP_ICON_SET, appIconSlots, 'square'),
  ...listImages(LAUNCH_LOGO_SET, launchLogoSlots, 'rounded'),
];

export const iosTextFiles = {
  [`${APP_ICON_SET}/Contents.json`]: formatContents(
    appIconSlots.map(buildAppIconEntry),
  ),
  [`${LAUNCH_LOGO_SET}/Contents.json`]: formatContents(
    launchLogoSlots.map(buildImageEntry),
  ),
};
