import { createRef } from 'react';

import { DeviceEventEmitter, ScrollView, TextInput } from 'react-native';

import { fireEvent, render, screen } from '@testing-library/react-native';

import { ScrollBody } from './ScrollBody';
import { MARGIN_BELOW_INPUT } from './useFocusedInputScroll';

const VIEWPORT_HEIGHT = 300;

/** Returns the calls of `scrollTo` after the keyboard opens for an input at `inputFrame`. */
function showKeyboard(inputFrame, offsetY = 0) {
  const ref = createRef();
  render(<ScrollBody ref={ref} />);
  const scrollView = screen.UNSAFE_getByType(ScrollView);
  fireEvent(scrollView, 'layout', {
    nativeEvent: { layout: { height: VIEWPORT_HEIGHT } },
  });
  fireEvent.scroll(scrollView, {
    nativeEvent: { contentOffset: { y: offsetY } },
  });
  ref.current.getNativeScrollRef = () => ({});
  ref.current.scrollTo = jest.fn();
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(
    inputFrame && {
      measureLayout: (_ancestor, onSuccess) =>
        onSuccess(0, inputFrame.y, 350, inputFrame.height),
    }
  );

  DeviceEventEmitter.emit('keyboardDidShow', {});

  return ref.current.scrollTo.mock.calls.flat();
}

describe('when the keyboard opens', () => {
  it('scrolls to an input below the viewport', () => {
    expect(showKeyboard({ y: 500, height: 48 })).toEqual([
      { y: 548 + MARGIN_BELOW_INPUT - VIEWPORT_HEIGHT },
    ]);
  });

  it('keeps the top of a tall input in the viewport', () => {
    expect(showKeyboard({ y: 500, height: 280 })).toEqual([{ y: 500 }]);
  });

  it('does not scroll when the input is visible', () => {
    expect(showKeyboard({ y: 500, height: 48 }, 450)).toEqual([]);
  });

  it('does not scroll without a focused input', () => {
    expect(showKeyboard(null)).toEqual([]);
  });
});
