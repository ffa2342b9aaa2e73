import { EventEmitter } from 'expo';
import { useMemo } from 'react';
import { View } from 'react-native';

/** expo-video reads its native module at import, and jest-expo has no mock of it. */
export const fakeExpoVideo = {
  useVideoPlayer: (source) => useMemo(() => Object.assign(new EventEmitter(), { source }), [source]),
  VideoView: (props) => <View {...props} />,
};
