import type { Tenant, User } from '@/types/api';
import type { Store } from './Collection';

export interface TenantScope {
  store: Store;
  tenant: Tenant;
}

export interface SeedScope extends TenantScope {
  /** The tenant's directory in dev/seed/. */
  directory: string;
}

export interface UserScope extends TenantScope {
  user: User;
}

export interface WriteScope extends UserScope {
  /** When the user acted: the server time minus the age that the client reported. */
  actionTime: string;
}

export interface ServerState {
  tenantScopes: TenantScope[];
  sessionsByToken: Map<string, { scope: UserScope; expiresAt: string }>;
}
