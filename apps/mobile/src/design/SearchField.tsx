import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Input } from './form/Input';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { useTheme } from './ThemeProvider';
import { MIN_TOUCH_SIZE, radius, spacing } from './tokens';

const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessibility label. */
  placeholder: string;
  autoFocus?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ style, ...inputProps }: SearchFieldProps) {
  const { t } = useTranslation('design');
  const { colors } = useTheme();
  return (
    <Row style={[styles.field, { backgroundColor: colors.surfaceRaised }, style]}>
      <Icon icon={Search} size={18} color="textMuted" />
      <Input
        {...inputProps}
        role="searchbox"
        aria-label={inputProps.placeholder}
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_QUERY_LENGTH}
        style={styles.input}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon={X}
          color="textMuted"
          label={t('clearSearch')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { paddingLeft: spacing.md, borderRadius: radius.control },
  input: { minHeight: MIN_TOUCH_SIZE },
});
