/** Dark enough to survive a site office's black-and-white printer. */
export const COLOURS = {
  ink: '#101828',
  muted: '#475467',
  accent: '#0035b8',
  rule: '#d0d5dd',
  band: '#eef1f7',
  pass: '#05603a',
  passBand: '#e3f6ea',
  fail: '#a11212',
  failBand: '#fde8e6',
  warning: '#7a2e0e',
  warningBand: '#fef0c7',
};

/** In points. */
export const SIZES = { small: 7.5, working: 8.5, body: 9, heading: 12, title: 18 };

export const SMALL = { size: SIZES.small, colour: COLOURS.muted };

export const small = (text: string) => ({ text, ...SMALL });
