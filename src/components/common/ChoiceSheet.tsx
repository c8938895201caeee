import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ChoiceControlProps } from '../../types/choice';
import { Icon } from './Icon';
import { RowContent } from './RowContent';
import { RowGroup } from './RowGroup';
import { Sheet } from './Sheet';
import { Touchable } from './Touchable';

interface ChoiceSheetProps<Value> extends ChoiceControlProps<Value> {
  isVisible: boolean;
  onClose: () => void;
}

/** A sheet titled `label` that selects one of `choices` and then closes. */
export function ChoiceSheet<Value>(props: ChoiceSheetProps<Value>): ReactNode {
  const { isVisible, label, choices, value, onChange, onClose } = props;
  return (
    <Sheet isVisible={isVisible} title={label} onClose={onClose}>
      <View role="radiogroup" aria-label={label}>
        <RowGroup>
          {choices.map(choice => (
            <Touchable
              key={choice.label}
              role="radio"
              aria-label={choice.label}
              aria-checked={choice.value === value}
              onPress={() => {
                onClose();
                onChange(choice.value);
              }}
            >
              <RowContent
                title={choice.label}
                trailing={
                  choice.value === value ? (
                    <Icon name="check-circle" color="primary" />
                  ) : (
                    <Icon name="circle-outline" color="switchTrack" />
                  )
                }
              />
            </Touchable>
          ))}
        </RowGroup>
      </View>
    </Sheet>
  );
}
