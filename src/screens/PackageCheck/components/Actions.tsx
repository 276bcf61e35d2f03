import { Button, ErrorNotice } from '../../../components/ui';
import type { PackageCheckModel } from '../usePackageCheckScreen';

export function Actions({ model }: { model: PackageCheckModel }) {
  const { state, isPicking, isRestoring } = model;
  const nextStep = renderNextStep(model);
  return (
    <>
      <ErrorNotice error={model.actionError} />
      {nextStep}
      <Button
        variant={nextStep ? 'plain' : 'primary'}
        icon={nextStep ? undefined : 'folder-open-outline'}
        label={state.status === 'intro' ? 'Choose a ZIP' : 'Choose another ZIP'}
        isBusy={isPicking}
        isDisabled={isRestoring}
        onPress={model.chooseFile}
      />
    </>
  );
}

/** Null where the only way on is to choose a file. */
function renderNextStep(model: PackageCheckModel) {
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
      return null;
  }
}
