import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RolePill } from '@/components/account/RolePill';
import { Avatar } from '@/components/ui/Avatar';
import { CardSegment } from '@/components/ui/CardSegment';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import type { TenantUser } from '@/types/tenant';
import { compareNames } from '@/utils/compareNames';

const MIN_NAME_WIDTH = 140;

interface TenantUserRowProps {
  user: TenantUser;
  tenantGroupCount: number;
  isFirst: boolean;
  isLast: boolean;
}

export function TenantUserRow({ user, tenantGroupCount, isFirst, isLast }: TenantUserRowProps): ReactElement {
  const { t } = useTranslation();
  const isInAllGroups = tenantGroupCount > 1 && user.groups.length === tenantGroupCount;
  const groupNames = [...user.groups].sort(compareNames).join(', ') || t('tenant.users.noGroup');
  return (
    <CardSegment testID="tenant-user" isFirst={isFirst} isLast={isLast}>
      <ListRow
        leading={<Avatar name={user.name} />}
        title={user.name}
        minContentWidth={MIN_NAME_WIDTH}
        subtitle={isInAllGroups ? t('tenant.users.allGroups') : groupNames}
        trailing={
          user.isActive ? (
            <RolePill role={user.role} />
          ) : (
            <Pill label={t('tenant.users.inactive')} tone="warning" />
          )
        }
      />
    </CardSegment>
  );
}
