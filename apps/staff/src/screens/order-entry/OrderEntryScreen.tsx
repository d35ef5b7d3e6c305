import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { type ReactElement, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { CartLines } from '../../cart/CartLines';
import type { Place, Spot } from '../../cart/place';
import { SendButton } from '../../cart/SendButton';
import { type CartHandle, useCartFilled, useCartHandle, useUnitsInCart } from '../../cart/useCart';
import { useBack } from '../../navigation/useBack';
import { useParams } from '../../navigation/useParams';
import { useStack } from '../../navigation/useStack';
import { orderText } from '../../text/order';
import { Button, EmptyState, Screen, Sheet, Stack } from '../../ui';
import { ConnectionBanner } from '../floor/ConnectionBanner';
import { WithSpot } from '../table/WithSpot';
import { MenuPane } from './MenuPane';
import { useMenu } from './useMenu';
import { usePicker } from './usePicker';

export function OrderEntryScreen(): ReactElement {
  return <WithSpot place={useParams<'OrderEntry'>()}>{(spot) => <OrderEntry spot={spot} />}</WithSpot>;
}

function CartButton({ handle, onPress }: { handle: CartHandle; onPress: () => void }): ReactElement {
  return <Button large kind="secondary" label={orderText.cart.open(useUnitsInCart(handle))} onPress={onPress} />;
}

function OrderEntry({ spot }: { spot: Spot }): ReactElement {
  const stack = useStack();
  const { width } = useWindowDimensions();
  const state = useMenu();
  const handle = useCartHandle(spot.place, spot.table?.visit?.id);
  const filled = useCartFilled(handle);
  const [picker, itemSheet] = usePicker(handle, state.menu);
  const [cartOpen, setCartOpen] = useState(false);

  // Unlike going back, this is harmless when a second tap on Gönder repeats it.
  const toTable = (place: Place): void => stack.popTo('Table', place);
  const send = <SendButton spot={spot} menu={state.menu} onSaved={toTable} onKept={() => setCartOpen(false)} />;

  return (
    <Screen
      title={orderText.title}
      subtitle={spot.label}
      onBack={useBack()}
      banner={<ConnectionBanner />}
      footer={
        <Stack row gap="sm">
          <CartButton handle={handle} onPress={() => setCartOpen(true)} />
          {send}
        </Stack>
      }
    >
      <MenuPane state={state} picker={picker} width={width} />
      {itemSheet ??
        (cartOpen && (
          <Sheet
            title={orderText.cart.title}
            subtitle={spot.label}
            onClose={() => setCartOpen(false)}
            footer={<Stack row>{send}</Stack>}
          >
            {!filled && <EmptyState icon={ShoppingBasket} title={orderText.cart.empty} />}
            <CartLines handle={handle} menu={state.menu} onEdit={picker.edit} />
          </Sheet>
        ))}
    </Screen>
  );
}
