import { Header, Screen } from '../../components/layout';
import { usePlatform } from '../../components/PlatformContext';
import { Card, ListRow, SectionTitle, Text } from '../../components/ui';

export function PrivacyScreen() {
  const { timestampClient, mapImageProvider } = usePlatform();
  return (
    <Screen
      header={<Header title="Privacy" />}
      secondary={
        <>
          <SectionTitle title="What leaves this phone" />
          <Card>
            <ListRow icon="shield-checkmark-outline" title="When you request a timestamp" />
            <Text variant="secondary" color="textSecondary">
              {`One fingerprint of the photos and a random number go to ${timestampClient.authority}, which also sees your IP address. No photo can be made from a fingerprint. If you’re offline, it is sent once you’re back online.`}
            </Text>
          </Card>
          {mapImageProvider && (
            <Card>
              <ListRow icon="map-outline" title="When you export with a map" />
              <Text variant="secondary" color="textSecondary">
                The coordinates of your photos go to Mapbox, which also sees your IP address. The
                map uses OpenStreetMap data.
              </Text>
            </Card>
          )}
          <Card>
            <ListRow icon="card-outline" title="For purchases" />
            <Text variant="secondary" color="textSecondary">
              Your phone’s app store is asked for prices, for purchases and, whenever you open
              Scuffproof, for any purchase that didn’t finish. It learns nothing about your rentals.
            </Text>
          </Card>
          <Card>
            <ListRow icon="share-outline" title="When you share an export" />
            <Text variant="secondary" color="textSecondary">
              The files go to the app or person you choose. You decide whether they include location
              and paperwork.
            </Text>
          </Card>
        </>
      }
    >
      <SectionTitle title="What stays on this phone" />
      <Card>
        <ListRow
          icon="images-outline"
          title="Photos, notes and locations"
          subtitle="Kept inside the app, not in your photo library. Locations come from the phone’s own location service."
        />
        <ListRow
          icon="person-outline"
          title="No account"
          subtitle="Scuffproof has no server, adverts or tracking"
        />
        <ListRow
          icon="cloud-offline-outline"
          title="No cloud backup"
          subtitle="Deleting the app deletes your rentals. Android’s phone-to-phone transfer can copy them."
        />
      </Card>
    </Screen>
  );
}
