import { formatNumber } from '../../domain/format';
import { useGetEntitlementQuery } from '../../redux/endpoints/purchases';
import { Button, type ButtonProps, Text } from '../ui';
import type { ExportFlow } from './useExportFlow';

const EXPORT_LABELS = { fullPackage: 'Export and share', pdfPreview: 'Export preview' };

function describeUnlock(packCredits: number): string {
  if (packCredits === 0) {
    return 'Unlock this rental once. Later exports are free.';
  }
  const credit =
    packCredits === 1 ? 'your 1 credit' : `1 of your ${formatNumber(packCredits)} credits`;
  return `Uses ${credit}. Later exports are free.`;
}

interface ExportButtonProps extends Pick<ButtonProps, 'variant'> {
  flow: ExportFlow;
}

export function ExportButton({ flow, variant }: ExportButtonProps) {
  const { record, kind, isUnlockRequired, submit } = flow;
  const { data: entitlement } = useGetEntitlementQuery();
  const hasPhotos = record.photos.length > 0;
  const unlockCaption = isUnlockRequired && describeUnlock(entitlement?.packCredits ?? 0);
  const caption = hasPhotos ? unlockCaption : 'Take a photo first, then export it.';
  return (
    <>
      {caption && (
        <Text variant="caption" color="textSecondary" isCentered>
          {caption}
        </Text>
      )}
      <Button
        label={isUnlockRequired ? 'Unlock and export' : EXPORT_LABELS[kind]}
        icon={isUnlockRequired ? 'lock-open-outline' : 'share-outline'}
        variant={variant}
        isDisabled={!hasPhotos}
        onPress={submit}
      />
    </>
  );
}
