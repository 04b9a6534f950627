import type { TenancyResult } from '@hongdee/contract/schemas/tenancy';

import type { NewNotification } from '../notifications/notify';

type RoomRequest = Pick<TenancyResult, 'id' | 'userId' | 'room' | 'property'>;

export function buildApprovalNotification({ id, userId, room, property }: RoomRequest): NewNotification {
  return {
    userId,
    type: 'tenancy_approved',
    resourceId: id,
    texts: {
      th: { title: `อนุมัติห้อง ${room.number} แล้ว`, body: `ยินดีต้อนรับสู่ ${property.name} เริ่มใช้งานได้เลย` },
      en: { title: `Room ${room.number} is approved`, body: `Welcome to ${property.name}. You are all set.` },
    },
  };
}

/** A null `reason` means that another request for the room was approved. */
export function buildRejectionNotification(
  { id, userId, room }: RoomRequest,
  reason: string | null,
): NewNotification {
  return {
    userId,
    type: 'tenancy_rejected',
    resourceId: id,
    texts: {
      th: { title: `คำขอห้อง ${room.number} ไม่ได้รับอนุมัติ`, body: reason ?? 'ห้องนี้มีผู้เช่าคนอื่นแล้ว' },
      en: {
        title: `Your request for room ${room.number} was declined`,
        body: reason ?? 'The room went to another tenant.',
      },
    },
  };
}
