// PLACEHOLDER
import type {DocumentStore} from '../documentStore';

export function createNativeDocumentStore(): DocumentStore {
  return {};
}
