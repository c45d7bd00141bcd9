import type {TFunction} from 'i18next';
import {isExpectedError} from '../../domain/community/communityError';

export function formatError(t: TFunction, error: unknown): string {
  return isExpectedError(error) ? t(`friends.errors.${error.code}`) : t('common.failure');
}
