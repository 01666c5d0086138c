import { Banner } from '@/components/Banner';
import { Button, type ButtonProps } from '@/components/Button';
import { useStepAccessGate } from '@/features/steps/hooks/useStepAccess';
import { usePaymentBlocker } from '@/hooks/usePaymentBlocker';

/**
 * Every button on the way to a payment. It is disabled, with the reason, while paying is not
 * possible, and it calls `onPress` only if steps can be read.
 */
export function PayButton({ onPress, isBusy, ...props }: Omit<ButtonProps, 'isDisabled'>) {
  const blocker = usePaymentBlocker();
  const gate = useStepAccessGate(onPress);
  return (
    <>
      {blocker && <Banner tone="warning" icon="cloud-offline-outline" message={blocker} />}
      <Button
        {...props}
        isDisabled={blocker !== null}
        isBusy={isBusy || gate.isPending}
        onPress={gate.mutate}
      />
    </>
  );
}
