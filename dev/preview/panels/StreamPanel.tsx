import type {ReactElement} from 'react';
import type {PanelProps} from './panelProps';
import {Select} from './Select';

export function StreamPanel({fakes: {audioStream}}: PanelProps): ReactElement {
  return (
    <fieldset>
      <legend>Mecca Live</legend>
      <output>
        Status: {audioStream.getStatus()}. Connections: {audioStream.connections.length}
      </output>
      <Select
        label="Play leads to"
        options={['playing', 'buffering', 'error']}
        initialValue="playing"
        onChange={audioStream.setConnectionOutcome}
      />
      <div>
        <button onClick={() => audioStream.reportStatus('buffering')}>Stall</button>
        <button onClick={() => audioStream.reportStatus('playing')}>Recover</button>
        <button onClick={() => audioStream.reportStatus('error')}>Fail</button>
        <button onClick={audioStream.stop}>Incoming call</button>
      </div>
    </fieldset>
  );
}
