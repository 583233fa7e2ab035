import './styles.css';

import { AppRegistry } from 'react-native';

import { App } from '@/App';

import { createStandInServices } from '../standIns/services';
import { createFakeKeychain } from '../standIns/storage';

const storage = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
  getAllKeys: async () => Object.keys(localStorage),
};

const sharing = {
  shareText: (text) => navigator.clipboard.writeText(text),
  shareFile: async ({ name, mimeType, bytes }) => {
    const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
  },
  clearSharedFiles: async () => {},
};

const services = {
  ...createStandInServices(import.meta.env.VITE_API_URL ?? 'http://127.0.0.1:8000'),
  keychain: createFakeKeychain(storage),
  sharing,
  storage,
};

window.addEventListener('online', () => services.network.setIsOnline(true));
window.addEventListener('offline', () => services.network.setIsOnline(false));

AppRegistry.registerComponent('Kithnote', () => App);
AppRegistry.runApplication('Kithnote', {
  rootTag: document.getElementById('root'),
  initialProps: { services },
});
