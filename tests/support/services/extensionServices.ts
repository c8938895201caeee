export { createFakeExtensionServices as createTestExtensionServices } from '../../../dev/fakes/extensionServices';
