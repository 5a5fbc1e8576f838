import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useCallback, useState } from 'react';
import { View } from 'react-native';

import { RegisterSheetContext } from './sheet-context';

/** Hosts the sheets, and hides the screens behind an open one from TalkBack, which ignores `aria-modal`. */
export function SheetProvider({ children }) {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const registerSheet = useCallback(() => {
    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, []);

  return (
    <RegisterSheetContext value={registerSheet}>
      <BottomSheetModalProvider>
        {/* Not collapsable, or the change of importance would create a native view and reattach every screen. */}
        <View
          collapsable={false}
          importantForAccessibility={openSheetCount > 0 ? 'no-hide-descendants' : 'auto'}
          className="flex-1"
        >
          {children}
        </View>
      </BottomSheetModalProvider>
    </RegisterSheetContext>
  );
}
