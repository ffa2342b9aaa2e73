import Building2 from 'lucide-react-native/icons/building-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';

export function SignOnButton(props: { loading: boolean; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  return <Button {...props} variant="secondary" icon={Building2} label={t('sso.action')} />;
}
