import { usePlatform } from '../../../components/PlatformContext';
import {
  Card,
  Divider,
  ErrorNotice,
  QueryState,
  SectionTitle,
  ToggleRow,
} from '../../../components/ui';
import { useGetSettingsQuery, useUpdateSettingsMutation } from '../../../redux/endpoints/settings';

export function PreferenceSection() {
  const { mapImageProvider } = usePlatform();
  const [updateSettings, mutation] = useUpdateSettingsMutation();
  return (
    <>
      <SectionTitle title="Photos and reports" />
      <QueryState query={useGetSettingsQuery()}>
        {(settings) => (
          <Card>
            <ToggleRow
              title="Record location"
              subtitle="Saved with each photo. Shared only in exports that include it."
              isOn={settings.isLocationEnabled}
              onChange={(isLocationEnabled) => updateSettings({ isLocationEnabled })}
            />
            <Divider />
            <ToggleRow
              title="Suggest a timestamp"
              subtitle="If you request one, a fingerprint and your IP address reach the timestamp service."
              isOn={settings.isTimestampDefault}
              onChange={(isTimestampDefault) => updateSettings({ isTimestampDefault })}
            />
            {mapImageProvider && (
              <>
                <Divider />
                <ToggleRow
                  title="Load a map for reports"
                  subtitle="Shares where the photos were taken, and your IP address, with Mapbox."
                  isOn={settings.isMapEnabled}
                  onChange={(isMapEnabled) => updateSettings({ isMapEnabled })}
                />
              </>
            )}
            <ErrorNotice error={mutation.error} />
          </Card>
        )}
      </QueryState>
    </>
  );
}
