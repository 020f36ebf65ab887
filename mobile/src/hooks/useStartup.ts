import { useAppSelector, useServices } from './useServices';

export function useStartup() {
  const status = useAppSelector(state => state.startup.status);
  const { startApp, restartWithoutToken } = useServices();
  return { status, retry: startApp, restartWithoutToken };
}
