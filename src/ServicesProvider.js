import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { DeviceContext } from './lib/device-context';
import { ServicesContext } from './lib/services-context';
import { startServices } from './services';

/**
 * Starts the services and renders `children` once the stored settings, session and cache are restored.
 * `httpAdapter` replaces axios's default adapter where XMLHttpRequest does not exist.
 */
export function ServicesProvider({ device, apiUrl, httpAdapter, children }) {
  const [services, setServices] = useState(null);

  useEffect(() => {
    const startup = startServices({ device, apiUrl, httpAdapter });
    startup.then(setServices);
    return () => {
      startup.then((startedServices) => startedServices.stop());
    };
  }, [device, apiUrl, httpAdapter]);

  if (!services) return null;
  return (
    <DeviceContext value={device}>
      <ServicesContext value={services}>
        <QueryClientProvider client={services.queryClient}>{children}</QueryClientProvider>
      </ServicesContext>
    </DeviceContext>
  );
}
