import { Children, type ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { FONT, typeStyle, usePalette, useTextScale, type TextVariant, type Tone } from '@/theme';
import { fontRuns } from '@/theme/fontRuns';

export type Ink = Tone | 'text' | 'onFill';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** Captions and codes are `neutral` unless told otherwise. */
  tone?: Ink;
  align?: 'left' | 'center' | 'right';
}

const FAMILIES = { mono: FONT.mono, inter: FONT.regular, system: 'System' };

function withFallbacks(children: ReactNode, wanted: 'mono' | 'inter') {
  return Children.map(children, (child) => {
    if (typeof child !== 'string') return child;
    return fontRuns(child, wanted).map(({ text, face }, index) =>
      face === wanted ? (
        text
      ) : (
        <NativeText key={index} style={{ fontFamily: FAMILIES[face] }}>
          {text}
        </NativeText>
      ),
    );
  });
}

export function Text({ variant = 'body', tone, align, style, children, ...props }: TextProps) {
  const palette = usePalette();
  const type = typeStyle(variant, useTextScale());
  const ink = tone ?? (variant === 'caption' || variant === 'code' ? 'neutral' : 'text');
  return (
    <NativeText
      allowFontScaling={false}
      style={[
        type,
        { color: palette[ink], textAlign: align, flexShrink: 1, maxWidth: '100%' },
        style,
      ]}
      {...props}
    >
      {withFallbacks(children, type.fontFamily === FONT.mono ? 'mono' : 'inter')}
    </NativeText>
  );
}
