import { type ReactElement, useState } from 'react';

import IconListNumbers from '@tabler/icons-react-native/IconListNumbers';
import { useForm, useWatch } from 'react-hook-form';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { DiscardDialog } from '@/components/ui/DiscardDialog';
import { FailureBanner } from '@/components/ui/FailureBanner';
import { FormTextField } from '@/components/ui/FormTextField';
import { StackScreen } from '@/components/ui/StackScreen';
import { createFormResolver } from '@/components/ui/createFormResolver';
import { presentToast } from '@/components/ui/presentToast';
import { useFormExit } from '@/components/ui/useFormExit';
import { useSession } from '@/contexts/sessionContext';
import {
  parseCartNumbers,
  parseSingleCartNumber,
} from '@/domain/fleet/parseCartNumbers';
import type { Cart } from '@/domain/fleet/types';
import { useCommand } from '@/hooks/useCommand';
import { t } from '@/translation';

import {
  type CartFormValues,
  createCartFormSchema,
} from './createCartFormSchema';
import { formatCartNumbers, formatTakenNumbers } from './formatCartNumbers';

const DEFAULT_SEAT_COUNT = 4;

interface CartFormProps {
  /** Undefined adds one or more carts. */
  cart: Cart | undefined;
}

export function CartForm({ cart }: CartFormProps): ReactElement {
  const { createId } = useSession().services;
  const [requestId] = useState(createId);
  const addCarts = useCommand('addCarts');
  const updateCart = useCommand('updateCart');
  const parseNumbers = cart ? parseSingleCartNumber : parseCartNumbers;
  const { control, handleSubmit, setError, setFocus, formState } = useForm({
    resolver: createFormResolver(createCartFormSchema(parseNumbers)),
    defaultValues: {
      numbers: cart?.number ?? '',
      seats: String(cart?.seats ?? DEFAULT_SEAT_COUNT),
    },
  });
  const { errors, isDirty, isSubmitting } = formState;
  const { dialogProps, closeForm } = useFormExit(isDirty);
  const parsed = parseNumbers(useWatch({ control, name: 'numbers' }));
  const numbers = parsed.ok ? parsed.numbers : [];

  async function saveCarts(values: CartFormValues): Promise<void> {
    const seats = Number(values.seats);
    const response = await (cart
      ? updateCart.execute({ cart_id: cart.id, number: values.numbers, seats })
      : addCarts.execute({ request_id: requestId, numbers, seats }));
    if (response.ok) {
      presentToast({
        title: cart
          ? t('fleet.form.saved')
          : t('fleet.form.added', { count: numbers.length }),
      });
      closeForm();
    } else if (response.code === 'cart_number_taken') {
      setError('numbers', { message: formatTakenNumbers(response) });
    } else {
      setError('root', { message: t(`failures.${response.code}`) });
    }
  }

  return (
    <StackScreen
      title={
        cart
          ? t('fleet.form.editTitle', { number: cart.number })
          : t('fleet.addCarts')
      }
      footer={
        <Button
          label={
            cart
              ? t('common.save')
              : t('fleet.form.add', { count: Math.max(numbers.length, 1) })
          }
          loading={isSubmitting}
          onPress={handleSubmit(saveCarts)}
        />
      }
    >
      <FailureBanner message={errors.root?.message} />
      <FormTextField
        control={control}
        name="numbers"
        label={t(cart ? 'fleet.form.number' : 'fleet.form.numbers')}
        hint={cart ? undefined : t('fleet.form.numbersHint')}
        autoFocus={!cart}
        autoCapitalize="characters"
        autoCorrect={false}
        keyboardType="numbers-and-punctuation"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('seats')}
      />
      <FormTextField
        control={control}
        name="seats"
        label={t('fleet.form.seats')}
        keyboardType="number-pad"
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={handleSubmit(saveCarts)}
      />
      {numbers.length > 1 && !errors.numbers && (
        <Banner
          tone="selected"
          icon={IconListNumbers}
          title={`${t('fleet.cartCount', { count: numbers.length })}:`}
          message={formatCartNumbers(numbers)}
        />
      )}
      <DiscardDialog {...dialogProps} />
    </StackScreen>
  );
}
