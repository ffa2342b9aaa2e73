import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

export function EmptySectionCard({ message }: { message: string }): ReactElement {
  return (
    <Card>
      <Text color="textMuted">{message}</Text>
    </Card>
  );
}
