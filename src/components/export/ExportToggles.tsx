import { getReportPhotos } from '../../domain/exportOptions';
import { formatCount } from '../../domain/format';
import { hasCoordinates } from '../../domain/photoLocation';
import { isPaperworkSlot } from '../../domain/slots';
import { Card, Divider, Notice, ToggleRow } from '../ui';
import type { ExportFlow } from './useExportFlow';
import { useIsOnline } from './useIsOnline';

function MapToggle({ flow }: { flow: ExportFlow }) {
  const { record, options, changeOptions } = flow;
  const isOnline = useIsOnline();
  const hasLocation =
    options.isLocationIncluded && getReportPhotos(record, options).some(hasCoordinates);
  const isOn = hasLocation && options.isMapIncluded;
  return (
    <>
      <Divider />
      <ToggleRow
        title="Include map"
        subtitle={
          hasLocation
            ? 'Shares the area and your IP address with Mapbox'
            : 'A map needs the photos’ location'
        }
        isOn={isOn}
        isDisabled={!hasLocation}
        onChange={(isMapIncluded) => changeOptions({ isMapIncluded })}
      />
      {isOn && !isOnline && (
        <Notice
          tone="warning"
          icon="cloud-offline"
          message="You’re offline. The report will list the coordinates without a map."
        />
      )}
    </>
  );
}

/** Each toggle after the first appears only when it has something to decide. */
export function ExportToggles({ flow }: { flow: ExportFlow }) {
  const { record, kind, options, hasMapProvider, changeOptions } = flow;
  const paperworkCount = record.photos.filter(
    ({ slotKey, filePath }) => isPaperworkSlot(slotKey) && filePath !== null,
  ).length;
  const locatedImportCount = getReportPhotos(record, options).filter(
    ({ hasEmbeddedLocation }) => hasEmbeddedLocation,
  ).length;

  return (
    <Card>
      <ToggleRow
        title="Include location"
        subtitle="Where each photo was taken"
        isOn={options.isLocationIncluded}
        onChange={(isLocationIncluded) => changeOptions({ isLocationIncluded })}
      />
      {kind === 'fullPackage' && !options.isLocationIncluded && locatedImportCount > 0 && (
        <>
          <Divider />
          <ToggleRow
            title="Include imports that hold a location"
            subtitle={`It can’t be removed from ${formatCount(locatedImportCount, 'imported original')} without changing the fingerprint`}
            isOn={options.isEmbeddedLocationIncluded}
            onChange={(isEmbeddedLocationIncluded) => changeOptions({ isEmbeddedLocationIncluded })}
          />
        </>
      )}
      {hasMapProvider && <MapToggle flow={flow} />}
      {paperworkCount > 0 && (
        <>
          <Divider />
          <ToggleRow
            title="Include paperwork"
            subtitle={`${formatCount(paperworkCount, 'photo')} that may show your address or card number`}
            isOn={options.isPaperworkIncluded}
            onChange={(isPaperworkIncluded) => changeOptions({ isPaperworkIncluded })}
          />
        </>
      )}
    </Card>
  );
}
