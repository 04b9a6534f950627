import { useTenantNavigation } from '@/app/navigation/routes';

/** The returned function closes Pay and Attach slip, and shows the bill. */
export function useReturnToBill(billId: string): () => void {
  const navigation = useTenantNavigation();

  return () => {
    // A push opens a bill above other screens, such as a half-filled form, and those must stay.
    const isOpenedFromBill = navigation.getState().routes.some(({ name }) => name === 'BillDetail');
    if (isOpenedFromBill) {
      navigation.popTo('BillDetail', { billId });
    } else {
      navigation.popToTop();
      navigation.navigate('BillDetail', { billId });
    }
  };
}
