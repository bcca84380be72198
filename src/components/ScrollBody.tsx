import { useRef, type ReactNode, type RefObject } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { SPACE } from '@/theme';
import { BodyFrame, useBodyScroller, type BodyProps } from './BodyFrame';
import { useFocusInView } from './useFocusInView';

interface ScrollBodyProps extends BodyProps {
  ref?: RefObject<Animated.ScrollView | null>;
  children: ReactNode;
}

/** A screen's content as one scrolling column, with a gap between its children. */
export function ScrollBody({ ref, children, ...body }: ScrollBodyProps) {
  const scroller = useBodyScroller(body);
  const ownRef = useRef<Animated.ScrollView>(null);
  const { content, onLayout } = useFocusInView(ref ?? ownRef);
  return (
    <BodyFrame {...body}>
      <Animated.ScrollView ref={ref ?? ownRef} onLayout={onLayout} {...scroller}>
        <View ref={content} style={{ gap: SPACE.md }}>
          {children}
        </View>
      </Animated.ScrollView>
    </BodyFrame>
  );
}
