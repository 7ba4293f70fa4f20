import { createContext, useCallback, useContext, useRef } from 'react';
import { ScrollView } from 'react-native';

// Space for the label and input above a revealed view, and a small margin below it.
const TOP_CLEARANCE = 96;
const BOTTOM_CLEARANCE = 12;

const RevealContext = createContext(null);

/** Returns a function that scrolls a view of the enclosing FormScrollView into its viewport. */
export function useRevealView() {
  return useContext(RevealContext);
}

/** Keeps the focused input or the latest error visible, also when the keyboard shrinks it. */
export function FormScrollView(props) {
  const scrollViewRef = useRef(null);
  const scrollOffsetRef = useRef(0);
  const targetRef = useRef(null);

  const revealView = useCallback((viewRef) => {
    targetRef.current = viewRef;
    const scrollView = scrollViewRef.current;
    scrollView?.getNativeScrollRef()?.measureInWindow((_x, viewportTop, _width, viewportHeight) => {
      viewRef?.current?.measureInWindow((_viewX, viewTop, _viewWidth, viewHeight) => {
        const overflowBelow =
          viewTop + viewHeight + BOTTOM_CLEARANCE - viewportTop - viewportHeight;
        const distance =
          viewTop < viewportTop
            ? viewTop - viewportTop - TOP_CLEARANCE
            : Math.max(overflowBelow, 0);
        if (distance !== 0) scrollView.scrollTo({ y: scrollOffsetRef.current + distance });
      });
    });
  }, []);

  function recordScrollOffset({ nativeEvent }) {
    scrollOffsetRef.current = nativeEvent.contentOffset.y;
  }

  return (
    <RevealContext value={revealView}>
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={recordScrollOffset}
        onLayout={() => revealView(targetRef.current)}
        {...props}
      />
    </RevealContext>
  );
}
