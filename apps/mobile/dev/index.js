// uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';

import { createElement } from 'react';
import { AppRegistry } from 'react-native';

import { App } from '@/App';
import { createNativeServices } from '@/services/native';

import { name as appName } from '../app.json';

const services = createNativeServices(process.env.DEV_API_URL || 'http://localhost:8000');

AppRegistry.registerComponent(appName, () => () => createElement(App, { services }));
