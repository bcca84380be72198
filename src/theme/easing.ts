import { Easing } from 'react-native-reanimated';
import { DURATION_MS } from './tokens';

// Reanimated skips both when the system asks for reduced motion.
export const QUICK_TIMING = { duration: DURATION_MS.quick, easing: Easing.out(Easing.cubic) };
export const SHEET_TIMING = { duration: DURATION_MS.sheet, easing: Easing.out(Easing.cubic) };
