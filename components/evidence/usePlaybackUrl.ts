import { useEffect, useState } from 'react';

import { useSession } from '@/contexts/sessionContext';
import { PLAYBACK_URL_LIFETIME_S } from '@/domain/commands/getPlaybackUrl';
import { SECOND_MS } from '@/domain/time/durations';
import { useIsConnected } from '@/hooks/useIsConnected';
import { type CommandResponse, sendCommand } from '@/lib/session/sendCommand';

type PlaybackFailure = 'offline' | 'error' | 'not_configured';

type PlaybackState =
  | { status: 'loading' }
  | { status: 'ready'; url: string; expiresAtMs: number }
  | { status: PlaybackFailure };

interface Playback {
  state: PlaybackState;
  reloadUrl: () => void;
  /** Replaces an expired URL, and otherwise moves to a failure state. */
  reportPlayerError: () => void;
}

function toPlaybackState(
  response: CommandResponse<'getPlaybackUrl'>,
  requestedAtMs: number
): PlaybackState {
  if (response.ok) {
    return {
      status: 'ready',
      url: response.url,
      expiresAtMs: requestedAtMs + PLAYBACK_URL_LIFETIME_S * SECOND_MS,
    };
  }
  if (response.code === 'storage_not_configured') {
    return { status: 'not_configured' };
  }
  return { status: response.code === 'offline' ? 'offline' : 'error' };
}

/** Requests a short-lived URL for an uploaded video, and again when signal returns. */
export function usePlaybackUrl(videoId: string): Playback {
  const { services } = useSession();
  const isConnected = useIsConnected();
  const [state, setState] = useState<PlaybackState>({ status: 'loading' });
  const isLoading = state.status === 'loading';
  if (state.status === 'offline' && isConnected) {
    setState({ status: 'loading' });
  }

  useEffect(() => {
    if (!isLoading) return undefined;
    let isCurrent = true;
    const requestedAtMs = services.clock.getNow().getTime();
    void sendCommand(services, 'getPlaybackUrl', { video_id: videoId }).then(
      (response) => {
        if (isCurrent) setState(toPlaybackState(response, requestedAtMs));
      }
    );
    return () => {
      isCurrent = false;
    };
  }, [isLoading, services, videoId]);

  return {
    state,
    reloadUrl: () => setState({ status: 'loading' }),
    reportPlayerError() {
      const hasExpired =
        state.status === 'ready' &&
        services.clock.getNow().getTime() >= state.expiresAtMs;
      if (hasExpired) setState({ status: 'loading' });
      else setState({ status: isConnected ? 'error' : 'offline' });
    },
  };
}
