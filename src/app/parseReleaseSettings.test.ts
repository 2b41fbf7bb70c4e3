import { parseReleaseSettings } from './parseReleaseSettings';

describe('parseReleaseSettings', () => {
  it('returns complete settings without surrounding spaces', () => {
    const firebase = { apiKey: ' key ', projectId: 'weftline', appId: '1:2:web:3' };
    expect(parseReleaseSettings({ firebase }).firebase).toEqual({ ...firebase, apiKey: 'key' });
  });

  it('names each empty or absent setting', () => {
    expect(() => parseReleaseSettings({ firebase: { apiKey: '', projectId: 'weftline' } })).toThrow(
      'Missing in release.settings.json: firebase.apiKey, firebase.appId',
    );
  });
});
