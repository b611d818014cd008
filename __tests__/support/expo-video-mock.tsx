import { useState } from 'react';
import { View } from 'react-native';

type StatusListener = (event: { status: string }) => void;

export class MockVideoPlayer {
  playing = false;
  currentTime = 0;
  private readonly listeners = new Set<StatusListener>();

  constructor(readonly uri: string) {}

  play() {
    this.playing = true;
  }

  pause() {
    this.playing = false;
  }

  addListener(_eventName: 'statusChange', listener: StatusListener) {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  emitStatus(status: string) {
    this.listeners.forEach((listener) => listener({ status }));
  }
}

export function useVideoPlayer(uri: string, configure: (player: MockVideoPlayer) => void) {
  const [player] = useState(() => {
    const newPlayer = new MockVideoPlayer(uri);
    configure(newPlayer);
    return newPlayer;
  });
  return player;
}

export function VideoView(props: object) {
  return <View testID="video" {...props} />;
}
