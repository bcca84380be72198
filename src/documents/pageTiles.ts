import { tileType, type Tile } from '@quoin/contract/tiles';
import { createStore } from 'zustand/vanilla';
import { createTurns, singleFlight } from '@/lib/tasks';

export interface TileSource {
  /** Those of these tiles that the phone holds. */
  read(numbers: number[]): Promise<Tile[]>;
  /** At least one of them, from the server. */
  fetch(numbers: number[]): Promise<Tile[]>;
}

export const TILES_IN_MEMORY = 160;
const TILES_AT_ONCE = 12;
const ARGUMENTS_AT_ONCE = 8192;

/** A tile is shown from memory, so that a phone with no free space still opens what it has kept. */
export function tileUri(tile: Tile) {
  const { bytes } = tile;
  let text = '';
  for (let at = 0; at < bytes.length; at += ARGUMENTS_AT_ONCE) {
    text += String.fromCharCode(...bytes.subarray(at, at + ARGUMENTS_AT_ONCE));
  }
  return `data:${tileType(tile)};base64,${btoa(text)}`;
}

interface TilesState {
  uris: Map<number, string>;
  /** Why some that are wanted are not there. */
  error?: Error;
}

export type PageTiles = ReturnType<typeof createPageTiles>;

/** The tiles of an open page. One request is out at a time, for whatever is wanted by then. */
export function createPageTiles(source: TileSource) {
  const store = createStore<TilesState>(() => ({ uris: new Map() }));
  const wants = new Set<number[]>();
  const inTurn = createTurns();
  const wanted = () => new Set([...wants].flat());
  const missing = () => [...wanted()].filter((number) => !store.getState().uris.has(number));

  function show(tiles: Tile[]) {
    if (tiles.length === 0) return;
    const uris = new Map(store.getState().uris);
    for (const tile of tiles) uris.set(tile.number, tileUri(tile));
    const inUse = wanted();
    for (const oldest of uris.keys()) {
      if (uris.size > TILES_IN_MEMORY && !inUse.has(oldest)) uris.delete(oldest);
    }
    store.setState({ uris });
  }

  const readHeld = () => inTurn(async () => show(await source.read(missing())));

  const fetchMissing = singleFlight(async () => {
    while (missing().length > 0) {
      show(await source.fetch(missing().slice(0, TILES_AT_ONCE)));
      await readHeld();
    }
  });

  const load = () =>
    readHeld()
      .then(fetchMissing)
      .then(
        () => store.setState({ error: undefined }),
        (error: Error) => store.setState({ error: missing().length > 0 ? error : undefined }),
      );

  return {
    store,
    retry: load,

    /** Brings these tiles, in this order, until the function that it gives is called. */
    want(numbers: number[]) {
      wants.add(numbers);
      void load();
      return () => void wants.delete(numbers);
    },
  };
}
