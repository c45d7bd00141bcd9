import {applyReadMarks, removeMessagesFrom} from './message';

const READ_AT = '2027-01-09T15:00:00.000Z';
/** Three of the five unread messages are on later pages. */
const INBOX = {
  messages: [
    {id: 'first', fromId: 'bilal', readAt: null},
    {id: 'second', fromId: 'idris', readAt: null},
    {id: 'third', fromId: 'bilal', readAt: READ_AT},
  ],
  unreadCount: 5,
  nextCursor: 'cursor',
};

describe('applyReadMarks', () => {
  test('marks only the listed messages', () => {
    const {messages} = applyReadMarks(INBOX, ['first'], READ_AT);
    expect(messages.map(({readAt}) => readAt)).toEqual([READ_AT, null, READ_AT]);
  });

  test('subtracts a message of a later page from the unread count', () => {
    expect(applyReadMarks(INBOX, ['fourth'], READ_AT).unreadCount).toBe(4);
  });

  test('subtracts a message once when it is marked twice', () => {
    const markedInbox = applyReadMarks(INBOX, ['first'], READ_AT);
    expect(applyReadMarks(markedInbox, ['first'], READ_AT).unreadCount).toBe(4);
  });
});

describe('removeMessagesFrom', () => {
  test('keeps the messages of other senders', () => {
    expect(removeMessagesFrom(INBOX, 'bilal').messages.map(({id}) => id)).toEqual(['second']);
  });

  test('subtracts only unread messages from the unread count', () => {
    expect(removeMessagesFrom(INBOX, 'bilal').unreadCount).toBe(4);
  });
});
