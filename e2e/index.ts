import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createNativeServices } from '../src/native/createNativeServices';
import { DetoxApp } from './DetoxApp';

const nativeServices = createNativeServices();

registerRootComponent(() => createElement(DetoxApp, { nativeServices }));
