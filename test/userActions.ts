import { act, fireEvent, screen } from '@testing-library/react-native';

export async function pressLabel(label) {
  await act(async () => fireEvent.press(screen.getByLabelText(label)));
}

export async function typeText(label, text) {
  await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}

export async function answerQuiz(optionLabels) {
  for (const label of optionLabels) {
    await pressLabel(label);
    await pressLabel('Continue');
  }
}
