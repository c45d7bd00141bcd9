// PLACEHOLDER
import {createFakeDocumentStore, type FakeDocumentStore} from '../../fakes/documentStore';

export function createPreviewDocumentStore(): FakeDocumentStore {
  return createFakeDocumentStore();
}
