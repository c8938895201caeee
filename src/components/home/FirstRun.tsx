import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Radius, Spacing } from '../../constants/theme';
import { AppText, Card, Icon, Section, Touchable } from '../common';
import { FirstRunIllustration } from './FirstRunIllustration';

/** In a shorter window, the illustration would push the examples under the add button. */
const MIN_ILLUSTRATED_HEIGHT = 740;

interface FirstRunProps {
  onExamplePress: (text: string) => void;
}

/** The empty state of an account that has no items. */
export function FirstRun({ onExamplePress }: FirstRunProps): ReactNode {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();

  return (
    <View style={styles.container}>
      {height >= MIN_ILLUSTRATED_HEIGHT && <FirstRunIllustration />}
      <AppText role="heading" variant="heading" align="center">
        {t('home.firstRun.title')}
      </AppText>
      <Section title={t('home.firstRun.examplesTitle')}>
        {t('home.firstRun.examples', { returnObjects: true }).map(example => (
          <Touchable key={example} aria-label={example} onPress={() => onExamplePress(example)}>
            <Card style={styles.example}>
              <AppText variant="small" style={styles.exampleText}>
                {example}
              </AppText>
              <Icon name="arrow-top-left" size={18} color="primary" />
            </Card>
          </Touchable>
        ))}
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: Spacing.xl, paddingTop: Spacing.xl },
  example: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.sm,
    padding: Spacing.md,
    borderRadius: Radius.button,
  },
  exampleText: { flex: 1 },
});
