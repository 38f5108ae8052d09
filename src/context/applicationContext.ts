import type { AppPlatform } from '../platform/platform';
import type { Application } from '../services/application';
import { createRequiredContext } from './requiredContext';

export const [ApplicationContext, useApplication] =
  createRequiredContext<Application>('ApplicationContext');

export function usePlatform(): AppPlatform {
  return useApplication().platform;
}
