import { useContext } from 'react';
import { ServicesContext } from '../context/ServicesContext';
import type { Services } from '../types/services';

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (services === null) {
    throw new Error('useServices must be called inside ServicesContext');
  }
  return services;
}
