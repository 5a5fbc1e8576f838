import { registerRootComponent } from 'expo';

import { App } from './src/App';
import { createDevice } from './src/device';
import { validateApiUrl } from './src/lib/api-url';

const apiUrl = validateApiUrl(process.env.EXPO_PUBLIC_API_URL, { allowsHttp: __DEV__ });
const device = createDevice();

function PhoneApp() {
  return <App device={device} apiUrl={apiUrl} />;
}

registerRootComponent(PhoneApp);
