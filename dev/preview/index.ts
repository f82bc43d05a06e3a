import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app/App';

import { applySwitchColor } from './applySwitchColor';
import { createPreviewServices } from './createPreviewServices';
import { emulateFontScale } from './emulateFontScale';
import { isDesktopWindow, mountPhoneFrame } from './phoneFrame';
import { readScenarios } from './scenarios';

async function startPreview(): Promise<void> {
  const scenarios = readScenarios();
  if (scenarios.has('largeText')) emulateFontScale(2);
  applySwitchColor();
  const services = await createPreviewServices(scenarios);
  registerRootComponent(() => createElement(App, { services }));
}

if (isDesktopWindow()) mountPhoneFrame();
else void startPreview();
