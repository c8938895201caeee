import type { ReactNode } from 'react';
import { Icon } from './Icon';
import { RowContent, type RowContentProps } from './RowContent';
import { Touchable } from './Touchable';

interface ActionRowProps extends Omit<RowContentProps, 'trailing'> {
  onPress: () => void;
}

/** A `RowGroup` row that opens a screen or a sheet. */
export function ActionRow({ onPress, ...content }: ActionRowProps): ReactNode {
  const label = [content.title, content.subtitle, content.value].filter(Boolean).join(', ');
  return (
    <Touchable aria-label={label} onPress={() => onPress()}>
      <RowContent {...content} trailing={<Icon name="chevron-right" color="textSecondary" />} />
    </Touchable>
  );
}
