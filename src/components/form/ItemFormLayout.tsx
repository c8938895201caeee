import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { Spacing } from '../../constants/theme';
import { FormLayoutContext } from '../../context/FormLayoutContext';
import type { DiscardGuard } from '../../hooks/useDiscardGuard';
import { Button, DiscardSheet, ScreenHeader, ScrollScreen } from '../common';
import { FormBanner } from './FormBanner';
import { MissingFieldLink } from './MissingFieldLink';
import type { FormTarget } from './useFormExit';

const TITLE_KEYS = {
  create: 'createTitle',
  text: 'createTitle',
  date: 'createTitle',
  edit: 'editTitle',
  review: 'reviewTitle',
} as const;

interface ItemFormLayoutProps {
  target: FormTarget;
  guard: DiscardGuard;
  /** Blocks the Confirm of a draft. */
  isIncomplete: boolean;
  isBusy: boolean;
  /** Blocks input during a slow save, which has already read the values. */
  isLocked?: boolean;
  onSubmit: () => void;
  /** Offered when the form was opened from free text. */
  onSwitchType: () => void;
  children: ReactNode;
}

/** The header, banner and footer that the reminder and warranty forms share. */
export function ItemFormLayout(props: ItemFormLayoutProps): ReactNode {
  const { target, guard, isIncomplete, isBusy, isLocked, onSubmit, onSwitchType, children } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const mode = target.source?.mode ?? 'create';
  const isReviewing = mode === 'review';
  const saveLabel = target.isDeleted ? t('form.saveAsNew') : t('common.save');

  const layout = useMemo(
    () => ({
      isReviewing,
      scrollToField: (field: View) => {
        if (contentRef.current) {
          field.measureLayout(contentRef.current, (_x, y) =>
            scrollViewRef.current?.scrollTo({ y }),
          );
        }
      },
    }),
    [isReviewing],
  );

  return (
    <ScrollScreen
      scrollViewRef={scrollViewRef}
      header={
        <ScreenHeader variant="close" title={t(`form.${target.type}.${TITLE_KEYS[mode]}`)}>
          {(isReviewing || mode === 'text') && (
            <Button
              variant="text"
              label={t(`form.${target.type}.switchType`)}
              onPress={onSwitchType}
              style={styles.switchButton}
            />
          )}
        </ScreenHeader>
      }
      footer={
        <>
          {isReviewing && isIncomplete && <MissingFieldLink onPress={onSubmit} />}
          {isReviewing && (
            <Button
              variant="secondary"
              label={t('common.cancel')}
              onPress={navigation.goBack}
              style={styles.cancelButton}
            />
          )}
          <Button
            label={isReviewing ? t('common.confirm') : saveLabel}
            isDisabled={isReviewing && isIncomplete}
            isBusy={isBusy}
            onPress={onSubmit}
            style={styles.submitButton}
          />
        </>
      }
    >
      <View
        ref={contentRef}
        collapsable={false}
        style={[styles.content, isLocked && styles.locked]}
      >
        <FormBanner {...target} />
        <FormLayoutContext value={layout}>{children}</FormLayoutContext>
      </View>
      <DiscardSheet guard={guard} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: Spacing.md },
  locked: { pointerEvents: 'none' },
  switchButton: { marginRight: Spacing.sm + 2 },
  cancelButton: { flexGrow: 1 },
  submitButton: { flexGrow: 5, flexShrink: 1 },
});
