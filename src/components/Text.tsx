import { Children, useContext } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { FONT, typeStyle, usePalette, useTextScale, type TextVariant, type Tone } from '@/theme';
import { sizeRuns } from '@/theme/figures';
import { fontRuns } from '@/theme/fontRuns';
import { RoomContext } from './Room';

export type Ink = Tone | 'text' | 'onFill';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** Captions and codes are `neutral` unless told otherwise. */
  tone?: Ink;
  align?: 'left' | 'center' | 'right';
}

const FAMILIES = { mono: FONT.mono, inter: FONT.regular, system: 'System' };

function withFallbacks(words: string, wanted: 'mono' | 'inter') {
  return fontRuns(words, wanted).map(({ text, face }, index) =>
    face === wanted ? (
      text
    ) : (
      <NativeText key={index} style={{ fontFamily: FAMILIES[face] }}>
        {text}
      </NativeText>
    ),
  );
}

function typeset(words: string, type: ReturnType<typeof typeStyle>, room: number) {
  const face = type.fontFamily === FONT.mono ? 'mono' : 'inter';
  return sizeRuns(words, type.fontSize, room).map(({ text, fontSize }, index) =>
    fontSize ? (
      <NativeText key={index} style={{ fontSize }}>
        {withFallbacks(text, face)}
      </NativeText>
    ) : (
      withFallbacks(text, face)
    ),
  );
}

export function Text({ variant = 'body', tone, align, style, children, ...props }: TextProps) {
  const palette = usePalette();
  const type = typeStyle(variant, useTextScale());
  const room = useContext(RoomContext);
  const ink = tone ?? (variant === 'caption' || variant === 'code' ? 'neutral' : 'text');
  return (
    <NativeText
      allowFontScaling={false}
      style={[
        type,
        { color: palette[ink], textAlign: align, flexShrink: 1, minWidth: 0, maxWidth: '100%' },
        style,
      ]}
      {...props}
    >
      {Children.map(children, (child) =>
        typeof child === 'string' ? typeset(child, type, room) : child,
      )}
    </NativeText>
  );
}
