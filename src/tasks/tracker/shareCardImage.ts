import type {View} from 'react-native';
import type {AppContext} from '../appContext';
import {reportFailure} from '../reportFailure';

const IMAGE_SIZE = {widthPx: 1080, heightPx: 1350};

/** Captures `cardView` and opens the share sheet. Never rejects: a failure is shown to the user. */
export async function shareCardImage(context: AppContext, cardView: View): Promise<void> {
  const {viewCapture, shareSheet} = context.services;
  try {
    const uri = await viewCapture.capturePng(cardView, IMAGE_SIZE);
    await shareSheet.shareFile({uri, mimeType: 'image/png'});
  } catch (error) {
    reportFailure(context, error, context.stores.locale.getState().t('tracker.share.failure'));
  }
}
