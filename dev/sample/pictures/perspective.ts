import { LANDSCAPE, lit, scatter, steps } from './drawing';

/** In metres: to the right, up, and away. */
export type Spot = [x: number, y: number, z: number];

export type View = ReturnType<typeof viewFrom>;

/** Draws solid things as a camera at `eye` sees them. Whatever is nearer must be drawn later. */
export function viewFrom(eye: Spot, target: Spot, focalLength: number) {
  const [eyeX, eyeY, eyeZ] = eye;
  const yaw = Math.atan2(target[0] - eyeX, target[2] - eyeZ);
  const pitch = Math.atan2(target[1] - eyeY, Math.hypot(target[0] - eyeX, target[2] - eyeZ));

  function project([x, y, z]: Spot) {
    const across = (x - eyeX) * Math.cos(yaw) - (z - eyeZ) * Math.sin(yaw);
    const ahead = (x - eyeX) * Math.sin(yaw) + (z - eyeZ) * Math.cos(yaw);
    const up = (y - eyeY) * Math.cos(pitch) - ahead * Math.sin(pitch);
    const scale = focalLength / ((y - eyeY) * Math.sin(pitch) + ahead * Math.cos(pitch));
    return { x: LANDSCAPE.width / 2 + across * scale, y: LANDSCAPE.height / 2 - up * scale, scale };
  }

  const points = (spots: Spot[]) =>
    spots.map(project).map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`);

  const face = (colour: string, ...corners: Spot[]) =>
    `<polygon points="${points(corners)}" fill="${colour}"/>`;

  const level = (colour: string, [x, y, z]: Spot, width: number, depth: number) =>
    face(colour, [x, y, z], [x + width, y, z], [x + width, y, z + depth], [x, y, z + depth]);

  const line = (colour: string, thickness: number, start: Spot, ...rest: Spot[]) =>
    `<polyline points="${points([start, ...rest])}" fill="none" stroke="${colour}"
      stroke-width="${thickness * project(start).scale}" stroke-linecap="round" stroke-linejoin="round"/>`;

  function blob(colour: string, spot: Spot, radius: number, flatness = 1) {
    const { x, y, scale } = project(spot);
    const size = Math.max(0, radius * scale);
    return `<ellipse cx="${x}" cy="${y}" rx="${size}" ry="${size * flatness}" fill="${colour}"/>`;
  }

  /** The sun is ahead of the front face, so the sides are in shade. */
  function box(colour: string, [x, y, z]: Spot, [width, height, depth]: Spot) {
    const [right, top, back] = [x + width, y + height, z + depth];
    const side = (at: number) =>
      face(lit(colour, 0.68), [at, y, z], [at, top, z], [at, top, back], [at, y, back]);
    return [
      eyeY < y ? level(lit(colour, 0.48), [x, y, z], width, depth) : '',
      eyeY > top ? level(lit(colour, 1.14), [x, top, z], width, depth) : '',
      eyeX < x ? side(x) : '',
      eyeX > right ? side(right) : '',
      face(colour, [x, y, z], [right, y, z], [right, top, z], [x, top, z]),
    ];
  }

  /** Stones of up to `size`, strewn over a level patch. */
  function stones(colour: string, [x, y, z]: Spot, [width, size, depth]: Spot, count: number) {
    const any = scatter(count);
    return steps(1, count).map(() => {
      const [across, away, radius] = [x + any(0, width), z + any(0, depth), size * any(0.3, 1)];
      return [
        blob(lit(colour, 0.62), [across - radius / 3, y, away], radius, 0.7),
        blob(lit(colour, any(0.8, 1.3)), [across, y + radius / 3, away], radius, 0.7),
      ];
    });
  }

  function ground(colour: string) {
    const horizon = LANDSCAPE.height / 2 + focalLength * Math.tan(pitch);
    return `<rect y="${horizon}" width="100%" height="200%" fill="${colour}"/>`;
  }

  /** Lettering on a face that looks towards the front. */
  function sign(text: string, colour: string, [x, y, z]: Spot, height: number) {
    const [origin, along, above] = [
      project([x, y, z]),
      project([x + 1, y, z]),
      project([x, y + 1, z]),
    ];
    const axes = [along.x - origin.x, along.y - origin.y, origin.x - above.x, origin.y - above.y];
    return `<text transform="matrix(${axes.map((it) => it / 100)},${origin.x},${origin.y})" fill="${colour}"
      font-size="${height * 100}" font-weight="bold" text-anchor="middle">${text}</text>`;
  }

  return { face, level, line, blob, box, stones, ground, sign };
}
