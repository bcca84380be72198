/** Point and line loads by turns, spread along `length`. */
function loadsAlong(length: number, count: number) {
  return Array.from({ length: count }, (_, index) => {
    const from = Number((((index + 0.3) * length) / (count + 1)).toFixed(2));
    const load = { id: `load${index}`, label: '', from, gk: 4 + (index % 5), qk: 3 + (index % 4) };
    return { ...load, kind: index % 2 ? 'line' : 'point', to: Number((from + 1.3).toFixed(2)) };
  });
}

export const ONE_SPAN_BEAM = { span: 6, loads: loadsAlong(6, 5) };

/** Five spans, two overhangs and twenty loads: 256 combinations. */
export const LARGEST_BEAM = {
  span: 6,
  moreSpans: [5, 7, 5.5, 6.5].map((length, index) => ({ id: `span${index}`, length })),
  leftOverhang: 1.5,
  rightOverhang: 2,
  loads: loadsAlong(33.5, 20),
};
