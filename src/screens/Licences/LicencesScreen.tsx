import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';

import { Header, Screen } from '../../components/layout';
import { Divider, LinkRow, Sheet, Stack, Text } from '../../components/ui';
import { formatCount } from '../../domain/format';
import licences from './licences.json';
import { styles } from './styles';

type Licence = (typeof licences)[number];

export function LicencesScreen() {
  const [openLicence, setOpenLicence] = useState<Licence | null>(null);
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
      {openLicence && (
        <Sheet title={openLicence.name} onClose={() => setOpenLicence(null)}>
          <Text variant="secondary">
            {openLicence.text || `Used under the ${openLicence.licence} licence.`}
          </Text>
        </Sheet>
      )}
    </>
  );
}
