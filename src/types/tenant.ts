import type { Schemas } from './api';

export type TenantOverview = Schemas['TenantOverview'];
export type TenantUser = Schemas['TenantUser'];

export interface UserFilter {
  searchText: string;
  group?: string;
}
