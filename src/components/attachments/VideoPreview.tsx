import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { THEMES } from '@/constants/theme';
import { useBottomInset } from '@/hooks/useBottomInset';
import { UnreadableFileState } from './UnreadableFileState';

/** `uri` is a local file: a player that streamed from the server could bypass the key pin. */
export function VideoPreview({ uri, label }: { uri: string; label: string }): ReactElement {
  const bottomInset = useBottomInset();
  const player = useVideoPlayer(uri, (newPlayer) => newPlayer.play());
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  if (status === 'error') return <UnreadableFileState kind="video" />;

  return (
    <View style={[styles.frame, { paddingBottom: bottomInset }]}>
      <VideoView
        testID="video"
        // Only React Native's own components translate `aria-label`.
        accessibilityLabel={label}
        player={player}
        contentFit="contain"
        style={styles.video}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The system's playback controls are drawn for a dark background.
  frame: { flex: 1, backgroundColor: THEMES.dark.colors.background },
  video: { width: '100%', height: '100%' },
});
