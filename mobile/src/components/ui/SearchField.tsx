import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { colors, radius, sizes, spacing } from '@/theme';
import { field } from './field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

type Props = TextInputProps & { label: string; value: string; onChangeText: (text: string) => void };

export function SearchField({ label, ...input }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.search}>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        {...input}
        style={[field.box, field.text, styles.input]}
      />
      <View style={styles.lens}>
        <Icon name="search" size={18} color="muted" />
      </View>
      {input.value !== '' && (
        <View style={styles.clear}>
          <IconButton plain icon="close-circle" color="muted" label={t('clear')} onPress={() => input.onChangeText('')} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  search: { justifyContent: 'center' },
  input: { minHeight: 48, paddingHorizontal: sizes.touch, borderRadius: radius.pill },
  lens: { position: 'absolute', left: spacing.lg, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 2 },
});
