import type {ContentEntry} from '../../content/types';
import {formatPlainText} from '../../domain/grow/plainText';
import type {AppContext} from '../appContext';
import {reportFailure} from '../reportFailure';

export async function shareContent(context: AppContext, entry: ContentEntry): Promise<void> {
  const {language} = context.stores.locale.getState();
  try {
    await context.services.shareSheet.shareText(formatPlainText(entry, language));
  } catch (error) {
    reportFailure(context, error);
  }
}
