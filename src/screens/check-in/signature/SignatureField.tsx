import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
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
    <View style={styles.clearButton}>
      <LinkButton
        label={t('checkIn.signature.clear')}
        accessibilityLabel={t('checkIn.signature.clearLabel')}
        onPress={() => {
          strokes.onChange([]);
          signedNotice.onChange(null);
        }}
      />
    </View>
  );
  return (
    <Column gap="md">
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
        hint={notice ? t('checkIn.signature.hint') : undefined}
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

const styles = StyleSheet.create({
  // The touch target extends into the gaps around the label's line.
  clearButton: { marginVertical: -6 },
});
