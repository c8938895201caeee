import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { type Colors, Radius, Spacing } from '../../constants/theme';
import { SORT_ORDERS } from '../../domain/list/sortSummaries';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useStyles } from '../../hooks/useStyles';
import { selectSortOrder, sortOrderChanged } from '../../store/list/listSlice';
import { AppText, ChoiceSheet, Icon, Touchable } from '../common';

export function SortButton(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const styles = useStyles(createStyles);
  const isLargeText = useIsLargeText();
  const sortOrder = useAppSelector(selectSortOrder);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const sortOrderLabel = t(`home.sort.${sortOrder}`);

  return (
    <>
      <Touchable
        aria-label={`${t('home.sort.title')}: ${sortOrderLabel}`}
        onPress={() => setIsSheetVisible(true)}
        style={styles.button}
      >
        <Icon name="sort-variant" size={20} color="textSecondary" />
        {!isLargeText && (
          <AppText variant="smallStrong" color="textSecondary">
            {sortOrderLabel}
          </AppText>
        )}
      </Touchable>
      <ChoiceSheet
        isVisible={isSheetVisible}
        label={t('home.sort.title')}
        choices={SORT_ORDERS.map(value => ({ value, label: t(`home.sort.${value}`) }))}
        value={sortOrder}
        onChange={value => dispatch(sortOrderChanged(value))}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: Spacing.xs + 2,
      paddingHorizontal: Spacing.md,
      borderRadius: Radius.field,
      backgroundColor: colors.muted,
    },
  });
