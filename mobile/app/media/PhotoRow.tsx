import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '@/app/components/ListRow';
import { spacing } from '@/constants/layout';

import { PhotoThumbnail } from './PhotoThumbnail';
import type { PhotoSource } from './usePhotoUri';

interface PhotoRowProps {
  source: PhotoSource | undefined;
  photoLabel: string;
  title: string;
  details: (string | null)[];
  /** A `StatusPill`. */
  status: ReactNode;
}

/** A thumbnail beside a title, details and a status. */
export function PhotoRow({ source, photoLabel, title, details, status }: PhotoRowProps): ReactElement {
  return (
    <View style={styles.row}>
      {source && <PhotoThumbnail source={source} label={photoLabel} />}
      <View style={styles.content}>
        <ListRow title={title} details={details} />
        <View style={styles.status}>{status}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  content: { flex: 1, gap: spacing.xs },
  status: { alignItems: 'flex-start' },
});
