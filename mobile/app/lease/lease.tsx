import { findCurrentContract } from '@hongdee/contract/leases';
import type { LeaseDocument } from '@hongdee/contract/schemas/lease';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/app/components/EmptyState';
import { PagedList } from '@/app/components/PagedList';
import { Screen } from '@/app/components/Screen';
import { SectionTitle } from '@/app/components/SectionTitle';
import { useCurrentDate } from '@/hooks/useNow';

import { findCurrentTerms, listPendingDocuments } from './lease-rules';
import { LeaseCard } from './LeaseCard';
import { TermComparison } from './TermComparison';
import { TermList } from './TermList';
import { useLeaseDocuments } from './useLeaseDocuments';

export function LeaseScreen(): ReactElement {
  const { t } = useTranslation();
  const currentDate = useCurrentDate();
  const leaseQuery = useLeaseDocuments();
  const documents = leaseQuery.data ?? [];
  const pendingDocuments = listPendingDocuments(documents, currentDate);
  const contract = findCurrentContract(documents, currentDate);
  const currentTerms = findCurrentTerms(documents, currentDate);

  function isOtherDocument(document: LeaseDocument): boolean {
    return document !== contract && !pendingDocuments.includes(document);
  }

  return (
    <Screen title={t('lease.title')}>
      <PagedList
        query={leaseQuery}
        header={
          <>
            {pendingDocuments.map((document) => (
              <LeaseCard key={document.id} document={document} currentDate={currentDate}>
                {document.kind === 'renewal' && currentTerms ? (
                  <TermComparison currentTerms={currentTerms} offeredTerms={document} />
                ) : (
                  <TermList document={document} />
                )}
              </LeaseCard>
            ))}
            {contract && (
              <LeaseCard document={contract} currentDate={currentDate} isCurrent>
                <TermList document={contract} terms={currentTerms} />
              </LeaseCard>
            )}
            {documents.some(isOtherDocument) && <SectionTitle>{t('lease.otherDocuments')}</SectionTitle>}
          </>
        }
        filterItem={isOtherDocument}
        renderItem={(document) => (
          <LeaseCard key={document.id} document={document} currentDate={currentDate}>
            <TermList document={document} />
          </LeaseCard>
        )}
        emptyState={
          <EmptyState
            illustration="document"
            title={t('lease.emptyTitle')}
            message={t('lease.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
