import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../themes';
import { useRefreshControl } from '../feedback/useRefreshControl';
import { useContentPadding } from './Screen';

interface ScrollContentProps extends PropsWithChildren {
  /** Enables pull to refresh. */
  onRefresh?(): unknown;
}

/** The scrolling body of a screen that is not a list or a form. */
export function ScrollContent({ onRefresh, children }: ScrollContentProps) {
  return (
    <ScrollView
      contentContainerStyle={[styles.content, useContentPadding()]}
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(onRefresh)}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.sm },
});
