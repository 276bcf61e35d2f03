import { ChoiceCard, Notice, SkeletonCards, Stack, Text } from '../../../components/ui';
import { formatCount } from '../../../domain/format';
import { PRODUCT_IDS } from '../../../domain/types';
import { getUserMessage } from '../../../redux/errors';
import { PRODUCT_TEXT } from '../purchaseText';
import type { PurchaseState } from '../usePurchaseScreen';

interface ProductChoicesProps {
  state: PurchaseState;
  packCredits: number;
}

export function ProductChoices({ state, packCredits }: ProductChoicesProps) {
  const { data: products, error, isFetching } = state.productsQuery;
  const findPrice = (id: string) =>
    products?.find(({ productId }) => productId === id)?.localizedPrice;

  return (
    <>
      <Stack gap="xs">
        <Text role="heading" variant="heading">
          Taking photos is always free
        </Text>
        <Text variant="secondary" color="textSecondary">
          Pay only when you need the full evidence package. No subscription.
        </Text>
      </Stack>
      {error && !isFetching && (
        <Notice tone="warning" icon="cloud-offline" message={getUserMessage(error)} />
      )}
      <Stack role="radiogroup" aria-label="How to unlock" gap="md">
        {state.hasSpendableCredit && (
          <ChoiceCard
            icon="ticket-outline"
            title="Use a credit"
            subtitle={`You already have ${formatCount(packCredits, 'credit')}`}
            isSelected={state.productId === null}
            onPress={() => state.chooseProduct(null)}
          />
        )}
        {!isFetching &&
          PRODUCT_IDS.map((productId) => (
            <ChoiceCard
              key={productId}
              {...PRODUCT_TEXT[productId]}
              value={findPrice(productId)}
              isSelected={state.productId === productId}
              onPress={() => state.chooseProduct(productId)}
            />
          ))}
      </Stack>
      {isFetching && <SkeletonCards cardCount={PRODUCT_IDS.length} />}
      <Notice
        tone="info"
        message="Credits stay on this phone. They are lost if you delete the app or change phones."
      />
    </>
  );
}
