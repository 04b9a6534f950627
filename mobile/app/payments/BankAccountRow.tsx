import { normalizeCode } from '@hongdee/contract/input';
import type { BankAccount } from '@hongdee/contract/schemas/property';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/app/components/ListRow';

import { CopyButton } from './CopyButton';

/** Copies only the digits, because bank apps cut a pasted number at their field's length. */
export function BankAccountRow({ bankAccount }: { bankAccount: BankAccount }): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      icon="credit-card"
      tone="success"
      title={bankAccount.bankAccountNo}
      details={[bankAccount.bankName, bankAccount.bankAccountName]}
      trailing={
        <CopyButton
          text={normalizeCode(bankAccount.bankAccountNo)}
          accessibilityLabel={t('payments.copyAccountNumber')}
        />
      }
    />
  );
}
