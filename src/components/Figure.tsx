import { useWindowDimensions } from 'react-native';
import { SPACE, typeStyle, useTextScale } from '@/theme';
import { useGutter } from './screenScroll';
import { Text, type TextProps } from './Text';

type FigureVariant = 'figureLarge' | 'figure' | 'code';

/** Every character of the mono face is this many ems wide. */
const MONO_ADVANCE = 0.6;

/** What a card or a dialog takes from the page's width. */
const FRAME_WIDTH = 2 * (SPACE.lg + SPACE.xs + 1);

/** Some screens round each character up to a whole point. */
export function figureWidth(characters: number, variant: FigureVariant, textScale: number) {
  const advance = MONO_ADVANCE * typeStyle(variant, textScale).fontSize;
  return Math.ceil(characters * Math.max(advance, Math.round(advance)));
}

interface FigureProps extends TextProps {
  variant?: FigureVariant;
  children: string;
}

/** A sum with a line to itself. It gets smaller where it would otherwise break between digits. */
export function Figure({ variant = 'figure', style, children, ...props }: FigureProps) {
  const room = useWindowDimensions().width - 2 * useGutter() - FRAME_WIDTH;
  const fits = figureWidth(children.length, variant, useTextScale()) <= room;
  const fontSize = Math.floor(room / children.length) / MONO_ADVANCE;
  return (
    <Text variant={variant} style={[style, !fits && { fontSize }]} {...props}>
      {children}
    </Text>
  );
}
