import type * as en from '../en/notices';

export const notices: typeof en.notices = {
  title: 'ประกาศ',
  emptyTitle: 'ยังไม่มีประกาศ',
  emptyMessage: 'ข่าวงดจ่ายน้ำ ดับไฟ และเรื่องอื่น ๆ จากหอพักจะแสดงที่นี่',
  pinned: 'ปักหมุด',
  publishedAt: 'ประกาศเมื่อ {{time}}',
  startsAt: 'ตั้งแต่ {{time}}',
  endsAt: 'ถึง {{time}}',
  eventStatus: {
    upcoming: 'กำลังจะมาถึง',
    in_progress: 'กำลังดำเนินการ',
    started: 'เริ่มแล้ว',
    ended: 'สิ้นสุดแล้ว',
  },
};

export const feed: typeof en.feed = {
  unread: 'ยังไม่ได้อ่าน',
  justNow: 'เมื่อสักครู่',
  minutesAgo: '{{minuteCount}} นาทีที่แล้ว',
  hoursAgo: '{{hourCount}} ชม. ที่แล้ว',
  yesterday: 'เมื่อวาน',
};
