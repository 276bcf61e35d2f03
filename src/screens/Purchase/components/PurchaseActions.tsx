import { Button } from '../../../components/ui';
import { joinLabels } from '../../../domain/format';
import { PRODUCT_TEXT } from '../purchaseText';
import type { PurchaseState } from '../usePurchaseScreen';

export function PurchaseActions({ state }: { state: PurchaseState }) {
  const { productId, productsQuery } = state;
  if (productId === null) {
    return (
      <Button
        label="Use 1 credit"
        icon="lock-open-outline"
        onPress={() => state.setIsUnlockSheetOpen(true)}
      />
    );
  }
  if (productsQuery.isError) {
    return <Button label="Try the store again" icon="refresh" onPress={productsQuery.refetch} />;
  }
  const product = productsQuery.data?.find((candidate) => candidate.productId === productId);
  return (
    <Button
      label={joinLabels(
        `Buy ${PRODUCT_TEXT[productId].title.toLowerCase()}`,
        product?.localizedPrice,
      )}
      isBusy={state.isBuying}
      isDisabled={!product || state.isRestoring}
      onPress={() => state.buy(productId)}
    />
  );
}
