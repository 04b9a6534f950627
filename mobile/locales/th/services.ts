import type * as en from '../en/services';

export const services: typeof en.services = {
  queuedRepairs: 'รอส่ง {{count}} รายการ',
  openRepairs_one: 'งานซ่อมค้าง {{count}} รายการ',
  openRepairs_other: 'งานซ่อมค้าง {{count}} รายการ',
  noOpenRepairs: 'ไม่มีงานซ่อมค้าง',
  viewRepairs: 'ดูรายการแจ้งซ่อม',
  waitingPackages: 'รอรับ {{count}} ชิ้น',
  noWaitingPackages: 'ไม่มีพัสดุรอรับ',
  pendingRenewal: 'มีข้อเสนอต่อสัญญา',
  pendingMoveOut: 'มีหนังสือแจ้งย้ายออก',
  pendingDocuments: 'รอตอบ {{count}} ฉบับ',
  noPendingDocuments: 'ไม่มีเอกสารรอตอบ',
  contact: 'ติดต่อหอพัก',
  callOffice: 'โทรหาสำนักงาน',
  officePhone: 'เบอร์โทรหอพัก {{phone}}',
};
