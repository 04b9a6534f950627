import {
  NO_ROOM_EMAIL,
  SAMPLE_PASSWORD,
  SAMPLE_PROPERTY_CODE,
  TENANT_EMAIL,
} from '@hongdee/dev/fixtures/credentials';
import { createRepairImage } from '@hongdee/dev/fixtures/illustrations';
import type { Page } from 'playwright-core';

import type * as en from '../../mobile/locales/en';

import { ACCOUNTS, SLIP_IMAGE } from './accounts';
import { choosePhoto, fillField } from './phone-page';

/** A string is the name of a control to click. */
export type Step = string | ((page: Page) => Promise<unknown>);

export interface Scene {
  name: string;
  /** Omit for a screen before sign-in. */
  email?: string;
  steps: Step[];
  /** Makes `GET /bills` fail or never answer. */
  billsFault?: 'error' | 'loading';
}

const REPAIR_IMAGE = await createRepairImage('faucet');

function createFillStep(label: string, text: string): Step {
  return (page) => fillField(page, label, text);
}

async function goOffline(page: Page) {
  await page.waitForLoadState('networkidle');
  await page.context().setOffline(true);
}

function buildScenes(email: string | undefined, stepsByName: Record<string, Step[]>): Scene[] {
  return Object.entries(stepsByName).map(([name, steps]) => ({ name, email, steps }));
}

/** Every screen, and its empty, offline, error and edge-case states, in the language of `texts`. */
export function listScenes(texts: typeof en): Scene[] {
  const {
    auth,
    bills,
    lease,
    notifications,
    packages,
    payments,
    photos,
    profile,
    receipts,
    repairs,
    slips,
    tenancy,
  } = texts;
  const { Services, Notices, Profile } = texts.home.tabs;
  const chooseSlip: Step = (page) => choosePhoto(page, photos.gallery, SLIP_IMAGE);
  const repairFormSteps: Step[] = [
    Services,
    repairs.title,
    repairs.report,
    repairs.category.plumbing,
    repairs.presets.plumbing[0],
    (page) => choosePhoto(page, photos.gallery, REPAIR_IMAGE),
  ];
  const fillNewEmail: Step = (page) =>
    fillField(page, auth.email, `name${Math.floor(Math.random() * 1e6)}@example.com`);

  return [
    ...buildScenes(undefined, {
      welcome: [],
      'sign-in': [auth.signIn],
      register: [auth.register],
      'register-invalid': [auth.register, auth.createAccount],
      'verify-email': [
        auth.register,
        fillNewEmail,
        createFillStep(auth.password, SAMPLE_PASSWORD),
        createFillStep(profile.name, 'ผู้เช่าทดสอบ'),
        auth.createAccount,
        createFillStep(auth.verify.code, '481'),
      ],
      'forgot-password': [auth.signIn, auth.forgot.title],
      'reset-password': [
        auth.signIn,
        auth.forgot.title,
        fillNewEmail,
        auth.forgot.submit,
        createFillStep(auth.reset.code, '48120'),
      ],
    }),
    ...buildScenes(NO_ROOM_EMAIL, {
      'link-room': [],
      'link-room-unknown-code': [createFillStep(tenancy.code, 'ZZ9999')],
      'link-room-rooms': [createFillStep(tenancy.code, SAMPLE_PROPERTY_CODE), '101'],
      account: [profile.account],
    }),
    ...buildScenes(ACCOUNTS.pending, {
      'awaiting-approval': [],
      'awaiting-approval-cancel': [tenancy.cancel.label],
    }),
    ...buildScenes(ACCOUNTS.rejected, { 'request-rejected': [] }),
    ...buildScenes(ACCOUNTS.ended, {
      'tenancy-ended': [],
      'past-bills': [bills.pastBills],
      'past-bill': [bills.pastBills, '฿5,654.00'],
    }),
    ...buildScenes(TENANT_EMAIL, {
      bills: [],
      'bills-offline': [goOffline],
      'bill-detail': [bills.status.unpaid],
      pay: [payments.title],
      'pay-offline': [goOffline, payments.title],
      'attach-slip': [slips.attach],
      'attach-slip-filled': [slips.attach, chooseSlip, createFillStep(slips.amountLabel, '5000')],
      'bill-detail-queued-slip': [goOffline, slips.attach, chooseSlip, slips.send],
      receipt: [(page) => page.getByText(bills.status.paid, { exact: true }).first().click(), receipts.title],
      usage: [texts.usage.used.electricity.replace('{{units}}', '')],
      services: [Services],
      'services-offline': [goOffline, Services],
      repairs: [Services, repairs.title],
      'repairs-queued': [goOffline, ...repairFormSteps, repairs.send],
      'new-repair': repairFormSteps,
      'repair-detail': [Services, repairs.title, repairs.status.in_progress],
      packages: [Services, packages.title],
      'packages-offline': [goOffline, Services, packages.title],
      lease: [Services, lease.title],
      notices: [Notices],
      'notice-detail': [Notices, texts.notices.pinned],
      inbox: [notifications.title],
      profile: [Profile],
      'edit-profile': [Profile, profile.phone],
      'notification-settings': [Profile, profile.notifications.title],
      'change-password': [Profile, profile.password.title],
      'delete-account': [Profile, profile.deletion.title],
    }),
    { name: 'bills-loading', email: TENANT_EMAIL, steps: [], billsFault: 'loading' },
    { name: 'bills-error', email: TENANT_EMAIL, steps: [], billsFault: 'error' },
    ...buildScenes(ACCOUNTS.empty, {
      'bills-empty': [],
      'repairs-empty': [Services, repairs.title],
      'packages-empty': [Services, packages.title],
      'lease-empty': [Services, lease.title],
      'notices-empty': [Notices],
    }),
    ...buildScenes(ACCOUNTS.edgeCases, {
      'edge-bills': [],
      'edge-bill-short-payment': ['฿654.00'],
      'edge-bill-detail': [bills.viewSlip],
      'edge-pay-bank-account': [payments.title],
      'edge-usage': [texts.usage.discrepancySummary],
      'edge-repair-detail': [Services, repairs.title, repairs.status.submitted],
      'edge-packages': [Services, packages.title],
      'edge-lease': [Services, lease.title],
      'edge-notices': [Notices],
      'edge-profile': [Profile],
    }),
  ];
}
