import type { LeaseDocument } from '@hongdee/contract/schemas/lease';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ValueRow } from '@/app/components/ValueRow';
import { useLocale } from '@/hooks/useLocale';

import { type LeaseTerms, TERM_NAMES, type TermName } from './lease-rules';
import { formatTerm } from './lease-text';

interface TermListProps {
  document: LeaseDocument;
  /** Defaults to those of `document`. A term that `document` omits is labelled as carried over. */
  terms?: LeaseTerms;
}

/** One row for each term that has a value. */
export function TermList({ document, terms = document }: TermListProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();

  function formatLabel(name: TermName): string {
    if (document.kind === 'move_out' && name === 'endDate') return t('lease.moveOutDate');
    const label = t(`lease.terms.${name}`);
    return document[name] === null ? t('lease.carriedOver', { label }) : label;
  }

  return (
    <>
      {TERM_NAMES.map((name) => {
        const value = formatTerm(terms, name, locale);
        return value !== null && <ValueRow key={name} label={formatLabel(name)} value={value} />;
      })}
    </>
  );
}
