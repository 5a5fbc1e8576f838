import { render, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { createMemoryDevice } from '../dev/device/memory-device';
import { UiProviders } from '../src/components/UiProviders';
import { ServicesProvider } from '../src/ServicesProvider';

const rejectRequest = (config) => Promise.reject(new Error(`A component test requested ${config.url}`));

/** Renders `element` with the app's providers but no router or server, on a phone set to `language`. */
export async function renderComponent(element, { language = 'en' } = {}) {
  const device = createMemoryDevice({
    locale: { getSystemLanguage: () => language },
    layout: { isRtl: () => language === 'he' },
  });

  function Wrapper({ children }) {
    return (
      <ServicesProvider device={device} apiUrl="https://api.test" httpAdapter={rejectRequest}>
        <UiProviders>
          <View testID="component-root">{children}</View>
        </UiProviders>
      </ServicesProvider>
    );
  }

  render(element, { wrapper: Wrapper });
  await screen.findByTestId('component-root', { includeHiddenElements: true });
  return { device };
}
