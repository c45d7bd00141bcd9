import type {ReactElement} from 'react';
import {Checkbox} from './Checkbox';
import type {PanelProps} from './panelProps';

export function FriendPanel({fakes}: PanelProps): ReactElement {
  const {backgroundFetch, clipboard, communityApi, pushGateway} = fakes;
  const requests = communityApi.requests.getState();
  return (
    <fieldset>
      <legend>Friends</legend>
      <div>
        <button onClick={() => pushGateway.emitMessage()}>Deliver a push</button>
        <button
          disabled={!backgroundFetch.isScheduled()}
          onClick={() => void backgroundFetch.runScheduledTask()}>
          Run background fetch
        </button>
      </div>
      <Checkbox
        label="Fake server is unreachable"
        onChange={isChecked =>
          communityApi.setAvailability(isChecked ? 'unreachable' : 'available')
        }
      />
      <output>
        Requests to the fake server: {requests.length} {requests.at(-1)}
      </output>
      <output>Clipboard: {clipboard.copiedTexts.getState().at(-1)}</output>
    </fieldset>
  );
}
