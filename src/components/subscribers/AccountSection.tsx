import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/ListCard';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { EmptySectionCard } from './EmptySectionCard';

/** A business account can have thousands of rows, which must not all mount at once. */
const INITIAL_ROW_COUNT = 5;
const PAGE_ROW_COUNT = 25;

interface AccountSectionProps {
  title: string;
  emptyMessage: string;
  children: ReactElement[];
}

export function AccountSection({ title, emptyMessage, children: rows }: AccountSectionProps): ReactElement {
  const { t } = useTranslation();
  const [shownRowCount, setShownRowCount] = useState(INITIAL_ROW_COUNT);
  const nextRowCount = Math.min(rows.length - shownRowCount, PAGE_ROW_COUNT);
  return (
    <>
      <SectionHeader title={title} count={rows.length || undefined} />
      {rows.length > 0 ? (
        <ListCard>{rows.slice(0, shownRowCount)}</ListCard>
      ) : (
        <EmptySectionCard message={emptyMessage} />
      )}
      {nextRowCount > 0 && (
        <Button
          variant="secondary"
          size="compact"
          label={t('subscribers.account.showMore', { rowCount: nextRowCount })}
          aria-label={t('subscribers.account.showMoreLabel', { rowCount: nextRowCount, title })}
          onPress={() => setShownRowCount(shownRowCount + nextRowCount)}
        />
      )}
    </>
  );
}
