import type { ReactElement } from 'react';
import { FlexWidget, type FlexWidgetStyle } from 'react-native-android-widget';
import { type Colors, Radius, Spacing } from '../constants/theme';
import { MAX_WIDGET_ROW_COUNT, type WidgetEntry } from '../domain/widget/widgetEntry';
import { toHexColor } from './toHexColor';
import { WidgetAddLink } from './WidgetAddLink';
import { WidgetItemRow } from './WidgetItemRow';
import { WidgetText } from './WidgetText';

interface UrgentItemsWidgetProps {
  entry: WidgetEntry;
  colors: Colors;
}

function WidgetContent({ entry: { rows, message }, colors }: UrgentItemsWidgetProps): ReactElement {
  if (message !== null) {
    return (
      <FlexWidget
        style={{ ...styles.content, ...styles.centered }}
        clickAction="OPEN_APP"
        accessibilityLabel={message}
      >
        <WidgetText variant="message" text={message} color={colors.textSecondary} />
      </FlexWidget>
    );
  }
  return (
    <FlexWidget style={styles.content}>
      {rows.map(row => (
        <WidgetItemRow key={row.url} row={row} colors={colors} />
      ))}
      <FlexWidget style={{ flex: MAX_WIDGET_ROW_COUNT - rows.length }} />
    </FlexWidget>
  );
}

/** The Android widget. The library calls its components as plain functions, so they use no hooks. */
export function UrgentItemsWidget({ entry, colors }: UrgentItemsWidgetProps): ReactElement {
  return (
    <FlexWidget style={{ ...styles.card, backgroundColor: toHexColor(colors.surface) }}>
      <WidgetContent entry={entry} colors={colors} />
      <WidgetAddLink label={entry.addLabel} colors={colors} />
    </FlexWidget>
  );
}

const styles = {
  card: {
    width: 'match_parent',
    height: 'match_parent',
    borderRadius: Radius.sheet,
    paddingHorizontal: Spacing.lg,
    paddingVertical: Spacing.md,
  },
  content: { flex: 1, height: 0, width: 'match_parent', marginBottom: Spacing.xs },
  centered: { alignItems: 'center', justifyContent: 'center' },
} satisfies Record<string, FlexWidgetStyle>;
