import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { transformFileSync } from '@babel/core';

const PHONE_BUILD_CALLER = { name: 'metro', platform: 'ios', supportsReactCompiler: true };
const WORKLET_SOURCE = /'worklet'|useAnimated|useDerivedValue|Gesture\./;

const workletFiles = ['app', 'src']
  .flatMap((root) => readdirSync(root, { recursive: true }).map((name) => path.join(root, name)))
  .filter((file) => /\.tsx?$/.test(file) && WORKLET_SOURCE.test(readFileSync(file, 'utf8')));

// The React Compiler moves a callback that captures nothing to a module-level `_temp` function,
// which is no worklet and throws on the UI thread. Neither Jest nor the browser has that thread.
test.each(workletFiles)('no worklet in %s calls a function that the compiler hoisted', (file) => {
  const { code } = transformFileSync(file, {
    presets: ['babel-preset-expo'],
    caller: PHONE_BUILD_CALLER,
  });

  expect(code.match(/__closure\s*=\s*\{[^}]*\b_temp[^}]*\}/g)).toBeNull();
});
