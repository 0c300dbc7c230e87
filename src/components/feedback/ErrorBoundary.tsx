import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { PropsWithChildren } from 'react';
import {
  ErrorBoundary as BaseErrorBoundary,
  type FallbackProps,
} from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../redux/typedHooks';
import { api } from '../../services/api/api';
import { Screen } from '../layout/Screen';
import { EmptyState } from './EmptyState';

/** Offers a restart after a render error. Restarting drops the cache, which may be the cause. */
export function ErrorBoundary({ children }: PropsWithChildren) {
  const dispatch = useAppDispatch();
  return (
    <BaseErrorBoundary
      FallbackComponent={CrashScreen}
      onReset={() => dispatch(api.util.resetApiState())}
    >
      {children}
    </BaseErrorBoundary>
  );
}

function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon={CircleAlert}
        tone="error"
        message={t('common.crash.message')}
        action={{
          label: t('common.crash.restart'),
          onPress: resetErrorBoundary,
        }}
      />
    </Screen>
  );
}
