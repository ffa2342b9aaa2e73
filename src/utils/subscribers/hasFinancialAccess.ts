import type { Profile } from '@/types/api';

export function hasFinancialAccess({ user, tenant }: Profile): boolean {
  return user.role !== 'technician' || tenant.technicianFinancialAccessEnabled;
}
