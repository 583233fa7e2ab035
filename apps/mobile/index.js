// uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';

import { API_URL } from '@env';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';

import { App } from '@/App';
import { createNativeServices } from '@/services/native';
import { parseHttpsOrigin } from '@/services/parseHttpsOrigin';

import { name as appName } from './app.json';

const services = createNativeServices(parseHttpsOrigin(API_URL));

AppRegistry.registerComponent(appName, () => () => createElement(App, { services }));
