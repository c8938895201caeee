import type { ReactElement } from 'react';
import { FlexWidget, type FlexWidgetStyle } from 'react-native-android-widget';
import { type Colors, IndicatorColors, Spacing } from '../constants/theme';
import type { WidgetRow } from '../domain/widget/widgetEntry';
import { toHexColor } from './toHexColor';
import { WidgetText } from './WidgetText';

interface WidgetItemRowProps {
  row: WidgetRow;
  colors: Colors;
}

export function WidgetItemRow({ row, colors }: WidgetItemRowProps): ReactElement {
  const dotColor = toHexColor(IndicatorColors[row.color]);
  return (
    <FlexWidget
      style={styles.row}
      clickAction="OPEN_URI"
      clickActionData={{ uri: row.url }}
      accessibilityLabel={`${row.name}, ${row.statusLabel}`}
    >
      <FlexWidget style={{ ...styles.dot, backgroundColor: dotColor }} />
      <FlexWidget style={styles.name}>
        <WidgetText variant="title" text={row.name} color={colors.text} />
      </FlexWidget>
      <WidgetText variant="status" text={row.statusLabel} color={colors[row.color]} />
    </FlexWidget>
  );
}

// `flex` is a LinearLayout weight, which divides space evenly only among views of size 0.
const styles = {
  row: { flex: 1, height: 0, width: 'match_parent', flexDirection: 'row', alignItems: 'center' },
  dot: { width: 10, height: 10, borderRadius: 5, marginRight: Spacing.sm },
  name: { flex: 1, width: 0 },
} satisfies Record<string, FlexWidgetStyle>;
