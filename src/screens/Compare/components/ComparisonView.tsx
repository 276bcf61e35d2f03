import { View } from 'react-native';

import { useDisplayLayout } from '../../../components/layout';
import { FullPhoto } from '../../../components/photo/FullPhoto';
import { useZoom, ZoomLayer, ZoomSurface } from '../../../components/photo/ZoomSurface';
import { Card, Icon, Row, Stack, Text } from '../../../components/ui';
import type { Comparison } from '../../../domain/comparison';
import { joinLabels } from '../../../domain/format';
import { STAGE_LABELS } from '../../../domain/labels';
import { getUprightSize } from '../../../domain/photoGeometry';
import { type RentalRecord, STAGE_KINDS, type StageKind } from '../../../domain/types';
import { useStyles } from '../styles';
import type { CompareMode } from '../useCompareScreen';
import { PhotoCaption } from './PhotoCaption';
import { WipeSlider } from './WipeSlider';

const DEFAULT_PHOTO_SIZE = { width: 4, height: 3 };

interface ComparisonViewProps {
  record: RentalRecord;
  comparison: Comparison;
  mode: CompareMode;
  onSwipe(step: number): void;
}

/** One pair of photos under one zoom. Without both photos, the slider has nothing to wipe. */
export function ComparisonView({ record, comparison, mode, onSwipe }: ComparisonViewProps) {
  const styles = useStyles();
  const zoom = useZoom();
  const { hasTwoPanes, fold } = useDisplayLayout();
  const isSideBySide = hasTwoPanes && fold?.posture !== 'book';
  const referencePhoto = comparison.pickup ?? comparison.return;
  const photoSize = referencePhoto ? getUprightSize(referencePhoto) : DEFAULT_PHOTO_SIZE;
  const isSlider = mode === 'slider' && comparison.pickup && comparison.return;

  const renderPhoto = (stageKind: StageKind) => {
    const photo = comparison[stageKind];
    const label = joinLabels(comparison.label, STAGE_LABELS[stageKind]);
    return photo ? (
      <View style={styles.photoArea}>
        <ZoomLayer zoom={zoom}>
          <FullPhoto photo={photo} size="large" label={label} />
        </ZoomLayer>
      </View>
    ) : (
      <Stack gap="xs" style={styles.missingPhoto}>
        <Icon name="eye-off-outline" size="large" color="textSecondary" />
        <Text color="textSecondary">Not captured</Text>
      </Stack>
    );
  };
  const renderCaption = (stageKind: StageKind) => (
    <PhotoCaption record={record} stageKind={stageKind} photo={comparison[stageKind]} />
  );

  return (
    <View style={[styles.stage, isSideBySide && styles.sideBySide]}>
      {isSlider ? (
        <Card style={styles.photoCard}>
          <WipeSlider
            surface={{ zoom, photoSize, onSwipe }}
            leading={renderPhoto('pickup')}
            trailing={renderPhoto('return')}
          />
          <Row style={[styles.caption, styles.sliderCaptions]}>
            <Stack isFlexible>{renderCaption('pickup')}</Stack>
            <Stack isFlexible style={styles.trailingCaption}>
              {renderCaption('return')}
            </Stack>
          </Row>
        </Card>
      ) : (
        STAGE_KINDS.map((stageKind) => (
          <Card key={stageKind} style={styles.photoCard}>
            <ZoomSurface zoom={zoom} photoSize={photoSize} onSwipe={onSwipe}>
              {renderPhoto(stageKind)}
            </ZoomSurface>
            <Row isSpread style={styles.caption}>
              {renderCaption(stageKind)}
            </Row>
          </Card>
        ))
      )}
    </View>
  );
}
