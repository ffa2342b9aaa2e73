import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import type { TextMessage } from '@/types/texts';
import { TextList } from './TextList';

const SHOWN_TEXT_COUNT = 3;

/** The account's section with its latest texts. `texts` is newest first. */
export function MessageHistory({ texts }: { texts: TextMessage[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const firstHiddenText = texts[SHOWN_TEXT_COUNT];
  return (
    <>
      <SectionHeader title={t('texts.history.title')} />
      {texts.length > 0 ? (
        <TextList texts={texts.slice(0, SHOWN_TEXT_COUNT).reverse()} />
      ) : (
        <Card>
          <Text color="textMuted">{t('texts.history.emptyTitle')}</Text>
        </Card>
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
