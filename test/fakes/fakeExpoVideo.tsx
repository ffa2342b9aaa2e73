import { View } from 'react-native';

/** expo-video reads its native module at import, and jest-expo has no mock of it. */
export const fakeExpoVideo = {
  useVideoPlayer: (source) => ({ source }),
  VideoView: (props) => <View {...props} />,
};
