import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { LocaleProvider } from '../i18n/LocaleProvider';
import { ThemeProvider } from '../theme/ThemeProvider';
import { ToastHost } from './ui/ToastHost';

/** What the design system needs. Sheets render at their provider, which must therefore be inside theme and locale. */
export function UiProviders({ children }) {
  return (
    <GestureHandlerRootView>
      <ThemeProvider>
        <LocaleProvider>
          <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
          <ToastHost />
        </LocaleProvider>
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}
