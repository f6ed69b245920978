import { createRef } from 'react';

import { EventEmitter } from 'expo';
import { useVideoPlayer } from 'expo-video';

import { NavigationContext } from '@react-navigation/native';
import { render } from '@testing-library/react-native';

import { DeviceVideoPlayer } from './DeviceVideoPlayer';

jest.mock('expo-video', () => ({
  VideoView: 'VideoView',
  useVideoPlayer: jest.fn(),
}));

function renderPlayer(props, navigation) {
  const player = Object.assign(new EventEmitter(), {
    currentTime: 3,
    play: jest.fn(),
    pause: jest.fn(),
    seekBy: jest.fn(),
  });
  useVideoPlayer.mockImplementation((_, configurePlayer) => {
    configurePlayer(player);
    return player;
  });
  render(
    <NavigationContext value={navigation}>
      <DeviceVideoPlayer
        uri="file:///clip.mp4"
        aria-label="Video"
        {...props}
      />
    </NavigationContext>
  );
  return player;
}

describe('DeviceVideoPlayer', () => {
  it.each([
    [true, 1],
    [false, 0],
  ])('with autoPlay %s, calls play %d times', (autoPlay, callCount) => {
    expect(renderPlayer({ autoPlay }).play).toHaveBeenCalledTimes(callCount);
  });

  it('calls onReady when the source loads, and not after buffering', () => {
    const onReady = jest.fn();
    const player = renderPlayer({ onReady });

    player.emit('sourceLoad', { duration: 12 });
    player.emit('statusChange', { status: 'readyToPlay' });

    expect(onReady).toHaveBeenCalledTimes(1);
  });

  it('calls onError only for the error status', () => {
    const onError = jest.fn();
    const player = renderPlayer({ onError });

    player.emit('statusChange', { status: 'loading' });
    player.emit('statusChange', { status: 'error' });

    expect(onError).toHaveBeenCalledTimes(1);
  });

  it('pauses when its screen loses focus', () => {
    const listeners = {};
    const player = renderPlayer(
      {},
      {
        addListener(eventName, listener) {
          listeners[eventName] = listener;
        },
      }
    );

    listeners.blur();

    expect(player.pause).toHaveBeenCalledTimes(1);
  });

  it('seeks to an absolute position', () => {
    const ref = createRef();
    const player = renderPlayer({ ref });

    ref.current.seekTo(10);

    expect(player.seekBy).toHaveBeenCalledWith(7);
  });
});
