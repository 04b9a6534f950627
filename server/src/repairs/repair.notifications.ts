import type { Locale } from '@hongdee/contract/locales';
import type { RepairStatus, UpdateRepairInput } from '@hongdee/contract/schemas/repair';

import { createExcerpt } from '../notifications/excerpt';
import type { NewNotification } from '../notifications/notify';

import type { RepairWithKeys } from './repair.repository';

const TITLES_BY_STATUS: Record<RepairStatus, Record<Locale, string>> = {
  submitted: { th: 'ส่งเรื่องแจ้งซ่อมแล้ว', en: 'Your repair request was sent' },
  acknowledged: { th: 'หอพักรับเรื่องแจ้งซ่อมแล้ว', en: 'Your repair request was acknowledged' },
  in_progress: { th: 'กำลังดำเนินการซ่อม', en: 'Your repair is in progress' },
  done: { th: 'ซ่อมเสร็จแล้ว', en: 'Your repair is done' },
  cancelled: { th: 'หอพักยกเลิกรายการแจ้งซ่อม', en: 'Your repair request was cancelled' },
};

const NOTE_TITLES = { th: 'มีข้อความใหม่เรื่องแจ้งซ่อม', en: 'New note on your repair request' };

/** The body is the landlord's note, or else the description, which tells the tenant's repairs apart. */
export function buildRepairUpdatedNotification(
  repair: RepairWithKeys,
  { status, note }: UpdateRepairInput,
): NewNotification {
  const titles = status ? TITLES_BY_STATUS[status] : NOTE_TITLES;
  const body = createExcerpt(note ?? repair.description);
  return {
    userId: repair.userId,
    type: 'repair_updated',
    resourceId: repair.id,
    texts: { th: { title: titles.th, body }, en: { title: titles.en, body } },
  };
}
