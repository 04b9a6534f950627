import { formatDate } from '@hongdee/contract/date-format';
import type { Locale } from '@hongdee/contract/locales';
import type { LeaseKind } from '@hongdee/contract/schemas/lease';

import type { NewNotification } from '../notifications/notify';

interface LeaseDocumentSummary {
  id: string;
  userId: string;
  kind: LeaseKind;
  respondBy?: string | null;
}

const TITLES_BY_KIND: Record<LeaseKind, Record<Locale, string>> = {
  contract: { th: 'หอพักส่งสัญญาเช่าให้คุณ', en: 'Your lease contract is ready' },
  renewal: { th: 'มีข้อเสนอต่อสัญญาเช่า', en: 'You have a lease renewal offer' },
  move_out: { th: 'มีหนังสือแจ้งย้ายออก', en: 'You have a move-out notice' },
};

function buildBodies({ kind, respondBy }: LeaseDocumentSummary): Record<Locale, string> {
  if (kind === 'contract') return { th: 'เปิดดูรายละเอียดสัญญาได้เลย', en: 'Open it to see the details.' };
  if (!respondBy) return { th: 'กรุณาเปิดอ่านและตอบกลับ', en: 'Please read it and respond.' };
  return {
    th: `กรุณาตอบกลับภายใน ${formatDate(respondBy, 'th')}`,
    en: `Please respond by ${formatDate(respondBy, 'en')}.`,
  };
}

export function buildLeaseDocumentNotification(document: LeaseDocumentSummary): NewNotification {
  const titles = TITLES_BY_KIND[document.kind];
  const bodies = buildBodies(document);
  return {
    userId: document.userId,
    type: 'lease_document_issued',
    resourceId: document.id,
    texts: { th: { title: titles.th, body: bodies.th }, en: { title: titles.en, body: bodies.en } },
  };
}
