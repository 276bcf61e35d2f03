import { ScrollView, View } from 'react-native';

import { Header, Screen, useDisplayLayout } from '../../components/layout';
import { RentalLoader } from '../../components/rental/RentalLoader';
import { IconButton, MessageView, Sheet } from '../../components/ui';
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
  const { isWide, fold } = useDisplayLayout();
  const { comparison, comparisons, index } = state;

  if (!comparison) {
    return (
      <Screen header={<Header title="Compare" subtitle={record.rental.vehicleLabel} />}>
        <MessageView
          icon="git-compare-outline"
          title="Nothing to compare yet"
          message="Take the pickup photos first. At return, each one is paired with the same view."
        />
      </Screen>
    );
  }

  const overview = <PairOverview state={state} />;
  const overviewButton = (
    <IconButton
      icon="grid-outline"
      label="All pairs"
      onPress={() => state.setIsOverviewOpen(true)}
    />
  );

  return (
    <>
      <Screen
        header={
          <Header
            title="Compare"
            subtitle={joinLabels(comparison.label, `${index + 1} of ${comparisons.length}`)}
            action={!isWide && overviewButton}
          />
        }
        isScrollable={false}
        secondary={fold && overview}
        footer={<CompareControls state={state} />}
      >
        <ComparisonView
          key={comparison.id}
          record={record}
          comparison={comparison}
          mode={state.mode}
          onSwipe={state.moveBy}
        />
        {isWide && !fold && (
          <View style={styles.overviewPane}>
            <ScrollView contentContainerStyle={styles.overviewContent}>{overview}</ScrollView>
          </View>
        )}
      </Screen>
      {state.isOverviewOpen && (
        <Sheet title="All pairs" onClose={() => state.setIsOverviewOpen(false)}>
          {overview}
        </Sheet>
      )}
    </>
  );
}
