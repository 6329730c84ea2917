import { createNoticeQueue } from '../../src/store/noticeQueue';
import { flushPromises } from '../sync/support/time';

test('a notice waits for the first listener', async () => {
  const notices = createNoticeQueue();
  const listener = jest.fn();
  notices.emit({ type: 'accountDeleted' });
  await flushPromises();

  notices.subscribe(listener);
  await flushPromises();

  expect(listener.mock.calls).toEqual([[{ type: 'accountDeleted' }]]);
});
