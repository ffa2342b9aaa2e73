import MessageSquareOff from 'lucide-react-native/icons/message-square-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import type { TextRecipient } from '@/types/texts';
import { findTextRefusal } from '@/utils/texts/findTextRefusal';

/** Says why the subscriber cannot be texted, or renders nothing. */
export function TextRefusalNotice({ subscriber }: { subscriber: TextRecipient }): ReactElement | null {
  const { t } = useTranslation();
  const refusal = findTextRefusal(subscriber);
  return refusal ? (
    <Banner tone="neutral" icon={MessageSquareOff} message={t(`texts.refusal.${refusal}`)} />
  ) : null;
}
