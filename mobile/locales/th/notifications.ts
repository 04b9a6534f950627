import type * as en from '../en/notifications';

export const notifications: typeof en.notifications = {
  title: 'การแจ้งเตือน',
  unreadTitle: 'การแจ้งเตือน มีรายการที่ยังไม่ได้อ่าน',
  markAllRead: 'อ่านทั้งหมดแล้ว',
  emptyTitle: 'ยังไม่มีการแจ้งเตือน',
  emptyMessage: 'เมื่อมีบิล พัสดุ หรือความคืบหน้างานซ่อม จะแจ้งให้ทราบที่นี่',
  channels: {
    bills: 'บิลและการชำระเงิน',
    reminders: 'เตือนก่อนครบกำหนด',
    packages: 'พัสดุ',
    repairs: 'งานซ่อม',
    notices: 'ประกาศและสัญญาเช่า',
    tenancy: 'คำขอเข้าพัก',
  },
  deniedTitle: 'การแจ้งเตือนปิดอยู่',
  deniedMessage: 'เปิดไว้จะได้ไม่พลาดบิลใหม่',
  openSettings: 'เปิดการตั้งค่า',
};
