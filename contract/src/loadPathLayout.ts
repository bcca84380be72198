import { carrierIds, sourceIds, type Member } from './loadPath';

/** A line of the drawing. A member's load runs down its lane until all that carry it have joined. */
export interface PathRow<One> {
  member: One;
  lane: number;
  /** The lanes, coming from above, that it draws on. */
  joins: number[];
  /** The lanes that pass it by. */
  passing: number[];
  /** Something below draws on it. */
  handsDown: boolean;
}

/** Each member straight after its sources, so that few loads are on their way down at once. */
export function inDrawingOrder<One extends Member>(members: readonly One[]) {
  const byId = new Map(members.map((member) => [member.id, member]));
  const carriers = carrierIds(members);
  const carriersOf = (id: string) => (carriers.get(id) ?? []).map((each) => byId.get(each));
  const met = new Set<string>();
  const ordered: One[] = [];

  function place(member: One | undefined) {
    if (!member || met.has(member.id)) return;
    met.add(member.id);
    for (const id of sourceIds(member)) place(byId.get(id));
    ordered.push(member);
  }

  for (const member of members.filter(({ links }) => links.length > 0)) {
    let next = ordered.length;
    place(member);
    for (; next < ordered.length; next++) carriersOf(ordered[next]!.id).forEach(place);
  }
  return ordered;
}

/** Lays out the linked members top down. Those that are joined to one another make one path. */
export function layOutPaths<One extends Member>(members: readonly One[]) {
  const ordered = inDrawingOrder(members);
  const lastCarrier = new Map(ordered.flatMap((one) => sourceIds(one).map((id) => [id, one])));
  const paths: PathRow<One>[][] = [];
  /** The id of the member whose load is in each lane. */
  let lanes: (string | undefined)[] = [];
  const lanesOf = (isWanted: (id: string) => boolean) =>
    lanes.flatMap((id, lane) => (id && isWanted(id) ? lane : []));

  for (const member of ordered) {
    if (!lanes.some(Boolean)) paths.push([]);
    const joins = lanesOf((id) => sourceIds(member).includes(id));
    lanes = lanes.map((id) => (id && lastCarrier.get(id) !== member ? id : undefined));
    const passing = lanesOf(() => true);
    const lane = [...lanes, undefined].indexOf(undefined);
    const handsDown = lastCarrier.has(member.id);
    if (handsDown) lanes[lane] = member.id;
    paths.at(-1)!.push({ member, lane, joins, passing, handsDown });
  }
  return paths;
}

export function lanesIn(path: readonly PathRow<unknown>[]) {
  return 1 + Math.max(...path.flatMap(({ lane, joins }) => [lane, ...joins]));
}
