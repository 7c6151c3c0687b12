import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { PaperProvider } from 'react-native-paper';
import { Provider } from 'react-redux';
import { ToastHost } from '@/components/ui';
import { i18n } from '@/lib/i18n';
import { store } from '@/store';
import { paperTheme } from '@/theme/paper';

export function Providers({ children }: { children: ReactNode }): ReactElement {
  return (
    <Provider store={store}>
      <I18nextProvider i18n={i18n}>
        <PaperProvider theme={paperTheme}>
          {children}
          <ToastHost />
        </PaperProvider>
      </I18nextProvider>
    </Provider>
  );
}
