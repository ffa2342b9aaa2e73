import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/ui/Pill';
import type { User } from '@/types/api';

export function RolePill({ role }: Pick<User, 'role'>): ReactElement {
  const { t } = useTranslation();
  return <Pill label={t(`account.role.${role}`)} tone={role === 'admin' ? 'info' : 'neutral'} />;
}
