import { useTranslation } from 'react-i18next';
import { Button } from '../buttons/Button';
import type { SheetProps } from './Sheet';

/** Returns the Sheet props of the question that precedes the loss of unsaved changes. */
export function useDiscardPrompt({
  onDiscard,
  onKeep,
}: {
  onDiscard(): void;
  onKeep(): void;
}): SheetProps {
  const { t } = useTranslation();
  return {
    title: t('common.discard.title'),
    message: t('common.discard.message'),
    onClose: onKeep,
    footer: (
      <>
        <Button label={t('common.discard.cancel')} onPress={onKeep} />
        <Button
          variant="danger"
          label={t('common.discard.confirm')}
          onPress={onDiscard}
        />
      </>
    ),
  };
}
