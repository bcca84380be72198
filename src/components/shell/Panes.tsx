import { router, type Href, type Stack } from 'expo-router';
import { CommonActions } from 'expo-router/react-navigation';
import { useLayoutEffect, useState, type ComponentProps } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { routeOf, shows, type StackRoute } from '@/lib/routes';
import { defineStyles } from '@/theme';
import { Coverable } from '../Coverable';
import { PaneContext, type DetailPlace, type Pane } from '../pane';
import { PaneWidth } from '../PaneWidth';
import { listsBeside, listWidthIn, openedFrom } from './paneLayout';

type StackParts = Parameters<NonNullable<ComponentProps<typeof Stack>['layout']>>[0];

/**
 * Draws the router's one stack with its top screen beside the list that led to it. Every screen
 * keeps its place in the tree, so turning or resizing the window loses nothing that was typed.
 */
export function Panes({ state, descriptors, navigation }: StackParts) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const [places, setPlaces] = useState<Record<string, DetailPlace>>({});
  const [widened, setWidened] = useState<string>();

  const { routes, routeNames } = state;
  const listWidth = listWidthIn(width);
  const lists = listsBeside(routes, (key) => key in places);
  const topKey = routes.at(-1)?.key;
  const firstBeside = (list: string) => routes[lists.indexOf(list)]?.key;
  const isHidden = (list: string) => widened !== undefined && widened === firstBeside(list);

  useLayoutEffect(() => () => Keyboard.dismiss(), [topKey]);

  /** In one action, so that a form which refuses to be left stops all of it. */
  function restack(next: Omit<StackRoute, 'key'>[]) {
    navigation.dispatch(CommonActions.reset({ index: next.length - 1, routes: next }));
  }

  function paneOf(key: string, index: number): Pane {
    const list = lists[index];
    const details = routes.filter((_, at) => lists[at] === key);
    return {
      listWidth,
      offerPlace: (place) =>
        setPlaces(({ [key]: _, ...others }) => (place ? { ...others, [key]: place } : others)),
      open(link: Href) {
        const linked = routeOf(link, routeNames);
        if (!linked || details.length === 0) return router.navigate(link);
        restack(openedFrom(routes, index, linked));
      },
      isOpen(link) {
        const linked = details.length > 0 && routeOf(link, routeNames);
        if (!linked) return false;
        const latest = details.findLast(({ name }) => name === linked.name);
        return shows(latest, linked);
      },
      ...(details.length > 0 && {
        covered: isHidden(key) ? 'wholly' : 'beside',
        leaveBoth: (parent) =>
          restack(
            index > 0 ? routes.slice(0, index) : [routeOf(parent, routeNames) ?? { name: 'index' }],
          ),
      }),
      ...(list && {
        list: {
          isHidden: isHidden(list),
          toggle: () => setWidened(isHidden(list) ? undefined : firstBeside(list)),
        },
      }),
    };
  }

  return (
    <View style={styles.window}>
      {routes.map(({ key }, index) => {
        const list = lists[index];
        const { height = '100%', bottomInset = insets.bottom } = (list && places[list]) || {};
        const left = list && !isHidden(list) ? (listWidth ?? 0) : 0;
        return (
          <Coverable
            key={key}
            isCovered={key !== topKey && key !== lists.at(-1)}
            style={[styles.pane, { left, height }]}
          >
            <PaneContext value={paneOf(key, index)}>
              <SafeAreaInsetsContext value={{ ...insets, bottom: bottomInset }}>
                <PaneWidth width={width - left}>{descriptors[key]?.render()}</PaneWidth>
              </SafeAreaInsetsContext>
            </PaneContext>
          </Coverable>
        );
      })}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  window: { flex: 1 },
  pane: { position: 'absolute', top: 0, right: 0, backgroundColor: palette.page },
}));
