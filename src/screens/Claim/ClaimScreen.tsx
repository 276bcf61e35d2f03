import { ExportRunSheet, NoPhotosView } from '../../components/export';
import { Header, Screen, useDiscardGuard, useDisplayLayout } from '../../components/layout';
import { RentalLoader } from '../../components/rental/RentalLoader';
import { Button, Card, LinkRow, SectionTitle, Text } from '../../components/ui';
import { ZonePicker } from '../../components/vehicle/ZonePicker';
import { getDamageMarkDetails } from '../../domain/damageMarks';
import type { RentalRecord } from '../../domain/types';
import { type ZoneKey, ZONES } from '../../domain/zones';
import type { ScreenProps } from '../../navigation/routes';
import { ClaimAnswer } from './components/ClaimAnswer';
import { useClaimScreen } from './useClaimScreen';

const TITLE = 'Answer a claim';

export function ClaimScreen({ route }: ScreenProps<'Claim'>) {
  return (
    <RentalLoader rentalId={route.params.rentalId} title={TITLE}>
      {(record) => <ClaimView record={record} initialZone={route.params.zone} />}
    </RentalLoader>
  );
}

function ClaimView({ record, initialZone }: { record: RentalRecord; initialZone?: ZoneKey }) {
  const claim = useClaimScreen(record, initialZone);
  const discardSheet = useDiscardGuard(claim.hasUnsharedEdits);
  const { hasTwoPanes } = useDisplayLayout();
  const header = <Header title={TITLE} subtitle={record.rental.vehicleLabel} />;
  // One pane shows the picker or the answer; two panes show both.
  const isAnswerShown = hasTwoPanes || !claim.isChoosingZone;
  const isPickerShown = hasTwoPanes || claim.isChoosingZone;

  if (record.photos.length === 0) {
    return (
      <Screen header={header}>
        <NoPhotosView
          rentalId={record.rental.id}
          message="A claim is answered with your photos of the part that the company names."
        />
      </Screen>
    );
  }
  return (
    <>
      <Screen
        // Swapping the picker for the answer starts at the top again.
        key={isPickerShown ? 'picker' : 'answer'}
        header={header}
        secondary={isAnswerShown && <ClaimAnswer record={record} claim={claim} />}
        footer={
          isAnswerShown &&
          claim.photos.length > 0 && (
            <Button
              label="Share PDF and message"
              icon="share-outline"
              onPress={() => claim.run.start()}
            />
          )
        }
      >
        <SectionTitle title="Which part is the claim about?" />
        <Card>
          {isPickerShown || !claim.zone ? (
            <ZonePicker
              marks={getDamageMarkDetails(record)}
              selectedZone={claim.zone}
              onSelect={claim.selectZone}
            />
          ) : (
            <LinkRow
              icon="car-outline"
              title={ZONES[claim.zone].label}
              trailing={<Text variant="secondaryStrong">Change</Text>}
              onPress={claim.changeZone}
            />
          )}
        </Card>
      </Screen>
      <ExportRunSheet record={record} run={claim.run} />
      {discardSheet}
    </>
  );
}
