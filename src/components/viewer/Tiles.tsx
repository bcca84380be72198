import type { Size } from '@quoin/contract/points';
import { Image } from 'expo-image';
import { useEffect } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import type { PageTiles } from '@/documents/pageTiles';
import { tileLayers } from '@/documents/tileLayers';
import type { Viewport } from '@/lib/viewport';
import { useOnline } from '@/services/useServices';
import { ON_PAPER } from '../canvas/paper';
import { FROM_CORNER } from '../canvas/Scene';

interface TilesProps {
  tiles: PageTiles;
  page: Size;
  sharpest: Size;
  viewport: Viewport;
}

/** The part of a page that is in view, laid out in the page's units. */
export function Tiles({ tiles, page, sharpest, viewport }: TilesProps) {
  const online = useOnline();
  const uris = useStore(tiles.store, (state) => state.uris);
  const layers = tileLayers(page, sharpest, viewport, useWindowDimensions().scale);
  const wanted = [0, ...layers.at(-1)!.tiles.map(({ number }) => number)].join();
  useEffect(() => tiles.want(wanted.split(',').map(Number)), [tiles, wanted, online]);

  return layers.map(({ pixel, tiles: inView }) => (
    <View key={pixel} style={[FROM_CORNER, { transform: [{ scale: pixel }] }]}>
      {inView.map(
        ({ number, ...place }) =>
          (uris.has(number) || number === 0) && (
            <Tile key={number} uri={uris.get(number)} {...place} />
          ),
      )}
    </View>
  ));
}

function Tile({
  uri,
  left,
  top,
  width,
  height,
}: Size & { uri?: string; left: number; top: number }) {
  const style = { position: 'absolute', left, top, width, height } as const;
  if (!uri) return <View style={[style, { backgroundColor: ON_PAPER.paper }]} />;
  return (
    <Image
      testID="tile"
      source={{ uri }}
      accessibilityLabel=""
      contentFit="fill"
      // A copy in expo-image's caches would outlast a sign-out.
      cachePolicy="none"
      allowDownscaling={false}
      draggable={false}
      style={style}
    />
  );
}
