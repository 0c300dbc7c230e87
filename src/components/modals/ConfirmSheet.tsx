import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../buttons/Button';
import { Sheet, type SheetProps } from './Sheet';

interface ConfirmSheetProps extends Omit<SheetProps, 'footer' | 'hasList'> {
  confirmButton: ButtonProps;
  cancelLabel?: string;
}

export function ConfirmSheet({
  confirmButton,
  cancelLabel,
  ...sheetProps
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  const buttons = (
    <>
      <Button {...confirmButton} />
      <Button
        variant="secondary"
        label={cancelLabel ?? t('common.actions.cancel')}
        onPress={sheetProps.onClose}
      />
    </>
  );
  return <Sheet footer={buttons} {...sheetProps} />;
}
