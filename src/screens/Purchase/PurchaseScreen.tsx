import { Header, Screen } from '../../components/layout';
import { Button, DoubleTapGuard, MessageView, Notice, QueryState } from '../../components/ui';
import { describeEntitlement } from '../../domain/entitlement';
import type { Entitlement } from '../../domain/types';
import type { ScreenProps } from '../../navigation/routes';
import { useGetEntitlementQuery } from '../../redux/endpoints/purchases';
import { PackageBenefits } from './components/PackageBenefits';
import { ProductChoices } from './components/ProductChoices';
import { PurchaseActions } from './components/PurchaseActions';
import { UnlockSheet } from './components/UnlockSheet';
import { usePurchaseScreen } from './usePurchaseScreen';

const TITLE = 'Purchase options';

export function PurchaseScreen({ route, navigation }: ScreenProps<'Purchase'>) {
  return (
    <QueryState
      query={useGetEntitlementQuery()}
      renderFrame={(content) => <Screen header={<Header title={TITLE} />}>{content}</Screen>}
    >
      {(entitlement) => (
        <PurchaseView
          entitlement={entitlement}
          rentalId={route.params.rentalId}
          onDone={navigation.goBack}
        />
      )}
    </QueryState>
  );
}

interface PurchaseViewProps {
  entitlement: Entitlement;
  rentalId: string | undefined;
  onDone(): void;
}

function PurchaseView({ entitlement, rentalId, onDone }: PurchaseViewProps) {
  const state = usePurchaseScreen(entitlement, rentalId);
  const notice = state.notice && <Notice {...state.notice} />;

  if (entitlement.lifetime) {
    return (
      <Screen
        header={<Header title={TITLE} />}
        secondary={<PackageBenefits />}
        footer={
          <>
            {notice}
            <Button label="Done" onPress={onDone} />
          </>
        }
      >
        <MessageView
          icon="infinite"
          tone="success"
          title="You have lifetime access"
          message="Every rental is unlocked, now and in future. On a new phone, restore it with the same store account."
        />
      </Screen>
    );
  }

  return (
    <>
      <Screen
        header={<Header title={TITLE} subtitle={`You have ${describeEntitlement(entitlement)}`} />}
        secondary={<PackageBenefits />}
        footer={
          <>
            {notice}
            <PurchaseActions state={state} />
          </>
        }
      >
        <ProductChoices state={state} packCredits={entitlement.packCredits} />
        <Button
          label="Restore lifetime access"
          variant="plain"
          icon="refresh"
          isBusy={state.isRestoring}
          isDisabled={state.isBuying}
          onPress={state.restore}
        />
      </Screen>
      {/* "Buy" appears where "Unlock and export" was. */}
      <DoubleTapGuard />
      {state.isUnlockSheetOpen && (
        <UnlockSheet
          rentals={state.lockedRentals}
          packCredits={entitlement.packCredits}
          onClose={() => state.setIsUnlockSheetOpen(false)}
        />
      )}
    </>
  );
}
