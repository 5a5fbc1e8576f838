// The browser preview's entry point: the unchanged app, given stand-ins for the phone's modules.
import '@expo/metro-runtime';
import './phone-behavior';
import './phone-styles.css';

import { registerRootComponent } from 'expo';
import { View } from 'react-native';

import { App } from '../../src/App';
import { createBrowserDevice } from '../device/browser-device';

const device = createBrowserDevice();
// Each end-to-end test starts its own API, and sets this global before the page loads.
const apiUrl = window.tachlesApiUrl ?? process.env.EXPO_PUBLIC_API_URL;

function PreviewApp() {
  return (
    <View dir={device.layout.isRtl() ? 'rtl' : 'ltr'} className="flex-1">
      <App device={device} apiUrl={apiUrl} />
    </View>
  );
}

registerRootComponent(PreviewApp);
