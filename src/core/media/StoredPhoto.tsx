import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { SECOND_MS } from '../../../contracts/durations';
import { DOWNLOAD_URL_LIFETIME_SECONDS } from '../../../contracts/media';
import { Icon } from '../../ui/Icon';
import { colors, radii } from '../../ui/tokens';
import { useAccount } from '../session/sessionHooks';

/** Half of the lifetime, so that a cached URL cannot expire while its image downloads. */
const URL_CACHE_DURATION_MS = (DOWNLOAD_URL_LIFETIME_SECONDS * SECOND_MS) / 2;

interface StoredPhotoProps {
  mediaKey: string;
  width: number | '100%';
  height: number | '100%';
  radius?: number;
}

/** A private photo from the media store. It is decorative: text beside it must name it. */
export function StoredPhoto({
  mediaKey,
  width,
  height,
  radius = radii.swatch,
}: StoredPhotoProps): ReactElement {
  const { mediaStore } = useAccount();
  const urlQuery = useQuery({
    queryKey: ['mediaUrl', mediaKey],
    queryFn: () => mediaStore.getUrl(mediaKey),
    staleTime: URL_CACHE_DURATION_MS,
  });
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  const url = urlQuery.data;
  const canShowImage = url !== undefined && url !== failedUrl;

  return (
    <View aria-hidden style={[styles.well, { width, height, borderRadius: radius }]}>
      {canShowImage ? (
        <Image
          source={{ uri: url }}
          resizeMode="cover"
          onError={() => setFailedUrl(url)}
          style={styles.image}
        />
      ) : (
        <Icon
          name={urlQuery.isFetching ? 'image-outline' : 'image-off-outline'}
          color={urlQuery.isFetching ? 'borderStrong' : 'textSecondary'}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  well: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.imageWell,
    overflow: 'hidden',
  },
  image: { width: '100%', height: '100%' },
});
