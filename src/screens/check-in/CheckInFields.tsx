import { useNavigation } from '@react-navigation/native';
import DoorOpen from 'lucide-react-native/icons/door-open';
import type { RefObject } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Column,
  FormTextField,
  LinkButton,
  Notice,
  SectionHeader,
} from '../../components';
import type { CheckInFormValues } from './checkInForm';
import { ExistingVisitorCard } from './returning/ExistingVisitorCard';
import { useCheckInDefaults } from './returning/useCheckInDefaults';
import type { LookupOptions } from './returning/useVisitorLookup';
import { useVisitorSelection } from './returning/useVisitorSelection';
import {
  VisitorOffer,
  type VisitorOfferHandle,
} from './returning/VisitorOffer';
import { SignatureField } from './signature/SignatureField';
import type { PaperRef } from './signature/SignaturePad';
import { VisitSection } from './visit/VisitSection';
import { ContactFields, PhoneField } from './visitor/ContactFields';
import { IdentitySection } from './visitor/IdentitySection';

interface CheckInFieldsProps extends LookupOptions {
  offerRef: RefObject<VisitorOfferHandle | null>;
  paperRef: PaperRef;
}

export function CheckInFields({
  guest,
  createdVisitorId,
  offerRef,
  paperRef,
}: CheckInFieldsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useFormContext<CheckInFormValues>();
  const {
    existingVisitor,
    isCollapsed,
    expandFields,
    selectVisitor,
    deselectVisitor,
  } = useVisitorSelection();
  const insideVisitId = useCheckInDefaults(
    existingVisitor?.id ?? createdVisitorId,
  )?.insideVisitId;
  const closeOffer = () => offerRef.current?.closeOffer();

  const changeButton = (
    <LinkButton label={t('checkIn.visitor.change')} onPress={deselectVisitor} />
  );
  return (
    <>
      <Column gap={existingVisitor ? 'xs' : 'lg'}>
        <SectionHeader
          title={t('checkIn.visitor.heading')}
          action={existingVisitor ? changeButton : null}
        />
        {existingVisitor && isCollapsed ? (
          <ExistingVisitorCard
            visitor={existingVisitor}
            onEdit={expandFields}
          />
        ) : (
          <PhoneField
            autoFocus={!existingVisitor && !guest?.phone && !guest?.email}
          />
        )}
      </Column>
      <VisitorOffer
        ref={offerRef}
        guest={guest}
        createdVisitorId={createdVisitorId}
        onAccept={selectVisitor}
      />
      {insideVisitId ? (
        <Notice
          icon={DoorOpen}
          tone="warning"
          message={t('checkIn.visitor.alreadyInside')}
          onPress={() =>
            navigation.navigate('VisitDetail', { visitId: insideVisitId })
          }
        />
      ) : null}
      {isCollapsed ? null : <ContactFields />}
      <VisitSection onOpenPicker={closeOffer} />
      {isCollapsed ? null : <IdentitySection onOpenPicker={closeOffer} />}
      <SignatureField paperRef={paperRef} />
      <FormTextField
        form={form}
        name="notes"
        kind="multiline"
        label={t('checkIn.visit.notes')}
        placeholder={t('checkIn.visit.notesPlaceholder')}
      />
    </>
  );
}
