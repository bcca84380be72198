import type { ComponentProps, ReactNode } from 'react';
import Animated from 'react-native-reanimated';
import { BodyFrame, useBodyScroller, type BodyProps } from './BodyFrame';
import { Column } from './Layout';

interface ScrollBodyProps extends BodyProps {
  ref?: ComponentProps<typeof Animated.ScrollView>['ref'];
  children: ReactNode;
}

/** A screen's content as one scrolling column, with a gap between its children. */
export function ScrollBody({ ref, children, ...body }: ScrollBodyProps) {
  const scroller = useBodyScroller(body);
  return (
    <BodyFrame {...body}>
      <Animated.ScrollView ref={ref} {...scroller}>
        <Column>{children}</Column>
      </Animated.ScrollView>
    </BodyFrame>
  );
}
