import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { XCircleIcon } from 'phosphor-react-native/src/icons/XCircle';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLocalization } from '../../i18n';
import { SPACING } from '../theme/tokens';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { InputBox, type InputBoxProps } from './input-box';

const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps extends Pick<
  InputBoxProps,
  'label' | 'autoFocus' | 'onSubmitEditing' | 'onFocus'
> {
  value: string;
  onChangeText(text: string): void;
}

export function SearchField(props: SearchFieldProps): ReactNode {
  const { t } = useLocalization();
  return (
    <InputBox
      {...props}
      role="searchbox"
      placeholder={props.label}
      enterKeyHint="search"
      autoCorrect={false}
      autoCapitalize="none"
      maxLength={MAX_QUERY_LENGTH}
      leading={<Icon icon={MagnifyingGlassIcon} size={20} color="textMuted" />}
      trailing={
        props.value !== '' && (
          <View style={{ marginEnd: -SPACING.lg }}>
            <IconButton
              icon={XCircleIcon}
              size={20}
              weight="fill"
              color="textMuted"
              label={t('common.clear')}
              onPress={() => props.onChangeText('')}
            />
          </View>
        )
      }
    />
  );
}
