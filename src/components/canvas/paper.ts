import { PALETTES } from '@/theme/palettes';

/** A drawing is white by night too, so what lies on it keeps the light colours. */
export const ON_PAPER = { ...PALETTES.light, paper: PALETTES.light.field };
