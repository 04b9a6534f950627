import type { ReactElement } from 'react';

import { Button } from '@/app/components/Button';
import type { Action } from '@/hooks/useAction';

/** The button of a `useFormSubmit` action. */
export function SubmitButton({ label, action }: { label: string; action: Action }): ReactElement {
  return <Button label={label} requiresNetwork isLoading={action.isRunning} onPress={action.runAction} />;
}
