import type { Announcement } from '@hongdee/contract/schemas/announcement';
import { FakeClock } from '@hongdee/dev/fakes/fake-clock';
import { TEST_START_TIME } from '@hongdee/dev/fixtures/test-data';
import { screen, waitFor } from '@testing-library/react-native';

import { buildPage, buildUser } from '@/testing/builders';
import { FakeApi } from '@/testing/fake-api';
import { launchApp, returnToForeground } from '@/testing/launch-app';
import { buildAnnouncement } from '@/testing/service-builders';
import { pressButton, pressText } from '@/testing/user-actions';

const READ_ROUTE = 'POST /announcements/announcement-1/read';

async function launchNotices(announcements: Announcement[], time = TEST_START_TIME) {
  const api = new FakeApi({
    'GET /announcements': buildPage(announcements),
    [READ_ROUTE]: buildAnnouncement({ readAt: time }),
  });
  const app = await launchApp({ api, clock: new FakeClock(time) });
  await pressText('Notices');
  return app;
}

async function readNotice() {
  await pressText('Water shut-off');
  await screen.findByText(/^Posted/);
  await pressButton('Back');
  await screen.findByText('Just now');
}

describe('list', () => {
  it('explains an empty list', async () => {
    await launchNotices([]);

    expect(await screen.findByText('No notices yet')).toBeVisible();
  });

  it.each([
    ['2027-01-05T23:59', '2027-01-05T23:59', 'Just now'],
    ['2027-01-06T00:00', '2027-01-05T23:59', 'Just now'],
    ['2027-01-05T23:00', '2027-01-05T23:59', '59 min ago'],
    ['2027-01-05T00:00', '2027-01-05T23:59', '23 hr ago'],
    ['2027-01-05T23:59', '2027-01-06T00:00', 'Yesterday'],
    ['2027-01-05T23:59', '2027-01-07T00:00', '5 Jan'],
    ['2026-12-24T12:00', '2027-01-07T00:00', '24 Dec 2026'],
  ])('dates a notice of %s at %s in Bangkok as "%s"', async (publishedAt, time, expectedText) => {
    await launchNotices([buildAnnouncement({ publishedAt: `${publishedAt}:00+07:00` })], `${time}:00+07:00`);

    expect(await screen.findByText(expectedText)).toBeVisible();
  });

  it('moves a cached event from upcoming to in progress at its start', async () => {
    const startsAt = '2027-01-09T00:00:00+07:00';
    const announcement = buildAnnouncement({ startsAt, endsAt: '2027-01-09T06:00:00+07:00' });
    const { clock, setOnline } = await launchNotices([announcement], '2027-01-08T23:59:00+07:00');
    await screen.findByText('Upcoming');
    await setOnline(false);

    clock.setTime(startsAt);
    await returnToForeground();

    expect(await screen.findByText('In progress')).toBeVisible();
  });

  it('shows a pinned event with its status and window in Thai', async () => {
    const announcement = buildAnnouncement({
      pinned: true,
      startsAt: '2027-01-09T02:00:00Z',
      endsAt: '2027-01-09T05:00:00Z',
    });
    const api = new FakeApi({
      'GET /me': buildUser({ locale: 'th' }),
      'GET /announcements': buildPage([announcement]),
    });
    await launchApp({ api, locale: 'th' });

    await pressText('ประกาศ');

    expect(await screen.findByText('เสาร์ 9 ม.ค. 2570 09:00–12:00 น.')).toBeVisible();
    expect(screen.getByText('ปักหมุด')).toBeVisible();
    expect(screen.getByText('กำลังจะมาถึง')).toBeVisible();
  });
});

describe('detail', () => {
  it('shows the whole of a long body', async () => {
    const body = 'กรุณาสำรองน้ำไว้ล่วงหน้า🚿'.repeat(100);
    await launchNotices([buildAnnouncement({ body })]);

    await pressText('Water shut-off');

    expect(await screen.findByText(body)).toBeVisible();
  });

  it('says so when the office deletes the open notice', async () => {
    const { api } = await launchNotices([buildAnnouncement()]);
    await pressText('Water shut-off');
    api.setResponse('GET /announcements', buildPage([]));

    await returnToForeground();

    expect(await screen.findByText('No longer available')).toBeVisible();
  });
});

describe('read state', () => {
  it('counts the unread notices on the tab', async () => {
    await launchNotices([
      buildAnnouncement({ id: '1' }),
      buildAnnouncement({ id: '2' }),
      buildAnnouncement({ readAt: TEST_START_TIME }),
    ]);

    expect(await screen.findByLabelText('Notices, 2 unread')).toBeVisible();
  });

  it('posts the read of an opened notice once', async () => {
    const { api } = await launchNotices([buildAnnouncement()]);

    await readNotice();
    await readNotice();

    expect(api.listRequests(READ_ROUTE)).toHaveLength(1);
  });

  it('clears the dot and the badge before the server responds', async () => {
    const { api } = await launchNotices([buildAnnouncement()]);
    api.setHandler(READ_ROUTE, () => new Promise(() => {}));
    await screen.findByLabelText('Unread');

    await readNotice();

    expect(screen.queryAllByLabelText(/unread/i)).toHaveLength(0);
  });

  it('clears the dot offline with no error', async () => {
    const { setOnline } = await launchNotices([buildAnnouncement()]);
    await screen.findByLabelText('Unread');
    await setOnline(false);

    await readNotice();

    expect(screen.queryByLabelText('Unread')).toBeNull();
    expect(screen.queryByText(/No connection/)).toBeNull();
  });

  it('posts an offline read after a restart with a connection', async () => {
    const { api, device, setOnline, restartApp } = await launchNotices([buildAnnouncement()]);
    await screen.findByLabelText('Unread');
    await setOnline(false);
    await readNotice();

    await restartApp(() => device.networkMonitor.setOnline(true));

    await waitFor(() => expect(api.listRequests(READ_ROUTE)).not.toHaveLength(0));
    expect(await screen.findByLabelText('Notices')).toBeVisible();
  });

  it('shows a read notice as unread after it is rescheduled', async () => {
    const { api } = await launchNotices([buildAnnouncement()]);
    await readNotice();
    api.setResponse(
      'GET /announcements',
      buildPage([buildAnnouncement({ startsAt: '2027-01-10T02:00:00Z' })]),
    );

    await returnToForeground();

    expect(await screen.findByLabelText('Unread')).toBeVisible();
  });
});
