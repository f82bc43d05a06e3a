import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { App } from '@/app/App';
import { createHealthFake } from '@/dev/healthFake';
import { createSampleYear } from '@/dev/samples/sampleSets';
import { createDeviceServices } from '@/src/services/createDeviceServices';

const services = {
  ...createDeviceServices(),
  health: createHealthFake({
    kind: Platform.OS === 'ios' ? 'healthKit' : 'healthConnect',
    runs: createSampleYear(new Date()),
  }),
};

registerRootComponent(() => createElement(App, { services }));
