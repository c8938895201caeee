import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Spacing } from '../../constants/theme';
import { LIST_FILTERS } from '../../domain/list/filterSummaries';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { filterChanged, selectFilter } from '../../store/list/listSlice';
import { Chip } from '../common';

export function FilterChips(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const filter = useAppSelector(selectFilter);
  return (
    <View role="radiogroup" aria-label={t('home.filters.label')} style={styles.group}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {LIST_FILTERS.map(value => (
          <Chip
            key={value}
            label={t(`home.filters.${value}`)}
            isSelected={value === filter}
            onPress={() => dispatch(filterChanged(value))}
          />
        ))}
      </ScrollView>
    </View>
  );
}

// The chips scroll to the screen's edges.
const styles = StyleSheet.create({
  group: { marginHorizontal: -Spacing.lg },
  content: { gap: Spacing.sm, paddingHorizontal: Spacing.lg },
});
