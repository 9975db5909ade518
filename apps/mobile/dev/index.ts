import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { AppRoot } from '../src/app-root';
import { createBrowserEnvironment } from './browser/environment';
import { createBrowserHostServices } from './browser/host-services';
import './browser/preview.css';
import { createFakeServices } from './fakes';

const environment = createBrowserEnvironment();
const services = createFakeServices(environment, createBrowserHostServices(environment));

registerRootComponent(() => createElement(AppRoot, { services }));
