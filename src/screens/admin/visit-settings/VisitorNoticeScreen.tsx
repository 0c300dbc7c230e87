import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import {
  FormScreen,
  FormTextField,
  QueryView,
  Screen,
  ScreenHeader,
  SkeletonRows,
  Text,
} from '../../../components';
import { useFormSubmission } from '../../../hooks/useFormSubmission';
import type { ScreenProps } from '../../../navigation/types';
import {
  useGetVisitorNoticeQuery,
  useSetVisitorNoticeMutation,
} from '../../../services/api/visitSettingsApi';
import { longTextSchema } from '../../../utils/fieldSchemas';
import { NoticePreview } from './NoticePreview';

const noticeSchema = z.object({ text: longTextSchema });

export function VisitorNoticeScreen({
  navigation,
}: ScreenProps<'VisitorNotice'>) {
  const { t } = useTranslation();
  const query = useGetVisitorNoticeQuery();
  const [setVisitorNotice] = useSetVisitorNoticeMutation();
  const form = useForm({
    resolver: zodResolver(noticeSchema),
    values: { text: query.data?.text ?? '' },
    resetOptions: { keepDirtyValues: true },
  });
  const submission = useFormSubmission({
    form,
    write: body => setVisitorNotice(body).unwrap(),
    onSuccess: () => navigation.goBack(),
    successMessage: t('admin.notice.saved'),
  });

  if (!query.data) {
    return (
      <Screen header={<ScreenHeader title={t('admin.notice.title')} />}>
        <QueryView
          query={query}
          skeleton={<SkeletonRows rowCount={2} rowHeight={160} />}
        >
          {() => null}
        </QueryView>
      </Screen>
    );
  }
  return (
    <FormScreen
      title={t('admin.notice.title')}
      submitLabel={t('common.actions.save')}
      submission={submission}
    >
      <Text color="textSecondary">{t('admin.notice.introduction')}</Text>
      <FormTextField
        form={form}
        name="text"
        kind="multiline"
        label={t('admin.notice.label')}
        placeholder={t('admin.notice.placeholder')}
        hint={t('admin.notice.hint')}
      />
      <NoticePreview control={form.control} />
    </FormScreen>
  );
}
