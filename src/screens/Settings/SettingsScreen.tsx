import { useState } from 'react';
import { Header, Screen } from '../../components/layout';
import { usePlatform } from '../../components/PlatformContext';
import { Card, Divider, LinkRow, SectionTitle, Text } from '../../components/ui';
import { DISCLAIMER } from '../../domain/labels';
import type { ScreenProps } from '../../navigation/routes';
import { EvidenceSection } from './components/EvidenceSection';
import { ExportRentalSheet } from './components/ExportRentalSheet';
import { PreferenceSection } from './components/PreferenceSection';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { appVersion } = usePlatform();
  const [isChoosingRental, setIsChoosingRental] = useState(false);

  const openExport = (rentalId: string) => {
    setIsChoosingRental(false);
    navigation.navigate('Export', { rentalId });
  };

  return (
    <>
      <Screen
        header={<Header title="Settings" />}
        secondary={
          <>
            <SectionTitle title="About" />
            <Card>
              <LinkRow
                icon="hand-left-outline"
                title="Privacy"
                subtitle="What leaves this phone, and when"
                onPress={() => navigation.navigate('Privacy')}
              />
              <Divider />
              <LinkRow
                icon="code-slash-outline"
                title="Open-source licences"
                onPress={() => navigation.navigate('Licences')}
              />
              <Divider />
              <Text variant="secondary" color="textSecondary">
                {DISCLAIMER}
              </Text>
            </Card>
            <Text variant="caption" color="textSecondary" isCentered>
              {`Scuffproof ${appVersion}`}
            </Text>
          </>
        }
      >
        <PreferenceSection />
        <EvidenceSection
          onExport={() => setIsChoosingRental(true)}
          onCheckPackage={() => navigation.navigate('PackageCheck')}
        />
      </Screen>
      {isChoosingRental && (
        <ExportRentalSheet onSelect={openExport} onClose={() => setIsChoosingRental(false)} />
      )}
    </>
  );
}
