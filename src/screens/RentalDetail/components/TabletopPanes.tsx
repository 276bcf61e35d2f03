import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Pane, useDisplayLayout } from '../../../components/layout';
import { STAGE_KINDS } from '../../../domain/types';
import type { Fold } from '../../../platform/views';
import { useStyles } from '../styles';
import type { RentalDetail } from '../useRentalDetailScreen';
import { DamageMapCard } from './DamageMapCard';
import { NextStepButton } from './NextStepButton';
import { StageCard } from './StageCard';
import { BackupNotice } from './StageList';
import { ToolTiles } from './ToolTiles';

interface TabletopPanesProps {
  header: ReactNode;
  detail: RentalDetail;
  fold: Fold;
}

/** The two stages above the hinge, and the map and the actions below it. */
export function TabletopPanes({ header, detail, fold }: TabletopPanesProps) {
  const styles = useStyles();
  const { insets } = useDisplayLayout();
  const rowStyle = [styles.wideRow, { paddingLeft: insets.left, paddingRight: insets.right }];

  return (
    <View style={styles.wideScreen}>
      <View style={{ height: fold.start, marginBottom: fold.size }}>
        {header}
        <View style={rowStyle}>
          {STAGE_KINDS.map((stageKind) => (
            <Pane key={stageKind} isAtBottom={false}>
              <StageCard detail={detail} stageKind={stageKind} />
            </Pane>
          ))}
        </View>
      </View>
      <View style={rowStyle}>
        <Pane style={styles.pane}>
          <DamageMapCard detail={detail} />
        </Pane>
        <Pane style={styles.stagePane} footer={<NextStepButton detail={detail} />}>
          <BackupNotice detail={detail} />
          <ToolTiles detail={detail} hasExportTile />
        </Pane>
      </View>
    </View>
  );
}
