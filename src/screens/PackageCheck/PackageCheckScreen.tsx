import type { ReactNode } from 'react';

import { Header, Screen } from '../../components/layout';
import { MessageView } from '../../components/ui';
import { Actions } from './components/Actions';
import { CheckingView } from './components/CheckingView';
import { ChecksExplainer } from './components/ChecksExplainer';
import { FailureList } from './components/FailureList';
import { RestoreNotices } from './components/RestoreNotices';
import { TimestampList } from './components/TimestampList';
import { Verdict } from './components/Verdict';
import { type PackageCheckState, usePackageCheckScreen } from './usePackageCheckScreen';

export function PackageCheckScreen() {
  const model = usePackageCheckScreen();
  const { primary, secondary } = renderPanes(model.state);
  return (
    <Screen
      header={<Header title="Check a package" />}
      secondary={secondary}
      footer={model.state.status !== 'checking' && <Actions model={model} />}
    >
      {primary}
    </Screen>
  );
}

function renderPanes(state: PackageCheckState): { primary: ReactNode; secondary?: ReactNode } {
  switch (state.status) {
    case 'intro':
      return {
        primary: (
          <MessageView
            icon="archive-outline"
            title="Is everything still intact?"
            message="Choose the ZIP of a full package. It is checked on this phone, and nothing is uploaded."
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
          />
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
        secondary: state.check.photoSets.length > 0 && (
          <TimestampList photoSets={state.check.photoSets} />
        ),
      };
  }
}
