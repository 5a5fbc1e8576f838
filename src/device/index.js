import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { calendar } from './calendar';
import { createConnectivity } from './connectivity';
import { DateTimePicker } from './DateTimePicker';
import { files } from './files';
import { haptics } from './haptics';
import { createIncomingShare } from './incoming-share';
import { layout } from './layout';
import { locale } from './locale';
import { secureStorage } from './secure-storage';
import { sharing } from './sharing';
import { createSplash } from './splash';

/** Returns the phone's native capabilities, which features read through `useDevice()`. Call once, before rendering. */
export function createDevice() {
  return {
    calendar,
    connectivity: createConnectivity(),
    createUuid: randomUUID,
    DateTimePicker,
    files,
    haptics,
    incomingShare: createIncomingShare(),
    layout,
    locale,
    secureStorage,
    sharing,
    splash: createSplash(),
    storage: AsyncStorage,
  };
}
