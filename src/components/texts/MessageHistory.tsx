import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptySectionCard } from '@/components/subscribers/EmptySectionCard';
import { Button } from '@/components/ui/Button';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useTenantClock } from '@/hooks/useTenantClock';
import type { TextMessage } from '@/types/texts';
import { TextBubble } from './TextBubble';

const SHOWN_TEXT_COUNT = 3;

/** The account's section with its latest texts. `texts` is newest first. */
export function MessageHistory({ texts }: { texts: TextMessage[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const clock = useTenantClock();
  const firstHiddenText = texts[SHOWN_TEXT_COUNT];
  return (
    <>
      <SectionHeader title={t('texts.history.title')} />
      {texts.length > 0 ? (
        texts
          .slice(0, SHOWN_TEXT_COUNT)
          .reverse()
          .map((text) => <TextBubble key={text.id} text={text} clock={clock} />)
      ) : (
        <EmptySectionCard message={t('texts.history.emptyTitle')} />
      )}
      {firstHiddenText && (
        <Button
          variant="secondary"
          size="compact"
          label={t('texts.action.showAll')}
          onPress={() =>
            navigation.navigate('TextSubscriber', { subscriberId: firstHiddenText.subscriberId })
          }
        />
      )}
    </>
  );
}
