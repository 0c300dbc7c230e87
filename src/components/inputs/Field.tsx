import {
  useContext,
  useEffect,
  useRef,
  type ComponentRef,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing } from '../../themes';
import { Row } from '../layout/Flex';
import { FormScrollContext } from '../layout/FormScrollView';
import { Text } from '../text/Text';

export interface FieldProps {
  label: string;
  /** Leaves the label to screen readers, for an input whose placeholder names it. */
  isLabelHidden?: boolean;
  isRequired?: boolean;
  /** Shown at the end of the label's line. */
  labelAccessory?: ReactNode;
  hint?: string;
  error?: string;
}

/** The label, hint and error message around an input. */
export function Field({
  label,
  isLabelHidden,
  isRequired,
  labelAccessory,
  hint,
  error,
  children,
}: PropsWithChildren<FieldProps>) {
  const viewRef = useRef<ComponentRef<typeof View>>(null);
  const invalidViews = useContext(FormScrollContext)?.invalidViews;

  useAnnouncement(error);
  useEffect(() => {
    const view = viewRef.current;
    if (!error || !view) {
      return undefined;
    }
    invalidViews?.add(view);
    return () => {
      invalidViews?.delete(view);
    };
  }, [error, invalidViews]);

  return (
    <View ref={viewRef} collapsable={false} style={styles.field}>
      {isLabelHidden ? null : (
        <Row style={styles.labelRow}>
          <Text variant="label">{isRequired ? `${label} *` : label}</Text>
          {labelAccessory}
        </Row>
      )}
      {children}
      {error ? (
        <Text role="alert" aria-live="polite" variant="caption" color="error">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm - 2 },
  labelRow: { justifyContent: 'space-between' },
});
