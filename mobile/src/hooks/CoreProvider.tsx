import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { Provider as ReduxProvider } from 'react-redux';
import type { Device } from '../device/Device';
import type { Translate } from '../services/context';
import { createServices } from '../services/services';
import { ServicesContext } from './useServices';

type CoreProviderProps = {
  /** `device` and `translate` are read once, on mount. */
  device: Device;
  translate: Translate;
  children: ReactNode;
};

function createCore(device: Device, translate: Translate) {
  const queryClient = new QueryClient({
    // Queries read SQLite, and only a write or a pull makes them stale.
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: Infinity, retry: false },
    },
  });
  const services = createServices({
    device,
    translate,
    onRecordsChanged() {
      // A screen that opens later must not show its outdated records first.
      queryClient.removeQueries({ type: 'inactive' });
      return queryClient.invalidateQueries();
    },
    onSessionEnded: () => queryClient.clear(),
  });
  return { queryClient, services };
}

/** Starts the services and provides them to every hook of this directory. */
export function CoreProvider({ device, translate, children }: CoreProviderProps) {
  const [{ queryClient, services }] = useState(() => createCore(device, translate));

  useEffect(() => {
    void services.startApp();
    return () => void services.stopApp();
  }, [services]);

  return (
    <ServicesContext.Provider value={services}>
      <ReduxProvider store={services.store}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </ReduxProvider>
    </ServicesContext.Provider>
  );
}
