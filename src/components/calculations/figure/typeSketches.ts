/** Paths on a square of 32: `body` is tinted and outlined, `lines` is stroked, and `dots` are bars. */
export interface Sketch {
  body: string;
  lines?: string;
  dots?: string;
}

export const SKETCH_SIZE = 32;

const box = (x: number, y: number, width: number, height: number) =>
  `M${x} ${y}h${width}v${height}h${-width}z`;

const ring = (x: number, y: number, radius: number) =>
  `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0z`;

const dots = (xs: number[], ys: number[]) =>
  xs.flatMap((x) => ys.map((y) => ring(x, y, 1.4))).join('');

const load = (x: number, from: number, to: number) => `M${x} ${from}V${to}m-2-2.4l2 2.4l2-2.4`;

const support = (x: number, y: number) => `M${x} ${y}l-2.6 5h5.2z`;

/** For a type that a newer server has and this app does not. */
export const UNKNOWN_TYPE: Sketch = {
  body: box(7, 4, 18, 24),
  lines: 'M11 11h10M11 16h10M11 21h6',
};

export const TYPE_SKETCHES: Record<string, Sketch> = {
  'load-takedown': {
    body: 'M6 29V12L16 3l10 9v17z',
    lines: `M6 13h20M3 29h26${load(12, 17, 25)}${load(20, 17, 25)}`,
  },
  'steel-beam': {
    body: 'M3 13h14v3h-5.5v9H17v3H3v-3h5.5v-9H3z',
    lines: 'M3 13l12-9h14v3l-12 9M17 13l12-9M17 25l12-9v3l-12 9M11.5 25l12-9H29M23.5 16v-4.8',
  },
  'steel-column': {
    body: box(11, 9, 10, 17) + box(5, 26, 22, 3),
    lines: `M13.6 9v17M18.4 9v17M7.8 26v-2.5M24.2 26v-2.5${load(16, 2, 7)}`,
  },
  'timber-beam': {
    body: box(2, 11, 28, 9),
    lines: `M6 16c4-3 7 2 11 0M20 14.6h6${support(6, 20)}${support(26, 20)}${load(16, 3.5, 9)}`,
  },
  'timber-joist': {
    body:
      box(2, 8, 28, 3.5) + box(4.5, 11.5, 4, 13) + box(14, 11.5, 4, 13) + box(23.5, 11.5, 4, 13),
  },
  'timber-post': {
    body: box(3, 3, 26, 4.5) + box(13.5, 7.5, 5, 21.5),
    lines: 'M6.5 7.5l7 8M25.5 7.5l-7 8M8 29h16',
  },
  'rc-beam': {
    body: 'M2 4h28v6h-7v19H9V10H2z',
    dots: dots([12.5, 19.5], [8]) + dots([12.4, 16, 19.6], [25]),
  },
  'rc-column': {
    body: box(4, 4, 24, 24),
    lines: box(9, 9, 14, 14),
    dots: dots([10.6, 16, 21.4], [10.6, 21.4]) + dots([10.6, 21.4], [16]),
  },
  'rc-slab': {
    body: 'M2 17l8-9h20v7l-8 9H2z',
    lines: 'M2 17h20l8-9M22 17v7',
    dots: dots([5.7, 9.9, 14.1, 18.3], [20.7]),
  },
  'rc-punching': {
    body: 'M2 10h28v8H19.5v11h-7V18H2z',
    lines: `M12.5 18L7 10M19.5 18l5.5-8${load(4.5, 3, 8)}${load(27.5, 3, 8)}`,
  },
  'rebar-lap': {
    body: box(2, 9, 20, 3.5) + box(10, 12.5, 20, 3.5),
    lines: 'M10 20v6M22 20v6M10 23h12',
  },
  'concrete-early-strength': { body: 'M5 27C8 13 14 9 27 8v19z', lines: 'M5 4v23h24' },
  'pad-footing': {
    body: 'M3 20h9.5V10h7v10H29v8H3z',
    lines: load(16, 2.5, 8),
    dots: dots([7, 13, 19, 25], [24.5]),
  },
  'strip-footing': {
    body: 'M2 23h5V12h5v11h5v6H2z',
    lines: 'M7 12l13-9h5v11h5v6l-13 9M12 12l13-9M12 23l13-9M17 23l13-9',
  },
  'retaining-wall': {
    body: 'M3 24h5V3h4l1.5 21H28v5H3z',
    lines: 'M12.3 6H29M23 12.5h-6m2.4-2l-2.4 2l2.4 2M28 19H17m2.4-2L17 19l2.4 2',
  },
  'masonry-wall': {
    body: box(3, 5, 26, 22),
    lines:
      'M3 10.5h26M3 16h26M3 21.5h26M13 5v5.5M23.5 5v5.5M8 10.5V16M18.5 10.5V16M13 16v5.5M23.5 16v5.5M8 21.5V27M18.5 21.5V27',
  },
  'masonry-bearing': {
    body: box(9, 15, 14, 7),
    lines: `${box(2, 15, 28, 14)}M2 22h28M16 22v7M11.5 3.5h9M16 3.5V13M11.5 13h9`,
  },
  'pipe-pressure-loss': {
    body: box(4, 19, 24, 7) + ring(16, 9, 6),
    lines: 'M4 16.5v12M28 16.5v12M16 15v4M16 9.5l2.4-3',
  },
  'gravity-drain': {
    body: 'M7 17q2.25-2 4.5 0t4.5 0t4.5 0t4.5 0a9.06 9.06 0 0 1-18 0z',
    lines: ring(16, 16, 12.5),
  },
  'cable-voltage-drop': { body: 'M18.5 3L9 18h6l-1.5 11L23 14h-6z', lines: 'M2 18h7M23 14h7' },
};
