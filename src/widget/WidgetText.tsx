import type { ReactElement } from 'react';
import { PixelRatio } from 'react-native';
import { TextWidget, type TextWidgetStyle } from 'react-native-android-widget';
import { toHexColor } from './toHexColor';

/** Three rows and the add link do not fit the widget's fixed size at a larger scale. */
const MAX_FONT_SCALE = 1.3;

const VARIANTS = {
  title: { fontSize: 14, fontWeight: '600' },
  status: { fontSize: 13, fontWeight: '600', marginLeft: 8 },
  message: { fontSize: 14, textAlign: 'center' },
} satisfies Record<string, TextWidgetStyle>;

interface WidgetTextProps {
  text: string;
  color: string;
  variant: keyof typeof VARIANTS;
}

export function WidgetText({ text, color, variant }: WidgetTextProps): ReactElement {
  const style = VARIANTS[variant];
  const fontSize = style.fontSize * Math.min(PixelRatio.getFontScale(), MAX_FONT_SCALE);
  return (
    <TextWidget
      text={text}
      maxLines={variant === 'message' ? 2 : 1}
      truncate="END"
      allowFontScaling={false}
      style={{ ...style, fontSize, color: toHexColor(color) }}
    />
  );
}
