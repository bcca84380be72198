import sharp from 'sharp';

/** SVG, in the order that it is painted. */
export type Drawing = string | Drawing[];

export const LANDSCAPE = { width: 1600, height: 1200 };
export const PORTRAIT = { width: 1200, height: 1600 };

export const flatten = (drawing: Drawing): string =>
  typeof drawing === 'string' ? drawing : drawing.map(flatten).join('');

export const group = (attributes: string, ...content: Drawing[]) =>
  `<g ${attributes}>${flatten(content)}</g>`;

/** From `first` to `last`, both included, in either direction. */
export function steps(first: number, last: number, step = 1) {
  const length = Math.floor(Math.abs(last - first) / step + 1e-6) + 1;
  return Array.from({ length }, (_, index) => first + Math.sign(last - first) * index * step);
}

/** Gives numbers in a range that look random and are the same on every run. */
export function scatter(seed: number) {
  return (low: number, high: number) => {
    seed = (seed * 48271) % 2147483647;
    return low + ((high - low) * seed) / 2147483647;
  };
}

/** A colour in more light or less. Shade is a little bluer, as it is under an open sky. */
export function lit(colour: string, light: number) {
  const channels = [1.06, 1, 0.86].map((power, index) => {
    const value = parseInt(colour.slice(1 + 2 * index, 3 + 2 * index), 16) * light ** power;
    return Math.min(255, Math.round(value)).toString(16).padStart(2, '0');
  });
  return `#${channels.join('')}`;
}

/** Fills the picture with colours that blend from top to bottom. */
export function backdrop(...colours: string[]) {
  const stops = colours.map(
    (colour, index) => `<stop offset="${index / (colours.length - 1)}" stop-color="${colour}"/>`,
  );
  return `<linearGradient id="backdrop" x2="0" y2="1">${stops.join('')}</linearGradient>
    <rect width="100%" height="100%" fill="url(#backdrop)"/>`;
}

export function glow(x: number, y: number, width: number, height: number, colour: string) {
  const id = `glow-${colour.slice(1)}`;
  return `<radialGradient id="${id}"><stop stop-color="${colour}" stop-opacity=".75"/>
    <stop offset="1" stop-color="${colour}" stop-opacity="0"/></radialGradient>
    <ellipse cx="${x}" cy="${y}" rx="${width}" ry="${height}" fill="url(#${id})"/>`;
}

export function cloud(x: number, y: number, size: number, colour = '#ffffff') {
  const any = scatter(x * y);
  return steps(1, 12).map(() =>
    glow(
      x + any(-1, 1) * size,
      y + any(-0.12, 0.12) * size,
      size * any(0.3, 0.7),
      size * any(0.08, 0.2),
      colour,
    ),
  );
}

/** Renders a drawing as a JPEG, with the darker corners of a lens. */
export function photograph(drawing: Drawing, { width, height } = LANDSCAPE) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"
    font-family="Helvetica, Arial, Liberation Sans, sans-serif">${flatten(drawing)}
    <radialGradient id="lens" r=".75"><stop offset=".55" stop-opacity="0"/>
    <stop offset="1" stop-opacity=".26"/></radialGradient>
    <rect width="100%" height="100%" fill="url(#lens)"/></svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 92 }).toBuffer();
}
