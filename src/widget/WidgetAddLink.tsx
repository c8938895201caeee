import type { ReactElement } from 'react';
import { FlexWidget, type FlexWidgetStyle, SvgWidget } from 'react-native-android-widget';
import { ADD_LINK } from '../constants/appLinks';
import { type Colors, Spacing } from '../constants/theme';
import { toHexColor } from './toHexColor';
import { WidgetText } from './WidgetText';

const SPARKLES_PATH =
  'M9 4l2.5 5.5L17 12l-5.5 2.5L9 20l-2.5-5.5L1 12l5.5-2.5z' +
  'M19 1l1.25 2.75L23 5l-2.75 1.25L19 9l-1.25-2.75L15 5l2.75-1.25z' +
  'M19 15l1.25 2.75L23 19l-2.75 1.25L19 23l-1.25-2.75L15 19l2.75-1.25z';

interface WidgetAddLinkProps {
  label: string;
  colors: Colors;
}

export function WidgetAddLink({ label, colors }: WidgetAddLinkProps): ReactElement {
  const icon = `<svg viewBox="0 0 24 24"><path fill="${colors.primary}" d="${SPARKLES_PATH}"/></svg>`;
  return (
    <FlexWidget
      style={{ ...styles.link, backgroundColor: toHexColor(colors.primaryTint) }}
      clickAction="OPEN_URI"
      clickActionData={{ uri: ADD_LINK }}
      accessibilityLabel={label}
    >
      <SvgWidget svg={icon} style={styles.icon} />
      <WidgetText variant="title" text={label} color={colors.primary} />
    </FlexWidget>
  );
}

const styles = {
  link: {
    width: 'match_parent',
    height: 40,
    borderRadius: 20,
    paddingHorizontal: 14,
    flexDirection: 'row',
    alignItems: 'center',
  },
  icon: { width: 20, height: 20, marginRight: Spacing.sm },
} satisfies Record<string, FlexWidgetStyle>;
