import type { ReactNode } from 'react';

import { Header, Screen } from '../../components/layout';
import { MessageView } from '../../components/ui';
import { ChooseFileButton, Footer } from './components/Actions';
import { CheckingView } from './components/CheckingView';
import { ChecksExplainer } from './components/ChecksExplainer';
import { FailureList } from './components/FailureList';
import { RestoreNotices } from './components/RestoreNotices';
import { TimestampList } from './components/TimestampList';
import { Verdict } from './components/Verdict';
import { type PackageCheckModel, usePackageCheckScreen } from './usePackageCheckScreen';

export function PackageCheckScreen() {
  const model = usePackageCheckScreen();
  const { primary, secondary } = renderPanes(model);
  return (
    <Screen
      header={<Header title="Check a package" />}
      secondary={secondary}
      footer={model.state.status !== 'checking' && <Footer model={model} />}
    >
      {primary}
    </Screen>
  );
}

function renderPanes(model: PackageCheckModel): { primary: ReactNode; secondary?: ReactNode } {
  const { state } = model;
  switch (state.status) {
    case 'intro':
      return {
        primary: (
          <MessageView
            icon="archive-outline"
            title="Is everything still intact?"
            message="Choose the ZIP of a full package. It is checked right here, on your phone."
          />
        ),
        secondary: <ChecksExplainer />,
      };
    case 'checking':
      return { primary: <CheckingView /> };
    case 'refused':
      return {
        primary: (
          <MessageView
            icon="ban-outline"
            tone="warning"
            title="This file can’t be opened"
            message={state.message}
          />
        ),
      };
    case 'error':
      return {
        primary: (
          <MessageView
            icon="alert-circle-outline"
            tone="error"
            title="The check didn’t finish"
            message={state.message}
          >
            <ChooseFileButton model={model} variant="secondary" />
          </MessageView>
        ),
      };
    case 'failed':
      return {
        primary: (
          <>
            <Verdict state={state} />
            <FailureList failures={state.check.failures} />
          </>
        ),
        secondary: state.check.photoSets.length > 0 && (
          <TimestampList photoSets={state.check.photoSets} />
        ),
      };
    case 'passed':
    case 'onPhone':
    case 'restored':
      return {
        primary: (
          <>
            <Verdict state={state} />
            <RestoreNotices state={state} />
          </>
        ),
        secondary: (
          <>
            {state.check.photoSets.length > 0 && (
              <TimestampList photoSets={state.check.photoSets} />
            )}
            <ChooseFileButton model={model} variant="secondary" />
          </>
        ),
      };
  }
}
