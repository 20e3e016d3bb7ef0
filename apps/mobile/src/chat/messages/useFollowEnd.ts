import { useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

const AT_END_DISTANCE = 40;
const FAR_FROM_END_DISTANCE = 240;

interface FollowEndOptions {
  startsAtEnd: boolean;
  /** True while the end of the list is not the latest message. */
  hasNewer: boolean;
  scrollToEnd: () => void;
}

/**
 * Keeps a list at its end until the user scrolls up. FlashList's own autoscroll goes by distance
 * alone, so a burst of messages or a tall photo leaves it behind.
 */
export function useFollowEnd({ startsAtEnd, hasNewer, scrollToEnd }: FollowEndOptions) {
  const isFollowingRef = useRef(startsAtEnd);
  const previousOffsetRef = useRef(0);
  const [isFarFromEnd, setIsFarFromEnd] = useState(false);

  function trackScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const distanceToEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
    if (distanceToEnd <= AT_END_DISTANCE) {
      isFollowingRef.current = !hasNewer;
    } else if (contentOffset.y < previousOffsetRef.current) {
      isFollowingRef.current = false;
    }
    previousOffsetRef.current = contentOffset.y;
    setIsFarFromEnd(!isFollowingRef.current && distanceToEnd > FAR_FROM_END_DISTANCE);
  }

  return {
    isFarFromEnd,
    trackScroll,
    /** Call when the content or the viewport changes size, as it does with the keyboard. */
    keepAtEnd: () => {
      if (isFollowingRef.current) {
        scrollToEnd();
      }
    },
    startFollowing: () => {
      isFollowingRef.current = true;
      scrollToEnd();
    },
    stopFollowing: () => {
      isFollowingRef.current = false;
    },
  };
}
