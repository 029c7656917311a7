import { createNativeClipboard } from './createNativeClipboard';

jest.mock('expo-clipboard', () => {
  let content = '';
  return {
    getStringAsync: async () => content,
    setStringAsync: async (text) => {
      content = text;
      return true;
    },
  };
});

test('reads the text that it wrote', async () => {
  const clipboard = createNativeClipboard();

  await clipboard.writeText('HP-20417');

  expect(await clipboard.readText()).toBe('HP-20417');
});
