import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { Keyboard } from 'react-native';
import type { FormSubmission } from '../../hooks/useFormSubmission';
import { Sheet } from './Sheet';
import { useDiscardPrompt } from './useDiscardPrompt';

/** Asks before a screen with unsaved changes is left. During a write, which cannot be discarded, it stays. */
export function DiscardChangesGuard<Input extends FieldValues, Output>({
  submission,
  startsDirty = false,
}: {
  submission: FormSubmission<Input, Output>;
  startsDirty?: boolean;
}) {
  const { isDirty } = useFormState({ control: submission.control });
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );

  usePreventRemove(isDirty || startsDirty, ({ data: { action } }) => {
    if (submission.getIsSaved()) {
      navigation.dispatch(action);
    } else if (!submission.isSubmitting) {
      Keyboard.dismiss();
      setBlockedAction(action);
    }
  });

  const prompt = useDiscardPrompt({
    onKeep: () => setBlockedAction(null),
    onDiscard: () => {
      setBlockedAction(null);
      if (blockedAction) {
        navigation.dispatch(blockedAction);
      }
    },
  });
  return blockedAction ? <Sheet {...prompt} /> : null;
}
