import { Dimensions } from 'react-native';

const SIZES = { phone: { width: 390, height: 844 }, tablet: { width: 750, height: 1334 } };

/** Jest's own screen is a tablet's, which would leave the platform's stack untested. */
export function runOn(device: keyof typeof SIZES) {
  const screen = { ...Dimensions.get('screen'), ...SIZES[device] };
  Dimensions.set({ window: Dimensions.get('window'), screen });
}
