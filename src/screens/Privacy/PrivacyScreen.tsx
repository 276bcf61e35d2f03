import { Header, Screen } from '../../components/layout';
import { usePlatform } from '../../components/PlatformContext';
import { Card, type IconName, ListRow, SectionTitle, Stack, Text } from '../../components/ui';

export function PrivacyScreen() {
  const { timestampClient, mapImageProvider } = usePlatform();
  return (
    <Screen
      header={<Header title="Privacy" />}
      secondary={
        <>
          <SectionTitle title="What leaves this phone" />
          <TopicCard icon="shield-checkmark-outline" title="When you request a timestamp">
            {`One fingerprint of the photos and a random number go to ${timestampClient.authority}, which also sees your IP address. No photo can be made from a fingerprint. If you’re offline, it is sent once you’re back online.`}
          </TopicCard>
          {mapImageProvider && (
            <TopicCard icon="map-outline" title="When you export with a map">
              The coordinates of your photos go to Mapbox, which also sees your IP address. The map
              uses OpenStreetMap data.
            </TopicCard>
          )}
          <TopicCard icon="card-outline" title="For purchases">
            Your phone’s app store is asked for prices, for purchases and, whenever you open
            Scuffproof, for any purchase that didn’t finish. It learns nothing about your rentals.
          </TopicCard>
          <TopicCard icon="share-outline" title="When you share an export">
            The files go to the app or person you choose. You decide whether they include location
            and paperwork.
          </TopicCard>
        </>
      }
    >
      <SectionTitle title="What stays on this phone" />
      <TopicCard icon="images-outline" title="Photos, notes and locations">
        Kept inside the app, not in your photo library. Locations come from the phone’s own location
        service.
      </TopicCard>
      <TopicCard icon="person-outline" title="No account">
        Scuffproof has no server, adverts or tracking.
      </TopicCard>
      <TopicCard icon="cloud-offline-outline" title="No cloud backup">
        Deleting the app deletes your rentals. Android’s phone-to-phone transfer can copy them.
      </TopicCard>
    </Screen>
  );
}

function TopicCard({ icon, title, children }: { icon: IconName; title: string; children: string }) {
  return (
    <Card>
      <Stack gap="xs">
        <ListRow icon={icon} title={title} />
        <Text variant="secondary" color="textSecondary">
          {children}
        </Text>
      </Stack>
    </Card>
  );
}
