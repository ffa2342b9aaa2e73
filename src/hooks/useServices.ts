import { use } from 'react';
import { ServicesContext, type AppServices } from '@/contexts/ServicesContext';

export function useServices(): AppServices {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices was called outside ServicesContext.');
  return services;
}
