import { countCodePoints, type ParseResult } from '@hongdee/contract/input';
import { PROPERTY_CODE_LENGTH } from '@hongdee/contract/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/app/components/Banner';
import { Card } from '@/app/components/Card';
import { CodeField } from '@/app/components/CodeField';
import { EmptyState } from '@/app/components/EmptyState';
import { ListRow } from '@/app/components/ListRow';
import { ScrollBody } from '@/app/components/ScrollBody';
import { SubmitButton } from '@/app/components/SubmitButton';
import { useTenantNavigation } from '@/app/navigation/routes';
import { useUser, useUserQuery } from '@/app/queries/useUser';
import { RefusalBanners } from '@/app/uploads/RefusalBanners';
import { useForm } from '@/hooks/useForm';
import { useFormSubmit } from '@/hooks/useFormSubmit';

import { useLookUpProperty } from './useProperty';

/** `CodeField` has already normalized `code`. */
function parsePropertyCode(code: string): ParseResult<string> {
  const isComplete = countCodePoints(code) === PROPERTY_CODE_LENGTH;
  return isComplete ? { value: code } : { error: { code: 'tooShort', limit: PROPERTY_CODE_LENGTH } };
}

export function PropertyCodeForm({ onFound }: { onFound: (propertyCode: string) => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useTenantNavigation();
  const userQuery = useUserQuery();
  const { tenancy, hasBillHistory } = useUser();
  const lookUpProperty = useLookUpProperty();
  const isRetry = tenancy?.status === 'rejected' || tenancy?.status === 'cancelled';
  const form = useForm({ code: parsePropertyCode }, { code: isRetry ? tenancy.property.code : '' });
  const submission = useFormSubmit(
    form,
    async ({ code }) => {
      await lookUpProperty(code);
      onFound(code);
    },
    { PROPERTY_NOT_FOUND: 'code' },
  );

  return (
    <ScrollBody
      query={userQuery}
      footer={<SubmitButton label={t('tenancy.findProperty')} action={submission} />}
    >
      <RefusalBanners />
      {tenancy?.status === 'ended' && (
        <Banner
          tone="info"
          icon="info"
          message={t('tenancy.ended', { number: tenancy.room.number, property: tenancy.property.name })}
        />
      )}
      {hasBillHistory && (
        <Card onPress={() => navigation.navigate('PastBills')}>
          <ListRow icon="file-text" title={t('bills.pastBills')} hasChevron />
        </Card>
      )}
      <EmptyState
        illustration="key"
        title={t('tenancy.codeTitle')}
        message={t('tenancy.codeMessage', { length: PROPERTY_CODE_LENGTH })}
      />
      <CodeField
        form={form}
        name="code"
        label={t('tenancy.code')}
        kind="alphanumeric"
        length={PROPERTY_CODE_LENGTH}
        onComplete={submission.runAction}
      />
    </ScrollBody>
  );
}
