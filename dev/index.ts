import '@/global.css';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';

import { browserDeviceServices } from './browser/deviceServices';

// The browser tests name their own API server in the page's `api` parameter.
const apiUrl =
  new URLSearchParams(location.search).get('api') ?? `http://${location.hostname}:8000`;

const services = { apiUrl, device: browserDeviceServices };

registerRootComponent(() => createElement(App, { services }));
