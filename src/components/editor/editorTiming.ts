import { Easing } from 'react-native-reanimated';

/** Reanimated skips a timing animation when Reduce Motion is on. */
export const EDITOR_TIMING = { duration: 260, easing: Easing.out(Easing.cubic) };
