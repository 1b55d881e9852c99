import {useState} from 'react';
import {View} from 'react-native';
import {inWords} from '@hallkeep/contract';
import type {PaymentMethod} from '@hallkeep/contract';
import {failureOf} from '../../api/ApiError';
import {useIsOffline} from '../../store/hooks';
import {useTask} from '../../utils/feedback/useTask';
import {Button, ButtonRow, Notice} from '../common';
import type {ButtonProps} from '../common';

interface Props {
  onPay(method: PaymentMethod): Promise<unknown>;
  onPayLater?(): Promise<unknown>;
}

/** One tap picks the method and submits.  A failure stays visible until the next tap. */
export function PaymentButtons({onPay, onPayLater}: Props) {
  const isOffline = useIsOffline();
  const {run, isBusy} = useTask();
  const [pressedLabel, setPressedLabel] = useState<string>();
  const [errorMessage, setErrorMessage] = useState<string>();

  const getButtonProps = (
    label: string,
    submit: () => Promise<unknown>,
  ): ButtonProps => ({
    label,
    pill: true,
    busy: isBusy && label === pressedLabel,
    disabled: isOffline || isBusy,
    onPress: () =>
      run(() => {
        setPressedLabel(label);
        setErrorMessage(undefined);
        return submit().catch(error =>
          setErrorMessage(failureOf(error).message),
        );
      }),
  });
  const getMethodProps = (method: PaymentMethod) =>
    getButtonProps(inWords(method), () => onPay(method));

  return (
    <View className="gap-2 px-4 pb-4 pt-2">
      {!!errorMessage && <Notice tone="red" message={errorMessage} />}
      <ButtonRow>
        <Button icon="cash" {...getMethodProps('cash')} />
        <Button icon="credit-card-outline" {...getMethodProps('card')} />
      </ButtonRow>
      <ButtonRow>
        <Button look="outline" {...getMethodProps('transfer')} />
        <Button look="outline" {...getMethodProps('other')} />
        {onPayLater && (
          <Button look="outline" {...getButtonProps('Pay later', onPayLater)} />
        )}
      </ButtonRow>
    </View>
  );
}
