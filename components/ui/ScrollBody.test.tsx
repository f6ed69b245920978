import { createRef } from 'react';

import { DeviceEventEmitter, ScrollView, TextInput, View } from 'react-native';

import { fireEvent, render, screen } from '@testing-library/react-native';

import { ScrollBody } from './ScrollBody';
import { TextField } from './TextField';
import { MARGIN_BELOW_INPUT } from './useFocusedInputScroll';

const VIEWPORT_HEIGHT = 300;
const INPUT_FRAME = { y: 500, height: 48 };
const INPUT_OFFSET = { y: 548 + MARGIN_BELOW_INPUT - VIEWPORT_HEIGHT };

function setViewportHeight(height) {
  fireEvent(screen.UNSAFE_getByType(ScrollView), 'layout', {
    nativeEvent: { layout: { height } },
  });
}

/** Opens the keyboard for an input at `inputFrame`, and returns the `scrollTo` mock. */
function showKeyboard(
  inputFrame,
  { offsetY = 0, height = VIEWPORT_HEIGHT } = {}
) {
  const ref = createRef();
  render(<ScrollBody ref={ref} />);
  setViewportHeight(height);
  fireEvent.scroll(screen.UNSAFE_getByType(ScrollView), {
    nativeEvent: { contentOffset: { y: offsetY } },
  });
  ref.current.scrollTo = jest.fn();
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(
    inputFrame && {
      measureLayout: (_ancestor, onSuccess) =>
        onSuccess(0, inputFrame.y, 350, inputFrame.height),
    }
  );

  DeviceEventEmitter.emit('keyboardDidShow', {});

  return ref.current.scrollTo;
}

afterEach(() => {
  DeviceEventEmitter.emit('keyboardDidHide', {});
});

describe('when the keyboard opens', () => {
  it('scrolls to an input below the viewport', () => {
    expect(showKeyboard(INPUT_FRAME)).toHaveBeenCalledWith(INPUT_OFFSET);
  });

  it('scrolls when the viewport shrinks after the event', () => {
    const scrollTo = showKeyboard(INPUT_FRAME, { height: 700 });

    setViewportHeight(VIEWPORT_HEIGHT);

    expect(scrollTo).toHaveBeenCalledWith(INPUT_OFFSET);
  });

  it('keeps the top of a tall input in the viewport', () => {
    expect(showKeyboard({ y: 500, height: 280 })).toHaveBeenCalledWith({
      y: 500,
    });
  });

  it('does not scroll when the input is visible', () => {
    expect(showKeyboard(INPUT_FRAME, { offsetY: 450 })).not.toHaveBeenCalled();
  });

  it('does not scroll without a focused input', () => {
    expect(showKeyboard(null)).not.toHaveBeenCalled();
  });
});

it('scrolls to the error of a field that receives focus without a keyboard event', () => {
  const ref = createRef();
  render(
    <ScrollBody ref={ref}>
      <TextField
        label="Reason"
        value=""
        error="Enter a reason."
      />
    </ScrollBody>
  );
  setViewportHeight(VIEWPORT_HEIGHT);
  ref.current.scrollTo = jest.fn();
  View.prototype.measureLayout.mockImplementationOnce((_ancestor, onSuccess) =>
    onSuccess(0, INPUT_FRAME.y, 350, INPUT_FRAME.height)
  );

  fireEvent(screen.getByLabelText('Reason'), 'focus');

  expect(ref.current.scrollTo).toHaveBeenCalledWith(INPUT_OFFSET);
});
