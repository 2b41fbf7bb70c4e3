import { mediaKeySchema } from './media';

describe('mediaKeySchema', () => {
  it.each(['uploads/user1/-V1_x.jpg', 'salons/salon1/clients/client1/photo'])('accepts %s', key => {
    expect(mediaKeySchema.safeParse(key).success).toBe(true);
  });

  it.each([
    'uploads/user1/../user2/photo.jpg',
    'uploads/user1/%2e%2e/photo.jpg',
    'uploads/user1/./photo.jpg',
    'uploads/user1//photo.jpg',
    'uploads/user1/a\\b.jpg',
    'uploads/user1/photo.jpg?acl',
    '/uploads/user1/photo.jpg',
    'uploads/user1/',
    `uploads/user1/${'a'.repeat(200)}`,
  ])('rejects %s', key => {
    expect(mediaKeySchema.safeParse(key).success).toBe(false);
  });
});
