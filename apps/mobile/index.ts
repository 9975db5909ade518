import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { createAdapters } from './src/adapters';
import { NativeRoot } from './src/adapters/native-root';
import { AppRoot } from './src/app-root';

void preventAutoHideAsync();

const services = createAdapters();

registerRootComponent(() => createElement(NativeRoot, null, createElement(AppRoot, { services })));
