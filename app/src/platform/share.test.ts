import { jest } from '@jest/globals';

const share = jest.fn<(content: object) => Promise<object>>();
jest.unstable_mockModule('react-native', () => ({ Share: { share } }));
const { shareText } = await import('./share');

test.each(['sharedAction', 'dismissedAction'])(
  'a share sheet that ends in %s is not a failure',
  async (action) => {
    share.mockResolvedValue({ action, activityType: null });
    expect(await shareText('1. Ana')).toBe('offered');
    expect(share).toHaveBeenLastCalledWith({ message: '1. Ana' });
  },
);

test('a share sheet that cannot open is reported', async () => {
  share.mockRejectedValue(new Error('Failed to open share dialog'));
  await expect(shareText('1. Ana')).rejects.toThrow('Failed to open');
});
