import { registerRootComponent } from 'expo';
import { router } from 'expo-router';
import { createElement } from 'react';
import { AppRoot } from '../src/app-root';
import { createBrowserEnvironment } from './browser/environment';
import { registerFonts } from './browser/fonts';
import { createBrowserHostServices } from './browser/host-services';
import './browser/preview.css';
import { createFakeServices } from './fakes';

registerFonts();

const environment = createBrowserEnvironment();
const services = createFakeServices(environment, createBrowserHostServices(environment));

// The screen benchmark navigates through it.
Object.assign(window, { router });

registerRootComponent(() => createElement(AppRoot, { services }));
