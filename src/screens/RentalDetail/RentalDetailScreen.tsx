import { memo } from 'react';

import { ExportSheets, useExportFlow } from '../../components/export';
import { Header, Screen, useDisplayLayout } from '../../components/layout';
import { RentalLoader } from '../../components/rental/RentalLoader';
import { IconButton } from '../../components/ui';
import { joinLabels } from '../../domain/format';
import type { RentalRecord } from '../../domain/types';
import type { ScreenProps } from '../../navigation/routes';
import { DamageMapCard } from './components/DamageMapCard';
import { DetailSheets } from './components/DetailSheets';
import { NextStepButton } from './components/NextStepButton';
import { StageList } from './components/StageList';
import { TabletopPanes } from './components/TabletopPanes';
import { ToolTiles } from './components/ToolTiles';
import { WidePanes } from './components/WidePanes';
import { useRentalDetailScreen } from './useRentalDetailScreen';

type RentalDetailProps = ScreenProps<'RentalDetail'>;

export function RentalDetailScreen(props: RentalDetailProps) {
  return (
    <RentalLoader rentalId={props.route.params.rentalId} title="Rental">
      {(record) => <MemoizedDetailView record={record} {...props} />}
    </RentalLoader>
  );
}

function RentalDetailView({ record, ...props }: RentalDetailProps & { record: RentalRecord }) {
  const detail = useRentalDetailScreen(record, props);
  const exportFlow = useExportFlow(record);
  const { isWide, fold } = useDisplayLayout();
  const { vehicleLabel, plate, pickupPlace, company } = record.rental;

  const header = (
    <Header
      title={vehicleLabel}
      subtitle={joinLabels(plate, pickupPlace ?? company)}
      action={
        <IconButton
          icon="ellipsis-horizontal"
          label="More options"
          onPress={() => detail.openSheet({ kind: 'menu' })}
        />
      }
    />
  );

  function renderPanes() {
    if (fold?.posture === 'tabletop') {
      return <TabletopPanes header={header} detail={detail} fold={fold} />;
    }
    if (isWide) {
      return <WidePanes header={header} detail={detail} exportFlow={exportFlow} />;
    }
    return (
      <Screen
        header={header}
        secondary={
          <>
            <ToolTiles detail={detail} hasExportTile />
            <DamageMapCard detail={detail} />
          </>
        }
        footer={<NextStepButton detail={detail} />}
      >
        <StageList detail={detail} />
      </Screen>
    );
  }

  return (
    <>
      {renderPanes()}
      <DetailSheets detail={detail} />
      <ExportSheets flow={exportFlow} />
    </>
  );
}

// The screen stays mounted beneath Capture, where every shot changes the query's status.
const MemoizedDetailView = memo(RentalDetailView);
