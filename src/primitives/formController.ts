// Tracks a form's inputs and scroll position, to move focus and to keep the focused field in view.
import { createContext } from 'react';
import { Keyboard, type ScrollView, type TextInput, type View } from 'react-native';

// Leaves room for a field's label above and its error below.
const REVEAL_MARGIN = 32;

type Measurable = Pick<View, 'measureInWindow'>;

/** How far a view extends past the top and the bottom of the viewport; negative if it is inside. */
type OverflowCallback = (above: number, below: number) => void;

export function createFormController() {
  const inputs: TextInput[] = [];
  const viewportListeners = new Set<() => void>();
  let viewport: Measurable | null = null;
  let content: Measurable | null = null;
  let scrollView: ScrollView | null = null;
  let viewportHeight = 0;

  function measureOverflow(view: Measurable, callback: OverflowCallback): void {
    viewport?.measureInWindow((_viewportX, viewportY, _viewportWidth, visibleHeight) => {
      view.measureInWindow((_x, y, _width, height) =>
        callback(viewportY - y, y + height - (viewportY + visibleHeight)),
      );
    });
  }

  // The offset is measured, because a scroll event can arrive after the scroll that it reports.
  function scrollBy(distance: number): void {
    if (!content) return;
    measureOverflow(content, (offset) =>
      scrollView?.scrollTo({ y: Math.max(0, offset + distance), animated: false }),
    );
  }

  function revealInput(input: TextInput | null | undefined, maxScrollDistance = Infinity): void {
    if (!input) return;
    measureOverflow(input, (above, below) => {
      const distance =
        below > -REVEAL_MARGIN ? below + REVEAL_MARGIN : Math.min(0, -above - REVEAL_MARGIN);
      if (distance === 0 || Math.abs(distance) > maxScrollDistance) return;
      scrollBy(distance);
    });
  }

  function notifyViewportListeners(): void {
    viewportListeners.forEach((listener) => listener());
  }

  return {
    measureOverflow,
    revealInput,
    notifyViewportListeners,

    attachViewport(view: Measurable | null) {
      viewport = view;
    },

    attachContent(view: Measurable | null) {
      content = view;
    },

    attachScrollView(view: ScrollView | null) {
      scrollView = view;
    },

    /** Inputs are visited in the order of registration. Returns a function that unregisters. */
    registerInput(input: TextInput) {
      inputs.push(input);
      return () => void inputs.splice(inputs.indexOf(input), 1);
    },

    focusNextInput() {
      const nextInput = inputs[inputs.findIndex((input) => input.isFocused()) + 1];
      if (nextInput) nextInput.focus();
      else Keyboard.dismiss();
    },

    subscribeToViewport(listener: () => void) {
      viewportListeners.add(listener);
      return () => void viewportListeners.delete(listener);
    },

    handleViewportResize(height: number) {
      // Reveals only a field that this resize covered, not one that the user scrolled away from.
      const focusedInput = inputs.find((input) => input.isFocused());
      if (height < viewportHeight)
        revealInput(focusedInput, viewportHeight - height + REVEAL_MARGIN);
      viewportHeight = height;
      notifyViewportListeners();
    },
  };
}

export const FormContext = createContext<ReturnType<typeof createFormController> | null>(null);
