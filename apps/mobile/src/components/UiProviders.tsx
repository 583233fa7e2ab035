import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { createI18n } from '@/localization';
import { ServicesContext } from '@/services/ServicesContext';
import type { AppServices } from '@/services/types';

import { ToastOutlet, ToastProvider } from './ui';

/** Provides what the shared components need: device services, text, safe areas and toasts. */
export function UiProviders({
  services,
  children,
}: PropsWithChildren<{ services: AppServices }>): ReactElement {
  const [i18n] = useState(() => createI18n(services.locale.languageTag));
  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <ToastProvider>
              {children}
              <ToastOutlet />
            </ToastProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </I18nextProvider>
    </ServicesContext>
  );
}
