// PLACEHOLDER
import type {DocumentStore} from '../../src/services/documentStore';

export type FakeDocumentStore = DocumentStore;

export function createFakeDocumentStore(): FakeDocumentStore {
  return {};
}
