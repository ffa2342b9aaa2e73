import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { ListCard } from '@/components/ui/ListCard';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';

interface AccountSectionProps {
  title: string;
  emptyMessage: string;
  children: ReactElement[];
}

export function AccountSection({ title, emptyMessage, children: rows }: AccountSectionProps): ReactElement {
  return (
    <>
      <SectionHeader title={title} count={rows.length || undefined} />
      {rows.length > 0 ? (
        <ListCard>{rows}</ListCard>
      ) : (
        <Card>
          <Text color="textMuted">{emptyMessage}</Text>
        </Card>
      )}
    </>
  );
}
