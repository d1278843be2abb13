import '@/global.css';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { expoDeviceServices } from '@/lib/device/expo/deviceServices';

const apiUrl = process.env.EXPO_PUBLIC_API_URL?.replace(/\/$/, '');
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when the app was bundled.');

const services = { apiUrl, device: expoDeviceServices };

registerRootComponent(() => createElement(App, { services }));
