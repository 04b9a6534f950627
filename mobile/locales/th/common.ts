import type * as en from '../en/common';

export const common: typeof en.common = {
  appName: 'ห้องดี',
  room: 'ห้อง {{number}}',
  back: 'ย้อนกลับ',
  close: 'ปิด',
  done: 'ตกลง',
  dismiss: 'รับทราบ',
  notNow: 'ไว้ก่อน',
  retry: 'ลองอีกครั้ง',
  loading: 'กำลังโหลด',
  loadFailed: 'โหลดข้อมูลไม่ได้',
  missingTitle: 'ไม่มีรายการนี้แล้ว',
  missingMessage: 'หอพักนำรายการนี้ออกแล้ว หากมีข้อสงสัยกรุณาติดต่อสำนักงาน',
  showPassword: 'แสดงรหัสผ่าน',
  hidePassword: 'ซ่อนรหัสผ่าน',
  discardTitle: 'ออกจากหน้านี้ใช่ไหม',
  discardMessage: 'ข้อมูลที่กรอกไว้ยังไม่ได้ส่ง และจะหายไป',
  discardConfirm: 'ทิ้งข้อมูลและออก',
};

export const home: typeof en.home = {
  tabs: {
    Bills: 'บิล',
    Services: 'บริการ',
    Notices: 'ประกาศ',
    Profile: 'โปรไฟล์',
  },
  unreadNotices: 'ประกาศ ยังไม่ได้อ่าน {{count}} รายการ',
  greeting: {
    morning: 'สวัสดีตอนเช้า',
    afternoon: 'สวัสดีตอนบ่าย',
    evening: 'สวัสดีตอนเย็น',
  },
};

export const network: typeof en.network = {
  offline: 'ออฟไลน์ · อัปเดตล่าสุด {{time}}',
  refreshFailed: 'อัปเดตไม่ได้ · ข้อมูลเมื่อ {{time}}',
  requiredForAction: 'ต้องเชื่อมต่ออินเทอร์เน็ตก่อน',
};

export const photos: typeof en.photos = {
  gallery: 'เลือกรูป',
  camera: 'ถ่ายรูป',
  cameraDenied: 'ยังไม่ได้อนุญาตให้ใช้กล้อง เลือกรูปจากคลังภาพแทนได้',
  reload: 'โหลด{{label}}ไม่ได้ ลองอีกครั้ง',
};

export const uploads: typeof en.uploads = {
  sending: 'กำลังส่ง {{percent}}%',
  waitingForNetwork: 'เก็บไว้ในเครื่องแล้ว จะส่งให้เองเมื่อเปิดแอปและมีอินเทอร์เน็ต',
  willRetry: 'ยังส่งไม่สำเร็จ แอปจะลองส่งให้เรื่อย ๆ ระหว่างที่เปิดอยู่',
  retryNow: 'ส่งตอนนี้',
  remove: 'ลบ',
  removeTitle: {
    slip: 'ลบสลิปนี้ใช่ไหม',
    repair: 'ลบการแจ้งซ่อมนี้ใช่ไหม',
  },
  removeMessage: 'แอปจะไม่ส่งรายการนี้ให้หอพักอีก',
  removeConfirm: 'ยืนยันการลบ',
  queueUnreadable: 'อ่านข้อมูลสลิปหรือรายการแจ้งซ่อมที่รอส่งไม่ได้ กรุณาตรวจสอบและส่งรายการที่หายไปอีกครั้ง',
  slipRefused: 'ส่งสลิปเดือน{{period}} ไม่สำเร็จ',
  repairRefused: 'ส่งเรื่องแจ้งซ่อมไม่สำเร็จ: {{description}}',
};

export const crash: typeof en.crash = {
  title: 'แอปทำงานผิดพลาด',
  message: 'สลิปและเรื่องแจ้งซ่อมที่รอส่งยังอยู่ในเครื่องครบ',
  restart: 'เริ่มแอปใหม่',
};
