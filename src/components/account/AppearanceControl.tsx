import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { Appearance } from '@/contexts/ThemeProvider';
import { useAppearance } from '@/hooks/account/useAppearance';

const APPEARANCES: Appearance[] = ['system', 'light', 'dark'];

export function AppearanceControl(): ReactElement {
  const { t } = useTranslation();
  const [appearance, setAppearance] = useAppearance();
  return (
    <SegmentedControl
      label={t('account.appearance.title')}
      options={APPEARANCES.map((value) => ({ value, label: t(`account.appearance.${value}`) }))}
      value={appearance}
      onChange={setAppearance}
    />
  );
}
