import type { NewNotification } from '../notifications/notify';

interface PackageSummary {
  id: string;
  userId: string;
  carrier?: string | null;
}

export function buildPackageArrivedNotification({ id, userId, carrier }: PackageSummary): NewNotification {
  return {
    userId,
    type: 'package_arrived',
    resourceId: id,
    texts: {
      th: {
        title: 'พัสดุของคุณมาถึงแล้ว',
        body: carrier ? `พัสดุจาก ${carrier} รอให้คุณมารับ` : 'มีพัสดุรอให้คุณมารับ',
      },
      en: {
        title: 'Your package has arrived',
        body: carrier ? `A package from ${carrier} is waiting for you.` : 'A package is waiting for you.',
      },
    },
  };
}
