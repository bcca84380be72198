/** What a colour says. Each tone but `neutral` is always shown with a word and an icon. */
export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger';

export interface Palette extends Record<Tone, string> {
  page: string;
  /** Sheets, dialogs and fixed bars. */
  bar: string;
  /** Tracks, icon tiles and skeletons. */
  inset: string;
  card: string;
  field: string;
  /** Edges that only decorate. */
  hairline: string;
  /** Edges that show where a control is. */
  outline: string;
  text: string;
  /** A label on a fill of any tone. */
  onFill: string;
  /** A faint ground for text of the same tone. */
  wash: Record<Tone, string>;
  scrim: string;
}

export const PALETTES: Record<'light' | 'dark', Palette> = {
  light: {
    page: '#f4f6fb',
    bar: '#eaeef7',
    inset: '#dde4f2',
    card: '#e8ecf4',
    field: '#ffffff',
    hairline: '#d1d7e5',
    outline: '#6b7794',
    text: '#171d2e',
    onFill: '#f4f6fb',
    neutral: '#3a4560',
    accent: '#0035b8',
    success: '#0a5230',
    warning: '#5c4300',
    danger: '#8f1414',
    wash: {
      neutral: '#dde4f2',
      accent: '#dce5fd',
      success: '#d8f0e2',
      warning: '#faecc4',
      danger: '#fbe1df',
    },
    scrim: '#171d2e66',
  },
  dark: {
    page: '#080a0f',
    bar: '#0c0f18',
    inset: '#11162a',
    card: '#0e1118',
    field: '#11162a',
    hairline: '#222838',
    outline: '#66759a',
    text: '#e2e8f4',
    onFill: '#080a0f',
    neutral: '#a3b0cc',
    accent: '#a9c0ff',
    success: '#5fdca8',
    warning: '#f3d27d',
    danger: '#ff9c94',
    wash: {
      neutral: '#1a2033',
      accent: '#151f3f',
      success: '#0b241c',
      warning: '#261f0c',
      danger: '#2e1414',
    },
    scrim: '#000000a6',
  },
};
