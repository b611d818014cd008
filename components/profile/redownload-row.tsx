import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DownloadFailureNotice } from '@/components/media/download-failure-notice';
import { DownloadProgress } from '@/components/media/download-progress';
import { ActionRow } from '@/components/ui/action-row';
import { Button } from '@/components/ui/button';
import { ConfirmationSheet } from '@/components/ui/confirmation-sheet';
import { ListRow } from '@/components/ui/list-row';
import { SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { usePackDownload } from '@/hooks/use-pack-download';
import { formatMegabytes } from '@/lib/format';
import type { MediaAsset } from '@/lib/media/schema';
import { sumClipBytes } from '@/lib/media/sizes';

function describePack(assets: MediaAsset[], wasJustChecked: boolean): string {
  const unavailableCount = assets.filter((asset) => asset.status !== 'ready').length;
  if (unavailableCount === assets.length) return 'None yet';
  if (unavailableCount > 0) return `${unavailableCount} missing`;
  if (wasJustChecked) return 'Up to date';
  return formatMegabytes(sumClipBytes(assets));
}

export function RedownloadRow(): ReactNode {
  const { media, status, startDownload } = usePackDownload();
  const [isConfirming, setIsConfirming] = useState(false);
  useAnnouncement(status === 'finished' ? 'Your videos are up to date' : null);

  if (status === 'downloading') {
    return (
      <View style={styles.progress}>
        <ListRow label="Re-downloading videos" />
        <DownloadProgress receivedBytes={media.receivedBytes} totalBytes={media.totalBytes} />
      </View>
    );
  }
  return (
    <>
      <ActionRow
        label="Re-download videos"
        value={describePack(media.assets, status === 'finished')}
        onPress={() => setIsConfirming(true)}
      />
      {status === 'failed' && media.failure && (
        <>
          <DownloadFailureNotice failure={media.failure} />
          <Button variant="plain" icon="refresh" label="Retry" onPress={startDownload} />
        </>
      )}
      {isConfirming && (
        <ConfirmationSheet
          title="Re-download videos?"
          message="Unfurl checks every video and fetches those that are missing, damaged or changed. Your progress and settings are kept."
          confirmLabel="Re-download"
          onConfirm={startDownload}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  progress: { paddingBottom: SPACING.md },
});
