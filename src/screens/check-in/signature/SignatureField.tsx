import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, Column, Field, LinkButton, Text } from '../../../components';
import { useGetVisitorNoticeQuery } from '../../../services/api/visitSettingsApi';
import type { CheckInFormValues } from '../checkInForm';
import { InlineQueryStatus } from '../InlineQueryStatus';
import { SignaturePad, type PaperRef } from './SignaturePad';
import { PAD_SIZE } from './strokes';

/** The visitor notice and the pad. From the first stroke until Clear, an edit of the notice does not replace the one shown. */
export function SignatureField({ paperRef }: { paperRef: PaperRef }) {
  const { t } = useTranslation();
  const noticeQuery = useGetVisitorNoticeQuery();
  const { field: strokes, fieldState } = useController<
    CheckInFormValues,
    'strokes'
  >({ name: 'strokes' });
  const { field: signedNotice } = useController<
    CheckInFormValues,
    'signedNotice'
  >({ name: 'signedNotice' });
  const notice = signedNotice.value ?? noticeQuery.data;

  const clearButton = (
    <LinkButton
      label={t('checkIn.signature.clear')}
      accessibilityLabel={t('checkIn.signature.clearLabel')}
      onPress={() => {
        strokes.onChange([]);
        signedNotice.onChange(null);
      }}
    />
  );
  return (
    <Column>
      {notice?.text ? (
        <Card>
          <Column gap="xs">
            <Text variant="label" color="textSecondary">
              {t('checkIn.signature.notice')}
            </Text>
            <Text>{notice.text}</Text>
          </Column>
        </Card>
      ) : null}
      <Field
        label={t('checkIn.signature.label')}
        isRequired
        labelAccessory={notice ? clearButton : null}
        hint={t('checkIn.signature.hint')}
        error={fieldState.error?.message}
      >
        {notice ? (
          <SignaturePad
            strokes={strokes.value}
            isInvalid={fieldState.invalid}
            paperRef={paperRef}
            onStrokeStart={() => signedNotice.onChange(notice)}
            onStrokeEnd={stroke => strokes.onChange([...strokes.value, stroke])}
          />
        ) : (
          <InlineQueryStatus
            query={noticeQuery}
            skeletonHeight={PAD_SIZE.height}
            errorMessage={t('checkIn.signature.noticeFailed')}
            offlineMessage={t('checkIn.signature.noticeOffline')}
          />
        )}
      </Field>
    </Column>
  );
}
