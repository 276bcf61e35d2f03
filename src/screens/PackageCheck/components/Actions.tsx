import { Button, ErrorNotice } from '../../../components/ui';
import type { PackageCheckModel } from '../usePackageCheckScreen';

interface ActionProps {
  model: PackageCheckModel;
}

export function Footer({ model }: ActionProps) {
  return (
    <>
      <ErrorNotice error={model.actionError} />
      <PrimaryAction model={model} />
    </>
  );
}

export function ChooseFileButton({
  model,
  variant,
}: ActionProps & { variant: 'primary' | 'secondary' }) {
  return (
    <Button
      variant={variant}
      icon="folder-open-outline"
      label={model.state.status === 'intro' ? 'Choose a ZIP' : 'Choose another ZIP'}
      isBusy={model.isPicking}
      isDisabled={model.isRestoring}
      onPress={model.chooseFile}
    />
  );
}

function PrimaryAction({ model }: ActionProps) {
  const { state, isPicking, isRestoring } = model;
  switch (state.status) {
    case 'error':
      return <Button label="Try again" isDisabled={isPicking} onPress={model.retryCheck} />;
    case 'passed':
      return (
        <Button
          icon="download-outline"
          label={isRestoring ? 'Restoring…' : 'Restore this rental'}
          isBusy={isRestoring}
          isDisabled={isPicking}
          onPress={model.restoreRental}
        />
      );
    case 'onPhone':
    case 'restored':
      return (
        <Button label="Open rental" onPress={() => model.openRental(state.summary.rentalId)} />
      );
    default:
      return <ChooseFileButton model={model} variant="primary" />;
  }
}
