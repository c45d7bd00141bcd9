import {createLocale} from '../../i18n/locale';
import {formatInviteCode, parseInviteCode} from './inviteCode';

test.each(['K7MD4XQ2', ' k7md 4xq2\n', 'K7MD–4XQ2', '\u200EK٧MD-٤XQ۲', 'Ｋ７ＭＤ４ＸＱ２'])(
  'reads the code from %j',
  input => {
    expect(parseInviteCode(input)).toBe('K7MD4XQ2');
  },
);

test.each(['en', 'ar'])('reads the code from a pasted invitation in %s', language => {
  const {t} = createLocale({language, uses24HourClock: true});
  const invitation = t('friends.invite.invitation', {code: formatInviteCode('K7MD4XQ2', '-')});
  expect(parseInviteCode(invitation)).toBe('K7MD4XQ2');
});

test.each(['', 'K7MD4XQ', 'K7MD4XQ22', 'K7MD4XQ!'])('refuses %j', input => {
  expect(() => parseInviteCode(input)).toThrow('INVALID_INVITE_CODE');
});
