import {useEffect, type ReactElement} from 'react';
import {Checkbox} from './Checkbox';
import type {PanelProps} from './panelProps';
import {Select} from './Select';

const ANDROID_PERMISSION_STATES = ['granted', 'denied', 'notApplicable'] as const;

export function AlertPanel({fakes}: PanelProps): ReactElement {
  const {deliverDue, readPermissions, setBehavior, setPermissions} = fakes.notificationScheduler;
  const permissions = readPermissions();

  // The workbench renders on an interval, so this follows the fake clock.
  useEffect(() => void deliverDue());

  return (
    <fieldset>
      <legend>Alerts</legend>
      <Select
        label="Notifications"
        options={['granted', 'denied', 'undetermined']}
        initialValue={permissions.notifications}
        onChange={notifications => setPermissions({notifications})}
      />
      <Select
        label="Answer to the prompt"
        options={['granted', 'denied']}
        initialValue="granted"
        onChange={promptAnswer => setBehavior({promptAnswer})}
      />
      <Select
        label="Exact alarms"
        options={ANDROID_PERMISSION_STATES}
        initialValue={permissions.exactAlarms}
        onChange={exactAlarms => setPermissions({exactAlarms})}
      />
      <Select
        label="Battery exemption"
        options={ANDROID_PERMISSION_STATES}
        initialValue={permissions.batteryExemption}
        onChange={batteryExemption => setPermissions({batteryExemption})}
      />
      <small>The app reads permissions when it returns to the foreground.</small>
      <Checkbox
        label="Scheduling fails"
        onChange={isSchedulingFailing => setBehavior({isSchedulingFailing})}
      />
      <NotificationLists fakes={fakes} />
    </fieldset>
  );
}

function NotificationLists({fakes: {clock, notificationScheduler}}: PanelProps): ReactElement {
  const {listDelivered, listPending, pressNotification, pressPrayed} = notificationScheduler;
  const nextNotification = listPending().find(({hasAlarm}) => hasAlarm);
  const timeFormat = new Intl.DateTimeFormat('en-GB', {
    timeZone: clock.getTimeZone(),
    weekday: 'short',
    hour: '2-digit',
    minute: '2-digit',
  });
  return (
    <>
      <output>Pending: {listPending().length}</output>
      <ul>
        {listPending().map(({id, triggerMs, title, channel, isExact}) => (
          <li key={id}>
            {timeFormat.format(triggerMs)} {title} ({channel.key}
            {isExact ? '' : ', inexact'})
          </li>
        ))}
      </ul>
      {nextNotification && (
        <button onClick={() => clock.setNow(new Date(nextNotification.triggerMs))}>
          Advance to the next alert
        </button>
      )}
      <output>Delivered: {listDelivered().length}</output>
      <ul>
        {listDelivered()
          .toReversed()
          .map(notification => (
            <li key={notification.id}>
              {timeFormat.format(notification.deliveredMs)} <b>{notification.title}</b>{' '}
              {notification.body} ({notification.channel.key}){' '}
              <button onClick={() => pressNotification(notification)}>Open</button>{' '}
              {notification.prayedAction && (
                <button onClick={() => void pressPrayed(notification)}>
                  {notification.prayedAction.label}
                </button>
              )}
            </li>
          ))}
      </ul>
    </>
  );
}
