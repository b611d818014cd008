import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DownloadProgress } from '@/components/media/download-progress';
import { Poster } from '@/components/media/poster';
import { Text } from '@/components/ui/text';
import { RADII, SPACING } from '@/constants/theme';

type Props = { receivedBytes: number; totalBytes: number };

export function SetupDownload(props: Props): ReactNode {
  return (
    <>
      <Poster posterKey="childs_pose" shape="custom" style={styles.poster} />
      <View style={styles.heading}>
        <Text role="heading" variant="screenTitle" isCentered>
          Rolling out your mat
        </Text>
        <Text color="foregroundSecondary" isCentered>
          One download, then every session works offline.
        </Text>
      </View>
      <DownloadProgress {...props} />
    </>
  );
}

const styles = StyleSheet.create({
  poster: { flexGrow: 1, minHeight: 110, maxHeight: 270, borderRadius: RADII.media },
  heading: { gap: SPACING.xs, marginVertical: SPACING.xs },
});
