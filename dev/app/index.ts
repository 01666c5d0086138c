import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createDevRuntime } from './createDevRuntime';
import { DevRoot } from './DevRoot';

const runtimePromise = createDevRuntime();

registerRootComponent(() => createElement(DevRoot, { runtimePromise }));
