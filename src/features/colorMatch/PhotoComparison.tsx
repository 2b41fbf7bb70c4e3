import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Shade } from '../../../contracts/catalog';
import { StoredPhoto } from '../../core/media/StoredPhoto';
import { Column, Row } from '../../ui/Stack';
import { Thumbnail } from '../../ui/Thumbnail';
import { radii } from '../../ui/tokens';
import { PhotoLabel } from './PhotoLabel';

const HEIGHT = 190;

interface PhotoComparisonProps {
  photoKey: string;
  shade: Shade;
}

export function PhotoComparison({ photoKey, shade }: PhotoComparisonProps): ReactElement {
  return (
    <Row style={styles.comparison}>
      <Column isFlexible>
        <StoredPhoto mediaKey={photoKey} width="100%" height={HEIGHT} radius={0} />
        <View style={styles.label}>
          <PhotoLabel label="Your photo" />
        </View>
      </Column>
      <Column isFlexible>
        <Thumbnail url={shade.swatchUrl} width="100%" height={HEIGHT} radius={0} />
        <View style={[styles.label, styles.swatchLabel]}>
          <PhotoLabel label={shade.name} />
        </View>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  comparison: { gap: 3, borderRadius: radii.panel, overflow: 'hidden' },
  label: { position: 'absolute', left: 10, right: 10, bottom: 10, alignItems: 'flex-start' },
  swatchLabel: { alignItems: 'flex-end' },
});
