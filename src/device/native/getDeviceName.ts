import {Platform} from 'react-native';
import DeviceInfo from 'react-native-device-info';

/** "Ana’s Pixel" where Android has a name, and otherwise the model: "iPhone 15 Pro". */
export async function getDeviceName() {
  // Without a special entitlement, iOS 16 and later name every phone "iPhone".
  if (Platform.OS === 'ios') {
    return DeviceInfo.getModel();
  }
  const name = await DeviceInfo.getDeviceName();
  return name === 'unknown' ? DeviceInfo.getModel() : name;
}
