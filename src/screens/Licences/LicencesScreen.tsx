import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { ScrollView } from 'react-native';

import { Header, Screen, useDisplayLayout } from '../../components/layout';
import { Card, Divider, LinkRow, SectionTitle, Sheet, Stack, Text } from '../../components/ui';
import { formatCount } from '../../domain/format';
import licences from './licences.json';
import { styles } from './styles';

type Licence = (typeof licences)[number];

export function LicencesScreen() {
  const [openLicence, setOpenLicence] = useState<Licence | null>(null);
  const { hasTwoPanes } = useDisplayLayout();
  const shownLicence = openLicence ?? licences[0];
  return (
    <>
      <Screen
        header={
          <Header
            title="Open-source licences"
            subtitle={formatCount(licences.length, 'library', 'libraries')}
          />
        }
        isScrollable={false}
        secondary={
          hasTwoPanes &&
          shownLicence && (
            <ScrollView
              key={shownLicence.name}
              tabIndex={0}
              contentContainerStyle={styles.textPane}
            >
              <SectionTitle title={shownLicence.name} />
              <Card>
                <LicenceText licence={shownLicence} />
              </Card>
            </ScrollView>
          )
        }
      >
        <FlashList
          data={licences}
          keyExtractor={({ name }) => name}
          renderItem={({ item }) => (
            <Stack gap="sm" style={styles.row}>
              <LinkRow
                title={item.name}
                subtitle={item.licence}
                onPress={() => setOpenLicence(item)}
              />
              <Divider />
            </Stack>
          )}
        />
      </Screen>
      {openLicence && !hasTwoPanes && (
        <Sheet title={openLicence.name} onClose={() => setOpenLicence(null)}>
          <LicenceText licence={openLicence} />
        </Sheet>
      )}
    </>
  );
}

function LicenceText({ licence: { text, licence } }: { licence: Licence }) {
  return <Text variant="secondary">{text || `Used under the ${licence} licence.`}</Text>;
}
