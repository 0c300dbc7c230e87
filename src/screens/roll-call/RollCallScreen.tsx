import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ConfirmSheet,
  EmptyState,
  IconButton,
  QueryList,
  Screen,
  ScreenHeader,
  SectionHeader,
  SkeletonBlock,
  SkeletonRows,
  TimeZoneNote,
} from '../../components';
import { useFormatters, useNow } from '../../hooks/useOfficeTime';
import type { ScreenProps } from '../../navigation/types';
import { endRollCall, selectSafeMarks } from '../../redux/rollCallSlice';
import { useAppDispatch, useAppSelector } from '../../redux/typedHooks';
import { useGetRollCallQuery } from '../../services/api/visitsApi';
import { HeadcountCard } from './HeadcountCard';
import { PartyRow } from './PartyRow';
import {
  GROUP_NAMES,
  groupParties,
  type GroupName,
  type Party,
} from './rollCallGroups';
import { useShareRollCall } from './useShareRollCall';

export function RollCallScreen({ navigation }: ScreenProps<'RollCall'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { formatTimestamp } = useFormatters();
  const shareRollCall = useShareRollCall();
  const query = useGetRollCallQuery();
  const groups = groupParties(
    query.data?.items ?? [],
    useAppSelector(selectSafeMarks),
    useNow(),
  );
  const [isConfirmingEnd, setIsConfirmingEnd] = useState(false);

  const generatedAt = query.data?.generatedAt;
  const rows = GROUP_NAMES.flatMap<GroupName | Party>(name =>
    groups[name].length > 0 ? [name, ...groups[name]] : [],
  );
  const hasResult = generatedAt !== undefined && rows.length > 0;

  const confirmEnd = () => {
    setIsConfirmingEnd(false);
    dispatch(endRollCall());
    navigation.goBack();
  };

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('rollCall.title')}
          actions={
            hasResult ? (
              <IconButton
                icon={Share}
                accessibilityLabel={t('rollCall.share')}
                onPress={() => shareRollCall(groups, generatedAt)}
              />
            ) : null
          }
        />
      }
      footer={
        groups.safe.length > 0 ? (
          <Button
            variant="secondary"
            label={t('rollCall.end.action')}
            onPress={() => setIsConfirmingEnd(true)}
          />
        ) : null
      }
    >
      <TimeZoneNote />
      <QueryList
        query={query}
        header={
          hasResult ? (
            <HeadcountCard groups={groups} generatedAt={generatedAt} />
          ) : undefined
        }
        getItems={() => rows}
        getItemKey={row => (typeof row === 'string' ? row : row.entry.visitId)}
        getItemType={row => typeof row}
        // A marked row moves to the end, and the list must not follow it there.
        anchorsScroll={false}
        renderItem={row =>
          typeof row === 'string' ? (
            <SectionHeader title={t(`rollCall.groups.${row}`)} />
          ) : (
            <PartyRow {...row} />
          )
        }
        emptyState={
          <EmptyState
            icon={ShieldCheck}
            message={t('rollCall.empty', {
              time: generatedAt && formatTimestamp(generatedAt),
            })}
          />
        }
        skeleton={
          <>
            <SkeletonBlock height={122} />
            <SkeletonRows />
          </>
        }
      />
      {isConfirmingEnd ? (
        <ConfirmSheet
          title={t('rollCall.end.title')}
          message={t('rollCall.end.message')}
          confirmButton={{
            variant: 'danger',
            label: t('rollCall.end.action'),
            onPress: confirmEnd,
          }}
          onClose={() => setIsConfirmingEnd(false)}
        />
      ) : null}
    </Screen>
  );
}
