import type { Ref } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { INPUT_TEXT, NO_RING } from '../../../components/fields/Field';
import { IconButton } from '../../../components/kit/Button';
import { Icon } from '../../../components/kit/Icon';
import { colors } from '../../../theme/colors';
import { radii, spacing } from '../../../theme/metrics';
import { shapes } from '../../../theme/shapes';

interface Props {
  ref: Ref<TextInput>;
  text: string;
  starred: boolean;
  onType(text: string): void;
  onSubmit(): void;
  onStar(): void;
}

export function SearchBox({ ref, text, starred, onType, onSubmit, onStar }: Props) {
  return (
    <View style={styles.box}>
      <Icon name="magnify" />
      <TextInput
        ref={ref}
        testID="search-input"
        aria-label="Search"
        placeholder="Where did I put…"
        placeholderTextColor={colors.secondary}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        value={text}
        onChangeText={onType}
        onSubmitEditing={onSubmit}
        style={[INPUT_TEXT, NO_RING, shapes.fill, styles.input]}
      />
      {text !== '' && (
        <IconButton label="Clear" icon="close" size={20} color={colors.secondary} onPress={() => onType('')} />
      )}
      <IconButton
        label={starred ? 'Remove quick search' : 'Save quick search'}
        icon={starred ? 'star' : 'star-outline'}
        disabled={!text.trim()}
        onPress={onStar}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.page,
    marginBottom: spacing.sm,
    paddingLeft: spacing.md,
    borderWidth: 1,
    borderRadius: radii.control,
    borderColor: colors.border,
    backgroundColor: colors.page,
  },
  input: { paddingLeft: spacing.sm, paddingRight: 0 },
});
