import { createId } from './createId';

jest.mock('expo-crypto', () => ({ randomUUID: () => '0b8f6c1e-3d52-4a77-9c14-5e2f7a9d8b60' }));

test('createId returns the UUID from expo-crypto', () => {
  expect(createId()).toBe('0b8f6c1e-3d52-4a77-9c14-5e2f7a9d8b60');
});
