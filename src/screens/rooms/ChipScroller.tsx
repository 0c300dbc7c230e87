import { ScrollView, StyleSheet } from 'react-native';
import { ChipGroup, Field } from '../../components';
import type { ChoiceProps } from '../../components/inputs/options';
import { spacing } from '../../themes';

/** A labelled choice of chips on one line, which scrolls past the screen's margins. */
export function ChipScroller(props: ChoiceProps<number>) {
  return (
    <Field label={props.label}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={styles.chips}
      >
        <ChipGroup wrap={false} {...props} />
      </ScrollView>
    </Field>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -spacing.lg },
  chips: { paddingHorizontal: spacing.lg },
});
