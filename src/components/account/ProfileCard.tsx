import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/Avatar';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import type { User } from '@/types/api';

export function ProfileCard({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  return (
    <ListCard>
      <ListRow
        leading={<Avatar name={user.name} size="large" />}
        title={user.name}
        subtitle={user.email}
        trailing={
          <Pill label={t(`account.role.${user.role}`)} tone={user.role === 'admin' ? 'info' : 'neutral'} />
        }
      />
    </ListCard>
  );
}
