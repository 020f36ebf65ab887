import { useAppSelector, useServices } from './useServices';

export function useStartup() {
  const status = useAppSelector(state => state.startup.status);
  return { status, retry: useServices().startApp };
}
