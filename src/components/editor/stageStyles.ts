import { Easing } from 'react-native-reanimated';

/** Reanimated skips a timing animation when Reduce Motion is on. */
export const EDITOR_TIMING = { duration: 260, easing: Easing.out(Easing.cubic) };

/** Keeps an accent line visible on a bright or green photo. */
export const LINE_SHADOW = '0 0 0 1px rgba(0, 0, 0, 0.4)';
