import { nativeLanguageModel } from '../../../test/nativeModules/appleLanguageModel';
import { appleLanguageModel } from './appleLanguageModel';

const REQUEST = { instructions: 'Be brief.', prompt: '[]' };

test.each([true, false])('reports isAvailable=%s as the system does', (isAvailable) => {
  nativeLanguageModel.isAvailable.mockReturnValue(isAvailable);

  expect(appleLanguageModel.isAvailable()).toBe(isAvailable);
});

test('sends the instructions before the prompt and returns the text', async () => {
  nativeLanguageModel.generateText.mockResolvedValue([{ type: 'text', text: 'Good work.' }]);

  expect(await appleLanguageModel.generateText(REQUEST)).toBe('Good work.');
  expect(nativeLanguageModel.generateText.mock.lastCall[0]).toEqual([
    { role: 'system', content: 'Be brief.' },
    { role: 'user', content: '[]' },
  ]);
});

test('rejects when the model refuses', async () => {
  nativeLanguageModel.generateText.mockRejectedValue(new Error('Unsupported language'));

  await expect(appleLanguageModel.generateText(REQUEST)).rejects.toThrow('Unsupported language');
});
