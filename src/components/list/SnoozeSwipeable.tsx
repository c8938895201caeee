import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { type Colors, Radius, Spacing } from '../../constants/theme';
import { useStyles } from '../../hooks/useStyles';
import { AppText, Icon } from '../common';

interface SnoozeSwipeableProps {
  isEnabled: boolean;
  onSnooze: () => void;
  children: ReactNode;
}

/** Calls `onSnooze` after a swipe to the left. It closes at once, so no recycled row is open. */
export function SnoozeSwipeable({
  isEnabled,
  onSnooze,
  children,
}: SnoozeSwipeableProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const swipeableRef = useRef<SwipeableMethods>(null);

  function renderAction(): ReactNode {
    return (
      <View aria-hidden style={styles.action}>
        <Icon name="alarm-snooze" color="primary" />
        <AppText variant="captionStrong" color="primary">
          {t('reminder.snooze.action')}
        </AppText>
      </View>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={isEnabled}
      overshootFriction={8}
      renderRightActions={isEnabled ? renderAction : undefined}
      onSwipeableWillOpen={() => {
        swipeableRef.current?.close();
        onSnooze();
      }}
      containerStyle={styles.container}
    >
      {children}
    </Swipeable>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    container: { overflow: 'visible' },
    action: {
      minWidth: 88,
      alignItems: 'center',
      justifyContent: 'center',
      marginLeft: Spacing.sm,
      paddingHorizontal: Spacing.md,
      borderRadius: Radius.card,
      backgroundColor: colors.primaryTint,
    },
  });
