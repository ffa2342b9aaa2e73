import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/ListCard';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { AccountSectionModal } from './AccountSectionModal';
import { EmptySectionCard } from './EmptySectionCard';

const PREVIEW_ROW_COUNT = 5;

interface AccountSectionProps {
  title: string;
  emptyMessage: string;
  children: ReactElement[];
}

export function AccountSection({ title, emptyMessage, children: rows }: AccountSectionProps): ReactElement {
  const { t } = useTranslation();
  const [isListOpen, setIsListOpen] = useState(false);
  // The list is a modal, which would cover the screen that one of its rows opens.
  const isFocused = useIsFocused();
  return (
    <>
      <SectionHeader title={title} count={rows.length || undefined} />
      {rows.length > 0 ? (
        <ListCard>{rows.slice(0, PREVIEW_ROW_COUNT)}</ListCard>
      ) : (
        <EmptySectionCard message={emptyMessage} />
      )}
      {rows.length > PREVIEW_ROW_COUNT && (
        <Button
          variant="secondary"
          size="compact"
          label={t('subscribers.account.showAll', { rowCount: rows.length })}
          aria-label={t('subscribers.account.showAllLabel', { rowCount: rows.length, title })}
          onPress={() => setIsListOpen(true)}
        />
      )}
      {isListOpen && isFocused && (
        <AccountSectionModal title={title} rows={rows} onClose={() => setIsListOpen(false)} />
      )}
    </>
  );
}
