import type {ReactElement} from 'react';
import {Checkbox} from './Checkbox';
import type {PanelProps} from './panelProps';

export function SharePanel({fakes: {shareSheet}}: PanelProps): ReactElement {
  const file = shareSheet.sharedFiles.getState().at(-1);
  return (
    <fieldset>
      <legend>Share sheet</legend>
      <Checkbox label="Sharing fails" onChange={shareSheet.setFailing} />
      <output>{shareSheet.sharedTexts.getState().at(-1)}</output>
      {file && (
        <a href={file.uri} download>
          {file.mimeType.startsWith('image/') ? (
            <img src={file.uri} alt="Shared image" />
          ) : (
            'Shared file'
          )}
        </a>
      )}
    </fieldset>
  );
}
