import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button, Card, Icon, Sheet, Touchable } from '../../../components';
import type { Visitor } from '../../../services/api/types';
import { VisitorSummary } from './VisitorSummary';

interface OfferSheetProps {
  matches: Visitor[];
  message: string;
  declineLabel: string;
  onAccept(visitor: Visitor): void;
  onDecline(): void;
  onClose(): void;
}

/** "Use existing visitor?", with a button for one match and a list for several. */
export function OfferSheet({
  matches,
  declineLabel,
  onAccept,
  onDecline,
  ...sheetProps
}: OfferSheetProps) {
  const { t } = useTranslation();
  const onlyMatch = matches.length === 1 ? matches[0] : undefined;
  useEffect(() => Keyboard.dismiss(), []);

  const buttons = (
    <>
      {onlyMatch ? (
        <Button
          label={t('checkIn.offer.accept')}
          onPress={() => onAccept(onlyMatch)}
        />
      ) : null}
      <Button variant="secondary" label={declineLabel} onPress={onDecline} />
    </>
  );
  return (
    <Sheet title={t('checkIn.offer.title')} footer={buttons} {...sheetProps}>
      {onlyMatch ? (
        <VisitorSummary visitor={onlyMatch} />
      ) : (
        matches.map(visitor => (
          <Touchable key={visitor.id} onPress={() => onAccept(visitor)}>
            <Card>
              <VisitorSummary visitor={visitor}>
                <Icon icon={ChevronRight} color="accentText" />
              </VisitorSummary>
            </Card>
          </Touchable>
        ))
      )}
    </Sheet>
  );
}
