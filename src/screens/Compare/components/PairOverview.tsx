import { View } from 'react-native';

import { useDisplayLayout, useMeasuredSize } from '../../../components/layout';
import { PhotoImage } from '../../../components/photo/PhotoImage';
import { PagedItems, Row, Text, Touchable } from '../../../components/ui';
import { joinLabels } from '../../../domain/format';
import { STAGE_LABELS } from '../../../domain/labels';
import { type Photo, STAGE_KINDS, type StageKind } from '../../../domain/types';
import { useStyles } from '../styles';
import type { CompareState } from '../useCompareScreen';

const MIN_TILE_WIDTH = 140;
/** Every slot and a few damage marks. */
const PAIR_PAGE_SIZE = 36;

export function PairOverview({ state }: { state: CompareState }) {
  const styles = useStyles();
  const { fontScale } = useDisplayLayout();
  const { size, onLayout } = useMeasuredSize();
  const columnCount = Math.max(1, Math.floor(size.width / (MIN_TILE_WIDTH * fontScale)));

  return (
    <View onLayout={onLayout} style={styles.overview}>
      <PagedItems items={state.comparisons} pageSize={PAIR_PAGE_SIZE}>
        {(comparison, index) => (
          <Touchable
            key={comparison.id}
            aria-label={joinLabels(
              comparison.label,
              ...STAGE_KINDS.map(
                (kind) => !comparison[kind] && `${STAGE_LABELS[kind]} not captured`,
              ),
            )}
            onPress={() => state.selectIndex(index)}
            style={[
              styles.overviewTile,
              { width: Math.floor(size.width / columnCount) },
              index === state.index && styles.selectedTile,
            ]}
          >
            <Row gap="xs">
              {STAGE_KINDS.map((stageKind) => (
                <PairThumbnail
                  key={stageKind}
                  stageKind={stageKind}
                  photo={comparison[stageKind]}
                />
              ))}
            </Row>
            <Text variant="captionStrong" numberOfLines={2}>
              {comparison.label}
            </Text>
          </Touchable>
        )}
      </PagedItems>
    </View>
  );
}

function PairThumbnail({ stageKind, photo }: { stageKind: StageKind; photo: Photo | undefined }) {
  const styles = useStyles();
  return photo ? (
    <PhotoImage
      photo={photo}
      size="thumbnail"
      label={STAGE_LABELS[stageKind]}
      style={styles.overviewThumbnail}
    />
  ) : (
    <View style={[styles.missingPhoto, styles.overviewThumbnail]}>
      <Text variant="caption" color="textSecondary" numberOfLines={2} isCentered>
        Not captured
      </Text>
    </View>
  );
}
