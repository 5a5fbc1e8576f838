import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { LocaleProvider } from '../i18n/LocaleProvider';
import { ThemeProvider } from '../theme/ThemeProvider';
import { SheetProvider } from './ui/SheetProvider';
import { ToastHost } from './ui/ToastHost';

/** What the design system needs. Sheets render at their provider, which must therefore be inside theme and locale. */
export function UiProviders({ children }) {
  return (
    <GestureHandlerRootView>
      <ThemeProvider>
        <LocaleProvider>
          <SheetProvider>{children}</SheetProvider>
          <ToastHost />
        </LocaleProvider>
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}
