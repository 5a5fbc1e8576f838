import { ExpoRoot } from 'expo-router';

import { ServicesProvider } from './ServicesProvider';

const routeContext = require.context('../app', true, /\.js$/);

/** The whole app. An entry point supplies the device modules and the API's address. */
export function App({ device, apiUrl }) {
  return (
    <ServicesProvider device={device} apiUrl={apiUrl}>
      <ExpoRoot context={routeContext} />
    </ServicesProvider>
  );
}
