import { clipboard } from './clipboard';

jest.mock('@react-native-clipboard/clipboard', () => {
  let content = '';
  return { getString: async () => content, setString: text => (content = text) };
});

describe('clipboard', () => {
  it('reads the text that was copied', async () => {
    clipboard.setText('1Z999');
    expect(await clipboard.getText()).toBe('1Z999');
  });
});
