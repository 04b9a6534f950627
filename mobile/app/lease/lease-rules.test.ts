import { buildContract, buildRenewal } from '@/testing/service-builders';

import { findCurrentTerms, getDisplayedStatus } from './lease-rules';

describe('findCurrentTerms', () => {
  it('takes each omitted amount from the latest agreement that states it', () => {
    const documents = [
      buildRenewal({ id: 'renewal-2', status: 'accepted', startDate: '2027-08-01', monthlyRent: null }),
      buildRenewal({ status: 'accepted' }),
      buildContract(),
    ];

    expect(findCurrentTerms(documents, '2027-08-01')).toMatchObject({
      monthlyRent: '4800.00',
      deposit: '9000.00',
    });
  });

  it('does not carry over an end date', () => {
    const documents = [buildRenewal({ status: 'accepted', endDate: null }), buildContract()];

    expect(findCurrentTerms(documents, '2027-02-01')).toMatchObject({ endDate: null });
  });

  it('keeps a stated deposit of zero', () => {
    const documents = [buildRenewal({ status: 'accepted', deposit: '0.00' }), buildContract()];

    expect(findCurrentTerms(documents, '2027-02-01')).toMatchObject({ deposit: '0.00' });
  });

  it.each([
    ['a declined offer', buildRenewal({ id: 'renewal-2', status: 'declined', deposit: '9999.00' })],
    ['a contract that has not started', buildContract({ startDate: '2028-02-01', endDate: null })],
  ])('takes no amount from %s', (_, otherDocument) => {
    const documents = [buildRenewal({ status: 'accepted' }), otherDocument];

    expect(findCurrentTerms(documents, '2027-02-01')).toMatchObject({ deposit: null });
  });

  it('carries nothing over to a new contract', () => {
    const documents = [
      buildContract({ id: 'contract-2', startDate: '2027-01-01', deposit: null }),
      buildContract(),
    ];

    expect(findCurrentTerms(documents, '2027-01-05')).toMatchObject({ deposit: null });
  });
});

describe('getDisplayedStatus', () => {
  it.each([
    ['2026-01-31', 'upcoming'],
    ['2026-02-01', 'active'],
    ['2027-01-31', 'active'],
    ['2027-02-01', 'ended'],
  ])('on %s gives the current contract the status %s', (currentDate, expectedStatus) => {
    expect(getDisplayedStatus(buildContract(), true, currentDate)).toBe(expectedStatus);
  });

  it('returns replaced for an unexpired contract that is not the current one', () => {
    expect(getDisplayedStatus(buildContract(), false, '2027-01-05')).toBe('replaced');
  });

  it('returns ended for a current renewal after its endDate', () => {
    expect(getDisplayedStatus(buildRenewal({ status: 'accepted' }), true, '2028-02-01')).toBe('ended');
  });
});
