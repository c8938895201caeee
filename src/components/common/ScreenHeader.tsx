import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Sizes, Spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ScreenHeaderProps {
  title: string;
  /** `close` is for forms, `back` for every other screen. */
  variant?: 'back' | 'close';
  /** Called by the leading button. It goes back by default. */
  onLeave?: () => void;
  /** Buttons after the title. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  variant = 'back',
  onLeave,
  children,
}: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={variant === 'back' ? 'arrow-left' : 'close'}
        label={t(`common.${variant}`)}
        onPress={onLeave ?? navigation.goBack}
      />
      <View style={styles.content}>
        <AppText role="heading" variant="heading" maxFontSizeMultiplier={1.3} style={styles.title}>
          {title}
        </AppText>
        <View style={styles.actions}>{children}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: Sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.sm,
    paddingHorizontal: Spacing.xs + 2,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: Spacing.sm,
  },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 104 },
  actions: { flexDirection: 'row', flexShrink: 1 },
});
