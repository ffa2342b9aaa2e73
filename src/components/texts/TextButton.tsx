import { useNavigation } from '@react-navigation/native';
import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import type { TextRecipient } from '@/types/texts';
import { findTextRefusal } from '@/utils/texts/findTextRefusal';

interface TextButtonProps extends Pick<ComponentProps<typeof Button>, 'variant' | 'size' | 'style'> {
  subscriber: TextRecipient;
  taskId?: string;
}

/** Disabled if the subscriber cannot be texted. Show `TextRefusalNotice` beside it, which says why. */
export function TextButton({ subscriber, taskId, ...props }: TextButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      {...props}
      icon={MessageSquare}
      label={t(props.size === 'compact' ? 'texts.action.text' : 'texts.action.textSubscriber')}
      disabled={findTextRefusal(subscriber) !== undefined}
      onPress={() => navigation.navigate('TextSubscriber', { subscriberId: subscriber.id, taskId })}
    />
  );
}
