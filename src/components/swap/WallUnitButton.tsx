import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useLabelInput } from '@/hooks/devices/useLabelInput';
import { useProfile } from '@/hooks/useAccount';
import { parseLabel } from '@/utils/devices/parseLabel';

/** Asks for the serial of a unit that is not the one on record. */
export function WallUnitButton({ onAddToNote }: { onAddToNote: (text: string) => void }): ReactElement {
  const { t } = useTranslation();
  const { searchLength } = useProfile().tenant.limits;
  const input = useLabelInput();
  const [isOpen, setIsOpen] = useState(false);
  const [isSerialMissing, setIsSerialMissing] = useState(false);
  const missingError = isSerialMissing ? t('swap.wallUnit.missing') : undefined;

  function addSerial(): void {
    const [serial] = parseLabel(input.endPayload(), searchLength);
    setIsSerialMissing(serial === undefined);
    if (serial === undefined) return;
    onAddToNote(t('swap.wallUnit.noteLine', { serial }));
    input.changeText('');
    setIsOpen(false);
  }

  return (
    <>
      <Button
        variant="secondary"
        size="compact"
        label={t('swap.wallUnit.open')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('swap.wallUnit.title')}
        footer={<Button icon={NotebookPen} label={t('devices.label.addToNote')} onPress={addSerial} />}
      >
        <TextField
          autoFocus
          autoCapitalize="characters"
          autoCorrect={false}
          label={t('swap.wallUnit.label')}
          error={input.wasWifiDropped ? t('devices.label.wifiTyped') : missingError}
          value={input.text}
          onPressIn={input.endPayload}
          onChangeText={input.changeText}
          onSubmitEditing={addSerial}
        />
        {/* Above the field, the message would push it behind the keyboard of a small phone. */}
        <Text color="textSecondary">{t('swap.wallUnit.message')}</Text>
      </Sheet>
    </>
  );
}
