import { createContext, use } from 'react';

import type { Services } from '../actions/services';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('This component must be inside App.');
  return services;
}
