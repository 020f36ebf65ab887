import { createContext, useContext } from 'react';
import { useSelector } from 'react-redux';
import type { Device } from '../device/Device';
import type { Services } from '../services/services';
import type { RootState } from '../store/store';

export const ServicesContext = createContext<Services | null>(null);

export const useAppSelector = useSelector.withTypes<RootState>();

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices requires a CoreProvider');
  return services;
}

export function useDevice(): Device {
  return useServices().device;
}
