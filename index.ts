import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '@/App';
import { createNativeServices } from '@/createNativeServices';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built.');

const services = createNativeServices(apiUrl);
const app = createElement(App, { services });
registerRootComponent(() => app);
