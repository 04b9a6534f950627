import type * as en from '../en/packages';

export const packages: typeof en.packages = {
  title: 'พัสดุ',
  emptyTitle: 'ยังไม่มีพัสดุ',
  emptyMessage: 'เมื่อหอพักรับพัสดุไว้ให้ รายการจะแสดงที่นี่',
  untitled: 'พัสดุของคุณ',
  photo: 'รูปพัสดุ',
  arrivedAt: 'มาถึง {{time}}',
  collectedAt: 'รับเมื่อ {{time}}',
  status: {
    waiting: 'รอรับ',
    collected: 'รับแล้ว',
  },
  collect: 'ยืนยันรับพัสดุ',
  collectTitle: 'ได้รับพัสดุชิ้นนี้แล้วใช่ไหม',
  collectMessage: 'หอพักจะบันทึกว่าคุณรับพัสดุแล้ว และแก้ไขภายหลังไม่ได้',
  collectConfirm: 'ใช่ ได้รับแล้ว',
  confirmed: 'บันทึกการรับพัสดุแล้ว',
};
