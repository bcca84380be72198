import { useRef, type ReactNode, type RefObject } from 'react';
import Animated from 'react-native-reanimated';
import { BodyFrame, useBodyScroller, type BodyProps } from './BodyFrame';
import { Column } from './Layout';

interface ScrollBodyProps extends BodyProps {
  ref?: RefObject<Animated.ScrollView | null>;
  children: ReactNode;
}

/** A screen's content as one scrolling column, with a gap between its children. */
export function ScrollBody({ ref, children, ...body }: ScrollBodyProps) {
  const scroller = useBodyScroller(body);
  const ownRef = useRef<Animated.ScrollView>(null);
  const view = ref ?? ownRef;
  return (
    <BodyFrame {...body} scrollTo={(y) => view.current?.scrollTo({ y })}>
      <Animated.ScrollView ref={view} {...scroller}>
        <Column>{children}</Column>
      </Animated.ScrollView>
    </BodyFrame>
  );
}
