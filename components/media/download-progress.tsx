import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { formatMegabytes } from '@/lib/format';
import { getPercent } from '@/lib/media/sizes';

type Props = { receivedBytes: number; totalBytes: number };

export function DownloadProgress({ receivedBytes, totalBytes }: Props): ReactNode {
  const isSizeKnown = totalBytes > 0;
  const fraction = isSizeKnown ? receivedBytes / totalBytes : 0;
  const percent = isSizeKnown ? getPercent(receivedBytes, totalBytes) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Download"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.container}
    >
      <ProgressBar fraction={fraction} />
      <View style={styles.labels}>
        <Text color="foregroundSecondary" style={styles.size}>
          {isSizeKnown
            ? `${formatMegabytes(receivedBytes)} of ${formatMegabytes(totalBytes)}`
            : 'Connecting…'}
        </Text>
        <Text variant="label">{percent}%</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  labels: { flexDirection: 'row', gap: SPACING.sm },
  size: { flex: 1 },
});
