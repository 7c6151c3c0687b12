import type { GestureResponderEvent, ViewProps } from 'react-native';

const SLIDE_LIMIT = 15;

let landed: { x: number; y: number } | undefined;

function placeOf({ nativeEvent }: GestureResponderEvent): typeof landed {
  const [finger] = nativeEvent.changedTouches;
  return finger && { x: finger.pageX, y: finger.pageY };
}

/** A browser clicks some frames after the finger has lifted. This presses at once, and the click never comes. */
export function instantTap(press: () => void): Pick<ViewProps, 'onTouchStart' | 'onTouchEnd'> {
  return {
    onTouchStart(event) {
      // With a second finger on the screen, the browser decides what was meant.
      landed = event.nativeEvent.touches.length === 1 ? placeOf(event) : undefined;
    },
    onTouchEnd(event) {
      const lifted = placeOf(event);
      if (!landed || !lifted || !event.cancelable || Math.hypot(lifted.x - landed.x, lifted.y - landed.y) > SLIDE_LIMIT) return;
      event.preventDefault();
      press();
    },
  };
}
