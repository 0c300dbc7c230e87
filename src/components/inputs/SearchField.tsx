import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../buttons/IconButton';
import { TextField, type TextFieldProps } from './TextField';

export function SearchField(
  props: Pick<TextFieldProps, 'label' | 'value' | 'onChangeText' | 'autoFocus'>,
) {
  const { t } = useTranslation();
  const clearButton = (
    <IconButton
      icon={X}
      color="textSecondary"
      size={18}
      accessibilityLabel={t('common.actions.clearText')}
      onPress={() => props.onChangeText('')}
    />
  );
  return (
    <TextField
      kind="search"
      icon={Search}
      isLabelHidden
      trailingButton={props.value === '' ? null : clearButton}
      {...props}
    />
  );
}
