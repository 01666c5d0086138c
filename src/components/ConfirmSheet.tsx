import { Button } from './Button';
import { Sheet, type SheetProps } from './Sheet';

interface ConfirmSheetProps extends Omit<SheetProps, 'children' | 'isLocked'> {
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: () => void;
  isDestructive?: boolean;
  isBusy?: boolean;
}

export function ConfirmSheet(props: ConfirmSheetProps) {
  const { confirmLabel, cancelLabel, onConfirm, isDestructive, isBusy, ...sheetProps } = props;
  return (
    <Sheet {...sheetProps} isLocked={isBusy}>
      <Button
        variant={isDestructive ? 'destructive' : 'primary'}
        label={confirmLabel}
        isBusy={isBusy}
        onPress={onConfirm}
      />
      <Button
        variant="secondary"
        label={cancelLabel}
        isDisabled={isBusy}
        onPress={sheetProps.onClose}
      />
    </Sheet>
  );
}
