import type { HealthStoreKind } from '@/src/types/health';

export const HEALTH_STORE_NAMES: Record<HealthStoreKind, string> = {
  healthKit: 'Apple Health',
  healthConnect: 'Health Connect',
};

export const ENABLE_ACCESS_STEPS: Record<HealthStoreKind, string[]> = {
  healthKit: [
    'Open the Health app and tap your profile picture.',
    'Under Privacy, tap Apps, then Runprint.',
    'Tap Turn On All, then come back here.',
  ],
  healthConnect: [
    'Open Health Connect and tap App permissions.',
    'Choose Runprint.',
    'Turn on Allow all, then come back here.',
  ],
};

export const ENABLE_HISTORY_STEPS = [
  'Open Health Connect and tap App permissions.',
  'Choose Runprint, then Additional access.',
  'Turn on Access past data, if your phone offers it.',
];

/** 'failed' means that the access check or the request itself rejected. */
export type AccessProblem = 'denied' | 'unavailable' | 'updateRequired' | 'failed';

export type AccessInstructions = {
  title: string;
  message: string;
  steps: string[];
  /** Null when no system page can help. */
  settingsLabel: string | null;
};

const UNAVAILABLE_STEPS: Record<HealthStoreKind, string[]> = {
  healthKit: [
    'Check that the Health app opens on this device.',
    'On a work or school phone, ask whether Health is restricted.',
  ],
  healthConnect: [
    'Check that this phone has Android 9 or later, with Google Play.',
    'Open Runprint in your personal profile. Health Connect does not run in a work profile.',
  ],
};

export function getAccessInstructions(
  problem: AccessProblem,
  kind: HealthStoreKind,
): AccessInstructions {
  const storeName = HEALTH_STORE_NAMES[kind];
  switch (problem) {
    case 'denied':
      return {
        title: 'Health access is off',
        message: `Runprint needs to read your runs from ${storeName}. It never changes them, and they stay on your phone.`,
        steps: ENABLE_ACCESS_STEPS[kind],
        settingsLabel: `Open ${storeName}`,
      };
    case 'updateRequired':
      return {
        title: `Update ${storeName}`,
        message: `Runprint reads your runs from ${storeName}, which is missing or out of date on this phone.`,
        steps: ['Open Google Play.', `Install or update ${storeName}.`, 'Come back here.'],
        settingsLabel: 'Open Google Play',
      };
    case 'unavailable':
      return {
        title: `${storeName} is not available`,
        message: `Runprint reads your runs from ${storeName}, which cannot be used on this device.`,
        steps: UNAVAILABLE_STEPS[kind],
        settingsLabel: null,
      };
    case 'failed':
      return {
        title: `${storeName} did not answer`,
        message: 'Runprint could not check whether it may read your runs.',
        steps: ['Wait a moment, then tap Retry.', 'If that does not help, restart your phone.'],
        settingsLabel: null,
      };
  }
}
