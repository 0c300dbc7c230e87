import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import UserCheck from 'lucide-react-native/icons/user-round-check';
import { useEffect, useImperativeHandle, useState, type Ref } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';
import { selectIsOnline } from '../../../redux/connectionSlice';
import { useAppSelector } from '../../../redux/typedHooks';
import type { Visitor } from '../../../services/api/types';
import type { VisitorFormValues } from '../visitor/visitorForm';
import { OfferSheet } from './OfferSheet';
import { useVisitorLookup, type LookupOptions } from './useVisitorLookup';

export interface VisitorOfferHandle {
  /** Looks the number up again, and opens the sheet even if it was closed before. */
  openOffer(): void;
  /** Keeps a late lookup result from opening the sheet over another modal. */
  closeOffer(): void;
}

interface VisitorOfferProps extends LookupOptions {
  ref: Ref<VisitorOfferHandle>;
  onAccept(visitor: Visitor): void;
}

/** Opens "Use existing visitor?" once for each matching number, and leaves a notice that opens it again. */
export function VisitorOffer({
  ref,
  onAccept,
  ...lookupOptions
}: VisitorOfferProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useFormContext<VisitorFormValues>();
  const isOnline = useAppSelector(selectIsOnline);
  const { phoneDigits, includesEmail, matches, hasFailed, repeatLookup } =
    useVisitorLookup(lookupOptions);
  const [closedDigits, setClosedDigits] = useState<string | null>(null);

  const closeOffer = () => setClosedDigits(phoneDigits);
  const openOffer = () => {
    setClosedDigits(null);
    repeatLookup();
  };
  useImperativeHandle(ref, () => ({ openOffer, closeOffer }));
  // Leaving opens the "Discard changes?" sheet.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () =>
        setClosedDigits(phoneDigits),
      ),
    [navigation, phoneDigits],
  );

  if (matches.length === 0) {
    return hasFailed && isOnline ? (
      <Notice
        icon={CircleAlert}
        tone="warning"
        message={t('checkIn.offer.lookupFailed')}
        onPress={openOffer}
      />
    ) : null;
  }

  const message = t(
    includesEmail ? 'checkIn.offer.guestMatch' : 'checkIn.offer.phoneMatch',
    { count: matches.length },
  );
  return (
    <>
      <Notice
        icon={UserCheck}
        tone="info"
        message={message}
        onPress={openOffer}
      />
      {closedDigits === phoneDigits ? null : (
        <OfferSheet
          matches={matches}
          message={message}
          declineLabel={t(
            phoneDigits
              ? 'checkIn.offer.declinePhone'
              : 'checkIn.offer.declineEmail',
          )}
          onAccept={visitor => {
            closeOffer();
            onAccept(visitor);
          }}
          onDecline={() => {
            closeOffer();
            form.setValue('sharedPhoneDigits', phoneDigits);
            form.clearErrors('phone');
          }}
          onClose={closeOffer}
        />
      )}
    </>
  );
}
