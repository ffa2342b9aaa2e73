import { createContext } from 'react';
import type { PlatformServices } from '@/services/platform/PlatformServices';
import type { SessionManager } from '@/services/session/SessionManager';

export interface AppServices extends PlatformServices {
  sessionManager: SessionManager;
}

export const ServicesContext = createContext<AppServices | null>(null);
