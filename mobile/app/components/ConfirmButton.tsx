import { type ReactElement, useState } from 'react';

import { type ActionHandler, useAction } from '@/hooks/useAction';

import { Button, type ButtonProps } from './Button';
import { type Confirmation, ConfirmSheet } from './ConfirmSheet';

interface ConfirmButtonProps extends Omit<ButtonProps, 'onPress' | 'isLoading'> {
  confirmation: Confirmation;
  onConfirm: ActionHandler;
}

/** A button for an action that cannot be undone. */
export function ConfirmButton({ confirmation, onConfirm, ...buttonProps }: ConfirmButtonProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { runAction, isRunning } = useAction(onConfirm);
  return (
    <>
      <Button {...buttonProps} isLoading={isRunning} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <ConfirmSheet {...confirmation} onConfirm={runAction} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
