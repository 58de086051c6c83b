import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { Icon } from '../Icon';
import { layout, spacing, typography } from '../tokens';
import { usePalette } from '../usePalette';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  /** Also the accessibility label. */
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ placeholder, value, onChangeText }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View style={[styles.field, { backgroundColor: palette.surface }]}>
      <Icon icon={Search} size={20} colour="textSecondary" />
      <TextInput
        role="searchbox"
        accessibilityLabel={placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        placeholder={placeholder}
        placeholderTextColor={palette.textSecondary}
        value={value}
        onChangeText={onChangeText}
        style={[styles.input, { color: palette.textPrimary }]}
      />
      {value !== '' && (
        <IconButton label={t('common.clearSearch')} icon={X} onPress={() => onChangeText('')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { alignItems: 'center', flexDirection: 'row', paddingLeft: spacing.sm },
  // No line height: it shifts the text of a single-line input on iOS.
  input: {
    flex: 1,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    minHeight: layout.minTouchSize,
    minWidth: 0,
    paddingHorizontal: spacing.xs,
  },
});
