import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type Colors, Radius, Sizes, Spacing } from '../../constants/theme';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useStyles } from '../../hooks/useStyles';
import { searchQueryChanged, selectSearchQuery } from '../../store/list/listSlice';
import { AppTextInput, Icon, IconButton } from '../common';

interface SearchFieldProps {
  isFocused: boolean;
  onFocusChange: (isFocused: boolean) => void;
}

export function SearchField({ isFocused, onFocusChange }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const styles = useStyles(createStyles);
  const searchQuery = useAppSelector(selectSearchQuery);

  return (
    <View style={[styles.frame, isFocused && styles.focused]}>
      <Icon name="magnify" color="textSecondary" />
      <AppTextInput
        role="searchbox"
        aria-label={t('home.search.label')}
        placeholder={t('home.search.label')}
        value={searchQuery}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={text => dispatch(searchQueryChanged(text))}
        onFocus={() => onFocusChange(true)}
        onBlur={() => onFocusChange(false)}
        style={styles.input}
      />
      {searchQuery !== '' && (
        <IconButton
          icon="close-circle"
          color="textSecondary"
          label={t('home.search.clear')}
          onPress={() => dispatch(searchQueryChanged(''))}
        />
      )}
    </View>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    frame: {
      flex: 1,
      minHeight: Sizes.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: Spacing.md,
      borderRadius: Radius.field,
      backgroundColor: colors.muted,
    },
    focused: { boxShadow: `0 0 0 2px ${colors.primary}` },
    input: { paddingHorizontal: Spacing.sm, paddingVertical: Spacing.sm },
  });
