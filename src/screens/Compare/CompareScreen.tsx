import { ScrollView, View } from 'react-native';

import { Header, Screen, useDisplayLayout } from '../../components/layout';
import { RentalLoader } from '../../components/rental/RentalLoader';
import { StartPickupButton } from '../../components/rental/StartPickupButton';
import { IconButton, MessageView, Row, Sheet } from '../../components/ui';
import { joinLabels } from '../../domain/format';
import type { RentalRecord } from '../../domain/types';
import type { ScreenProps } from '../../navigation/routes';
import { CompareControls } from './components/CompareControls';
import { ComparisonView } from './components/ComparisonView';
import { PairOverview } from './components/PairOverview';
import { useStyles } from './styles';
import { useCompareScreen } from './useCompareScreen';

export function CompareScreen({ route }: ScreenProps<'Compare'>) {
  return (
    <RentalLoader rentalId={route.params.rentalId} title="Compare">
      {(record) => <CompareView record={record} />}
    </RentalLoader>
  );
}

function CompareView({ record }: { record: RentalRecord }) {
  const styles = useStyles();
  const state = useCompareScreen(record);
  const { isWide, isShort, isTextLarge, fold } = useDisplayLayout();
  const { comparison, comparisons, index } = state;

  if (!comparison) {
    return (
      <Screen header={<Header title="Compare" subtitle={record.rental.vehicleLabel} />}>
        <MessageView
          icon="git-compare-outline"
          title="Nothing to compare yet"
          message="Take the pickup photos first. At return, each one is paired with the same view."
        >
          {record.stages.pickup.status === 'notStarted' && (
            <StartPickupButton rentalId={record.rental.id} />
          )}
        </MessageView>
      </Screen>
    );
  }

  const overview = <PairOverview state={state} />;
  const overviewScroll = (
    <ScrollView contentContainerStyle={styles.overviewContent}>{overview}</ScrollView>
  );
  const controls = <CompareControls state={state} />;
  // In landscape, a phone gives the footer's height to the photos.
  const hasFooter = isWide || !isShort || isTextLarge;
  const headerActions = (
    <Row>
      {!hasFooter && <View style={styles.headerControls}>{controls}</View>}
      <IconButton
        icon="grid-outline"
        label="All pairs"
        onPress={() => state.setIsOverviewOpen(true)}
      />
    </Row>
  );

  return (
    <>
      <Screen
        header={
          <Header
            title="Compare"
            subtitle={joinLabels(comparison.label, `${index + 1} of ${comparisons.length}`)}
            action={!isWide && headerActions}
          />
        }
        isScrollable={false}
        secondary={fold && overviewScroll}
        footer={hasFooter && controls}
      >
        <ComparisonView
          key={comparison.id}
          record={record}
          comparison={comparison}
          mode={state.mode}
          onSwipe={state.moveBy}
        />
        {isWide && !fold && <View style={styles.overviewPane}>{overviewScroll}</View>}
      </Screen>
      {state.isOverviewOpen && (
        <Sheet title="All pairs" onClose={() => state.setIsOverviewOpen(false)}>
          {overview}
        </Sheet>
      )}
    </>
  );
}
