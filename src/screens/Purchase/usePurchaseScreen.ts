import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import type { NoticeProps } from '../../components/ui';
import type { Entitlement, ProductId } from '../../domain/types';
import {
  useBuyProductMutation,
  useListProductsQuery,
  useRestoreLifetimeMutation,
} from '../../redux/endpoints/purchases';
import { useListRentalsQuery } from '../../redux/endpoints/rentals';
import { getUserMessage, type QueryError } from '../../redux/errors';
import { BUY_NOTICES, RESTORE_NOTICES } from './purchaseText';

function createErrorNotice(error: QueryError): NoticeProps {
  return { tone: 'error', message: getUserMessage(error) };
}

/** The rentals that a credit could unlock: the one with `rentalId`, or else all locked ones. */
function useLockedRentals(rentalId: string | undefined) {
  const navigation = useNavigation();
  const rentals = useListRentalsQuery({}).data?.map(({ rental }) => rental) ?? [];
  const requestedRental = rentals.find(({ id }) => id === rentalId);

  // The export that led here resumes once its rental is unlocked.
  useEffect(() => {
    if (requestedRental?.unlocked) {
      navigation.goBack();
    }
  }, [navigation, requestedRental?.unlocked]);

  return (requestedRental ? [requestedRental] : rentals).filter(({ unlocked }) => !unlocked);
}

export function usePurchaseScreen(entitlement: Entitlement, rentalId: string | undefined) {
  const productsQuery = useListProductsQuery();
  const lockedRentals = useLockedRentals(rentalId);
  const [buyProduct, purchase] = useBuyProductMutation();
  const [restoreLifetime, restoration] = useRestoreLifetimeMutation();
  const [chosenProductId, setChosenProductId] = useState<ProductId | null>(null);
  const [isUnlockSheetOpen, setIsUnlockSheetOpen] = useState(false);
  const [notice, setNotice] = useState<NoticeProps | null>(null);

  // An approval that arrives later changes the entitlement and outdates "awaiting approval".
  useEffect(() => {
    setNotice((current) => (current === BUY_NOTICES.pending ? BUY_NOTICES.success : current));
  }, [entitlement.packCredits, entitlement.lifetime]);

  const hasSpendableCredit = entitlement.packCredits > 0 && lockedRentals.length > 0;
  const defaultProductId = rentalId ? 'pack1' : 'pack3';
  const productId = chosenProductId ?? (hasSpendableCredit ? null : defaultProductId);

  const buy = async (boughtProductId: ProductId) => {
    setNotice(null);
    const result = await buyProduct(boughtProductId);
    setNotice(result.error ? createErrorNotice(result.error) : BUY_NOTICES[result.data]);
    if (result.data === 'success' && boughtProductId !== 'lifetime') {
      setChosenProductId(null);
      setIsUnlockSheetOpen(true);
    }
  };

  const restore = async () => {
    setNotice(null);
    const result = await restoreLifetime();
    setNotice(result.error ? createErrorNotice(result.error) : RESTORE_NOTICES[result.data]);
  };

  return {
    productsQuery,
    /** Null while the choice is to use a credit. */
    productId,
    chooseProduct: setChosenProductId,
    hasSpendableCredit,
    lockedRentals,
    isUnlockSheetOpen: isUnlockSheetOpen && hasSpendableCredit,
    setIsUnlockSheetOpen,
    notice,
    buy,
    isBuying: purchase.isLoading,
    restore,
    isRestoring: restoration.isLoading,
  };
}

export type PurchaseState = ReturnType<typeof usePurchaseScreen>;
