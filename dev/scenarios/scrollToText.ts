import {isInaccessible, screen, waitFor} from '@testing-library/dom';

const TEXT_TIMEOUT_MS = 20_000;

/** Waits for a visible element whose text contains `text`, then centers it in its scroll view. */
export async function scrollToText(text: string): Promise<void> {
  const element = await waitFor(
    () => {
      const match = screen
        .queryAllByText(text, {exact: false})
        .find(candidate => !isInaccessible(candidate));
      if (!match) {
        throw new Error(`No visible text contains "${text}"`);
      }
      return match;
    },
    {timeout: TEXT_TIMEOUT_MS, onTimeout: error => error},
  );
  element.scrollIntoView({block: 'center'});
}
