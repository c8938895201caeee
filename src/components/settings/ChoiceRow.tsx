import { type ReactNode, useState } from 'react';
import type { ChoiceControlProps } from '../../types/choice';
import { ActionRow, ChoiceSheet, type IconName } from '../common';

interface ChoiceRowProps<Value> extends ChoiceControlProps<Value> {
  icon: IconName;
}

/** A settings row that shows the selected choice and opens a sheet with the others. */
export function ChoiceRow<Value>({ icon, ...control }: ChoiceRowProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ActionRow
        icon={icon}
        title={control.label}
        value={control.choices.find(choice => choice.value === control.value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <ChoiceSheet {...control} isVisible={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
