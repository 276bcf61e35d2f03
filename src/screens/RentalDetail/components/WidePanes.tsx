import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ExportButton, type ExportFlow, ExportOptions } from '../../../components/export';
import { CompactContext, Pane, useDisplayLayout } from '../../../components/layout';
import { SectionTitle } from '../../../components/ui';
import { getNextStep } from '../../../domain/nextStep';
import { useStyles } from '../styles';
import type { RentalDetail } from '../useRentalDetailScreen';
import { DamageMapCard } from './DamageMapCard';
import { NextStepButton } from './NextStepButton';
import { StageList } from './StageList';
import { ToolTiles } from './ToolTiles';

/** Below this width, in dp at the default text size, the map and the export share one pane. */
const MIN_WIDTH_FOR_MAP_PANE = 440;

/** Below this width, each of three panes is narrower than a phone. */
const MIN_WIDTH_FOR_FULL_PANES = 1000;

interface WidePanesProps {
  header: ReactNode;
  detail: RentalDetail;
  exportFlow: ExportFlow;
}

/** The stages, the map and the export side by side. A hinge falls after the stages. */
export function WidePanes({ header, detail, exportFlow }: WidePanesProps) {
  const styles = useStyles();
  const { fold, insets, width, fontScale } = useDisplayLayout();
  const trailingWidth = fold ? width - fold.start - fold.size : width * 0.75;
  const hasMapPane = trailingWidth / fontScale >= MIN_WIDTH_FOR_MAP_PANE;
  const hasStageStep = getNextStep(detail.record).action !== 'export';
  const isCompact = !fold && hasMapPane && width / fontScale < MIN_WIDTH_FOR_FULL_PANES;

  return (
    <View style={styles.wideScreen}>
      {header}
      <CompactContext value={isCompact}>
        <View
          style={[
            styles.wideRow,
            { paddingLeft: insets.left, paddingRight: insets.right },
            isCompact && styles.compactRow,
          ]}
        >
          <View
            style={
              fold ? { width: fold.start - insets.left, marginRight: fold.size } : styles.stagePane
            }
          >
            <Pane footer={hasStageStep && <NextStepButton detail={detail} />}>
              <SectionTitle title="Inspections" />
              <StageList detail={detail} />
              <ToolTiles detail={detail} />
            </Pane>
          </View>
          {hasMapPane && (
            <Pane style={[styles.pane, !isCompact && styles.mapPane]}>
              <SectionTitle title="Damage map" />
              <DamageMapCard detail={detail} isPane hasMarkList={!isCompact} />
            </Pane>
          )}
          <Pane
            style={styles.pane}
            footer={
              <ExportButton flow={exportFlow} variant={hasStageStep ? 'secondary' : 'primary'} />
            }
          >
            {!hasMapPane && <DamageMapCard detail={detail} hasMarkList={false} />}
            <SectionTitle title="Export" />
            <ExportOptions flow={exportFlow} />
          </Pane>
        </View>
      </CompactContext>
    </View>
  );
}
