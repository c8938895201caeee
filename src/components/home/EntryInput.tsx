import { type ReactNode, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  StyleSheet,
  type TextInput,
  useWindowDimensions,
  View,
} from 'react-native';
import { type Colors, Radius, Sizes, Spacing } from '../../constants/theme';
import { useStyles } from '../../hooks/useStyles';
import { useTheme } from '../../hooks/useTheme';
import { AppTextInput, Icon, Touchable } from '../common';

/** In a narrower window, the full placeholder would wrap. */
const MIN_FULL_PLACEHOLDER_WIDTH = 375;

interface EntryInputProps {
  text: string;
  isOnline: boolean;
  isBusy: boolean;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
  ref: Ref<TextInput>;
}

/** The framed free-text input with its submit button. It grows with the text. */
export function EntryInput(props: EntryInputProps): ReactNode {
  const { text, isOnline, isBusy, onChangeText, onSubmit, ref } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const { width, fontScale } = useWindowDimensions();
  const [isFocused, setIsFocused] = useState(false);
  const placeholderKey =
    width / fontScale < MIN_FULL_PLACEHOLDER_WIDTH ? 'shortPlaceholder' : 'placeholder';

  return (
    <View
      style={[styles.frame, isOnline && styles.enabled, isOnline && isFocused && styles.focused]}
    >
      <View style={styles.accessory}>
        <Icon name="creation" color={isOnline ? 'primary' : 'textSecondary'} />
      </View>
      <AppTextInput
        ref={ref}
        aria-label={t('home.entry.label')}
        aria-disabled={!isOnline}
        placeholder={t(`home.entry.${isOnline ? placeholderKey : 'offline'}`)}
        value={text}
        editable={isOnline && !isBusy}
        multiline
        blurOnSubmit
        enterKeyHint="send"
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
      {isOnline && (
        <Touchable
          aria-label={t('home.entry.submit')}
          aria-busy={isBusy}
          disabled={isBusy}
          onPress={onSubmit}
          style={[styles.accessory, styles.submit]}
        >
          {isBusy ? (
            <ActivityIndicator aria-hidden color={colors.onPrimary} />
          ) : (
            <Icon name="arrow-up" size={24} color="onPrimary" />
          )}
        </Touchable>
      )}
    </View>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    frame: {
      flexDirection: 'row',
      padding: Spacing.xs + 1,
      paddingLeft: 2,
      borderRadius: Radius.card,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    enabled: { borderColor: colors.primary, boxShadow: `0 6px 16px ${colors.primaryTint}` },
    focused: { boxShadow: `0 0 0 1px ${colors.primary}, 0 6px 16px ${colors.primaryTint}` },
    accessory: {
      width: Sizes.touchTarget,
      height: Sizes.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
    },
    input: {
      maxHeight: 144,
      paddingTop: Spacing.md,
      paddingBottom: Spacing.md,
      paddingLeft: 0,
      paddingRight: Spacing.xs,
    },
    submit: { alignSelf: 'flex-end', borderRadius: Radius.round, backgroundColor: colors.primary },
  });
