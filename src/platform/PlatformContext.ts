import { createRequiredContext } from '../utils/createRequiredContext';
import type { Platform } from './types';

export const [PlatformContext, usePlatform] =
  createRequiredContext<Platform>('PlatformContext');
